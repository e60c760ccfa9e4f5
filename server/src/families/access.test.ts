import pg from 'pg'
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest'
import {
    buildDrive,
    buildMember,
    buildSkillTick,
    buildTeen,
    getTimeFromNow,
} from '../../test/builders.ts'
import { buildMemberRequests } from '../../test/routeRequests.ts'
import { runSql } from '../../test/testDatabase.ts'
import {
    createFamily,
    getOutcome,
    joinFamily,
    TestPhone,
} from '../../test/testPhone.ts'
import { setUpTestServer, waitForLongPolls } from '../../test/testServer.ts'
import { apiRoutes } from '../openApi.ts'

// Taken from the route definitions, so that a new route fails until it is covered.
const MEMBER_OPERATIONS = apiRoutes
    .map((route) => route.operationId)
    .filter((id) => !['createFamily', 'joinFamily', 'getHealth'].includes(id))

const server = setUpTestServer()
let owner

beforeEach(async () => {
    owner = await createFamily(server)
})

async function getFamilyData() {
    const { serverTime, ...data } = await owner.getChanges()
    return data
}

async function joinThen(endAccess) {
    const phone = await joinFamily(owner)
    await endAccess(phone)
    return phone
}

const leave = (phone) => phone.leave()
const remove = (phone) => owner.removeMember(phone.memberId)
const takeOver = () => joinFamily(owner, { replacesExistingMember: true })

function withHeaders(phone, extraHeaders) {
    return Object.assign(phone.connectTo(server), { extraHeaders })
}

function claimFamily(phone) {
    return withHeaders(phone, { 'X-Family-Id': owner.familyId })
}

describe.each([
    [
        'no credential',
        '401 unknown_device',
        () => withHeaders(owner, { Authorization: '' }),
    ],
    [
        'no family ID',
        '401 unknown_device',
        () => withHeaders(owner, { 'X-Family-Id': '' }),
    ],
    [
        'an unknown device',
        '401 unknown_device',
        () => claimFamily(new TestPhone(server.url)),
    ],
    [
        'a member of another family',
        '401 unknown_device',
        async () => claimFamily(await createFamily(server)),
    ],
    [
        'a phone that was replaced',
        '401 unknown_device',
        () => joinThen(takeOver),
    ],
    ['a member who left', '403 member_inactive', () => joinThen(leave)],
    ['a member who was removed', '403 member_inactive', () => joinThen(remove)],
])('%s', (_title, refusal, createCaller) => {
    it.each(MEMBER_OPERATIONS)(
        'reads and changes nothing with %s',
        async (operationId) => {
            const caller = await createCaller()
            const dataBefore = await getFamilyData()
            const isRepeatedLeave =
                operationId === 'leaveFamily' &&
                refusal === '403 member_inactive'

            const reply = await caller.request(
                ...buildMemberRequests(owner)[operationId],
            )

            expect(getOutcome(reply)).toBe(isRepeatedLeave ? '200' : refusal)
            expect(await getFamilyData()).toEqual(dataBefore)
        },
    )
})

it.each(['/families', '/families/join'])(
    'refuses POST %s with no Authorization header',
    async (path) => {
        const response = await fetch(server.url + path, { method: 'POST' })

        expect(response.status).toBe(401)
    },
)

describe('a stranger who is a member of their own family', () => {
    let stranger

    beforeEach(async () => {
        stranger = await createFamily(server)
    })

    it.each(['getChanges', 'leaveFamily', 'replaceFamilyCode', 'deleteFamily'])(
        "cannot put the family's ID in the path of %s",
        async (operationId) => {
            const reply = await stranger.request(
                ...buildMemberRequests(owner)[operationId],
            )

            expect(getOutcome(reply)).toBe('401 unknown_device')
        },
    )

    it("cannot remove the family's member", async () => {
        expect(getOutcome(await stranger.removeMember(owner.memberId))).toBe(
            '404 member_not_found',
        )
    })

    it.each([
        [
            "a drive's teen",
            'drives',
            () => buildDrive(stranger, { teenId: owner.teenId }),
        ],
        [
            "a drive's supervisor",
            'drives',
            () => buildDrive(stranger, { supervisorId: owner.memberId }),
        ],
        [
            "a tick's teen",
            'skillticks',
            () => buildSkillTick({ ...stranger, teenId: owner.teenId }),
        ],
        [
            "a tick's member",
            'skillticks',
            () => buildSkillTick(stranger, { byMemberId: owner.memberId }),
        ],
        [
            "a teen's member",
            'teens',
            () => buildTeen({ memberId: owner.memberId }),
        ],
    ])(
        'cannot take %s from the family',
        async (_title, resource, buildRecord) => {
            expect(
                getOutcome(await stranger.put(resource, buildRecord())),
            ).toBe('409 parent_missing')
        },
    )

    it.each([
        ['members', () => buildMember()],
        ['teens', () => buildTeen()],
        ['drives', (phone) => buildDrive(phone)],
    ])(
        'writes only to their own family when reusing an ID in %s',
        async (resource, buildRecord) => {
            const record = buildRecord(owner)
            await owner.put(resource, record)
            const dataBefore = await getFamilyData()

            const reply = await stranger.put(resource, {
                ...buildRecord(stranger),
                id: record.id,
                familyId: owner.familyId,
                updatedAt: getTimeFromNow(0),
            })

            expect(reply.body.familyId).toBe(stranger.familyId)
            expect(await getFamilyData()).toEqual(dataBefore)
        },
    )
})

it.each([
    ['the member leaves', '403 member_inactive', leave],
    ['the member is removed', '403 member_inactive', remove],
    ['another phone takes over', '401 unknown_device', takeOver],
])(
    'refuses an open long poll when %s',
    async (_title, expectedOutcome, endAccess) => {
        const phone = await joinFamily(owner)
        const pendingReply = phone.poll((await phone.getChanges()).cursor, 25)
        await waitForLongPolls(server, 1)

        await endAccess(phone)

        expect(getOutcome(await pendingReply)).toBe(expectedOutcome)
    },
)

it('refuses an open long poll when the family is deleted', async () => {
    const pendingReply = owner.poll((await owner.getChanges()).cursor, 25)
    await waitForLongPolls(server, 1)

    await owner.deleteFamily()

    expect(getOutcome(await pendingReply)).toBe('401 unknown_device')
})

it('refuses a write that waited for the lock while its member was removed', async () => {
    const remover = new pg.Client(server.databaseUrl)
    await remover.connect()
    onTestFinished(() => remover.end())
    await remover.query('begin')
    await remover.query('select from families where id = $1 for update', [
        owner.familyId,
    ])
    await remover.query('update members set active = false where id = $1', [
        owner.memberId,
    ])
    const pendingReply = owner.put('drives', buildDrive(owner))
    await expect
        .poll(() =>
            runSql(
                server.databaseUrl,
                'select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))',
                [remover.processID],
            ),
        )
        .toHaveLength(1)

    await remover.query('commit')

    expect(getOutcome(await pendingReply)).toBe('403 member_inactive')
})
