import { randomUUID } from 'node:crypto'
import { beforeEach, expect, it } from 'vitest'
import { buildTeen, NEWER_TIME, OLDER_TIME } from '../../test/builders.ts'
import { createFamily, getOutcome } from '../../test/testPhone.ts'
import { setUpTestServer } from '../../test/testServer.ts'

const server = setUpTestServer()
let phone

beforeEach(async () => {
    phone = await createFamily(server)
})

function addTeens(count, fields) {
    return Promise.all(
        Array.from({ length: count }, () =>
            phone.put('teens', buildTeen(fields)),
        ),
    )
}

it('stores every field of a posted teen', async () => {
    const teen = buildTeen({
        memberId: phone.memberId,
        goalType: 'custom',
        stateVariantKey: 'driver-education',
        customTotalH: 12.5,
        customNightH: 0.1,
        customWeatherH: 0,
        permitDate: '2025-03-09',
        priorMinutes: 1320,
        priorNightMinutes: 240,
        priorWeatherMinutes: 30,
    })

    await phone.request('POST', '/teens', teen)

    expect((await phone.getChanges()).teens[1]).toEqual({
        ...teen,
        familyId: phone.familyId,
    })
})

it('accepts a teen with no goal', async () => {
    const reply = await phone.put(
        'teens',
        buildTeen({ goalType: null, stateCode: null }),
    )

    expect(reply.body.goalType).toBeNull()
})

it.each([
    [NEWER_TIME, 'Samuel'],
    [OLDER_TIME, 'Sam'],
])(
    'keeps the later version after an edit at %s',
    async (updatedAt, expectedName) => {
        await phone.put(
            'teens',
            buildTeen({ id: phone.teenId, name: 'Samuel', updatedAt }),
        )

        expect((await phone.getChanges()).teens).toMatchObject([
            { name: expectedName },
        ])
    },
)

it('answers parent_missing for an unknown memberId', async () => {
    const reply = await phone.put(
        'teens',
        buildTeen({ memberId: randomUUID() }),
    )

    expect(getOutcome(reply)).toBe('409 parent_missing')
})

it.each([
    ['stateCode', 'tx'],
    ['permitDate', '2025-02-30'],
    ['permitDate', '0000-01-01'],
    ['customTotalH', -1],
    ['priorNightMinutes', 1],
    ['priorWeatherMinutes', 1],
])('refuses %s %j and names the field', async (field, value) => {
    const reply = await phone.put('teens', buildTeen({ [field]: value }))

    expect(reply.body).toEqual({
        code: 'invalid_request',
        message: expect.stringMatching(`^${field}: `),
    })
})

it.each([
    [8, false, '200'],
    [9, false, '409 teen_limit'],
    [98, true, '200'],
    [99, true, '409 teen_limit'],
])(
    'after %i more teens with deleted %s, answers %s',
    async (count, deleted, expectedOutcome) => {
        await addTeens(count, { deleted })

        expect(getOutcome(await phone.put('teens', buildTeen()))).toBe(
            expectedOutcome,
        )
    },
)

it('refuses to restore an eleventh teen', async () => {
    const teen = buildTeen({ deleted: true })
    await phone.put('teens', teen)
    await addTeens(9)

    const reply = await phone.put('teens', {
        ...teen,
        deleted: false,
        updatedAt: NEWER_TIME,
    })

    expect(getOutcome(reply)).toBe('409 teen_limit')
})
