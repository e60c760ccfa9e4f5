import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, it } from 'vitest'
import { buildMember, getTimeFromNow, OLDER_TIME } from '../../test/builders.ts'
import { createFamily, getOutcome, joinFamily } from '../../test/testPhone.ts'
import { setUpTestServer } from '../../test/testServer.ts'

const server = setUpTestServer()
let owner

beforeEach(async () => {
    owner = await createFamily(server)
})

function addMembers(count, fields) {
    return Promise.all(
        Array.from({ length: count }, () =>
            owner.put('members', buildMember(fields)),
        ),
    )
}

describe('storing a member', () => {
    it.each([
        { role: 'adult', active: true },
        { role: 'teen', active: false },
    ])('adds an unknown member without a phone: %j', async (fields) => {
        const member = buildMember({ ...fields, hasDevice: true })

        await owner.put('members', member)

        expect((await owner.getChanges()).members[1]).toEqual({
            ...member,
            familyId: owner.familyId,
            hasDevice: false,
        })
    })

    it('changes only the name and updatedAt of an existing member', async () => {
        const [stored] = (await owner.getChanges()).members
        const rename = { name: 'Mom', updatedAt: getTimeFromNow(1) }

        await owner.put(
            'members',
            buildMember({
                ...rename,
                id: stored.id,
                role: 'teen',
                active: false,
            }),
        )

        expect((await owner.getChanges()).members).toEqual([
            { ...stored, ...rename },
        ])
    })

    it('ignores an older rename', async () => {
        const reply = await owner.put(
            'members',
            buildMember({ id: owner.memberId, updatedAt: OLDER_TIME }),
        )

        expect(reply.body.name).toBe('Dana')
    })

    it('does not reactivate a removed member', async () => {
        const phone = await joinFamily(owner)
        await owner.removeMember(phone.memberId)

        await owner.put(
            'members',
            buildMember({ id: phone.memberId, updatedAt: getTimeFromNow(1) }),
        )

        expect(getOutcome(await phone.poll())).toBe('403 member_inactive')
    })

    it.each([
        [18, true, '200'],
        [19, true, '409 member_limit'],
        [198, false, '200'],
        [199, false, '409 member_limit'],
    ])(
        'after %i more members with active %s, answers %s',
        async (count, active, expectedOutcome) => {
            await addMembers(count, { active })

            expect(getOutcome(await owner.put('members', buildMember()))).toBe(
                expectedOutcome,
            )
        },
    )
})

describe('removing a member', () => {
    let phone

    beforeEach(async () => {
        phone = await joinFamily(owner)
    })

    it('stops the member from joining with the old code', async () => {
        await owner.removeMember(phone.memberId)

        expect(getOutcome(await phone.join(owner.code))).toBe(
            '404 code_not_found',
        )
    })

    it('lets the member join with the new code', async () => {
        const { body } = await owner.removeMember(phone.memberId)

        expect(getOutcome(await phone.join(body.code))).toBe('200')
    })

    it('does not replace the code again on a repeat', async () => {
        const firstReply = await owner.removeMember(phone.memberId)

        expect(await owner.removeMember(phone.memberId)).toEqual(firstReply)
    })

    it('lets exactly one of two adults remove the other at the same moment', async () => {
        const replies = await Promise.all([
            owner.removeMember(phone.memberId),
            phone.removeMember(owner.memberId),
        ])

        expect(new Set(replies.map(getOutcome))).toEqual(
            new Set(['200', '403 member_inactive']),
        )
    })

    it('refuses a teen', async () => {
        const teenPhone = await joinFamily(owner, { role: 'teen' })

        expect(getOutcome(await teenPhone.removeMember(owner.memberId))).toBe(
            '403 adults_only',
        )
    })

    it('refuses the calling member', async () => {
        expect(getOutcome(await owner.removeMember(owner.memberId))).toBe(
            '400 cannot_remove_self',
        )
    })

    it('refuses an unknown ID', async () => {
        expect(getOutcome(await owner.removeMember(randomUUID()))).toBe(
            '404 member_not_found',
        )
    })
})
