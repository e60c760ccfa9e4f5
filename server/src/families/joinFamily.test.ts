import { beforeEach, describe, expect, it } from 'vitest'
import { BASE_TIME, buildMember } from '../../test/builders.ts'
import {
    createFamily,
    getOutcome,
    joinFamily,
    TestPhone,
} from '../../test/testPhone.ts'
import { setUpTestServer } from '../../test/testServer.ts'

const server = setUpTestServer()
let owner
let newPhone

beforeEach(async () => {
    owner = await createFamily(server)
    newPhone = new TestPhone(server.url)
})

async function getActiveNames(phone) {
    const { members } = await phone.getChanges()
    return members
        .filter((member) => member.active)
        .map((member) => member.name)
}

describe('joining with a code', () => {
    it('lists the same members on both phones', async () => {
        await newPhone.join(owner.code)

        expect(await getActiveNames(owner)).toEqual(['Dana', 'Lee'])
        expect(await getActiveNames(newPhone)).toEqual(['Dana', 'Lee'])
    })

    it.each([
        ['in lowercase', (code) => code.toLowerCase()],
        ['with spaces', (code) => ` ${code.slice(0, 3)} ${code.slice(3)}\n`],
        ['with a hyphen', (code) => `${code.slice(0, 3)}-${code.slice(3)}`],
        ['with an en dash', (code) => `${code.slice(0, 3)}–${code.slice(3)}`],
        ['with a zero-width space', (code) => `${code}\u200b`],
    ])('accepts the code %s', async (_title, formatCode) => {
        const { body } = await newPhone.join(formatCode(owner.code))

        expect(body.family.id).toBe(owner.familyId)
    })

    it.each(['OOOOOO', '', 'A\0', '%'])(
        'answers code_not_found for %j',
        async (code) => {
            expect(getOutcome(await newPhone.join(code))).toBe(
                '404 code_not_found',
            )
        },
    )

    it('answers a repeat with the same member', async () => {
        const firstReply = await newPhone.join(owner.code)

        expect(await newPhone.join(owner.code)).toEqual(firstReply)
    })

    it('does not take over the member whose ID it sends', async () => {
        await newPhone.join(owner.code, { memberId: owner.memberId })

        expect(newPhone.memberId).not.toBe(owner.memberId)
        expect(await getActiveNames(owner)).toEqual(['Dana', 'Lee'])
    })

    it('admits 20 active members when 25 join at once', async () => {
        const replies = await Promise.all(
            Array.from({ length: 25 }, (_, index) =>
                new TestPhone(server.url).join(owner.code, {
                    name: `Adult ${index}`,
                }),
            ),
        )

        expect(new Set(replies.map(getOutcome))).toEqual(
            new Set(['200', '409 member_limit']),
        )
        expect(await getActiveNames(owner)).toHaveLength(20)
    })
})

describe("joining under a member's name", () => {
    const takeover = { name: 'Dana', replacesExistingMember: true }

    it.each(['maría josé', '  MARÍA   JOSÉ ', 'María José'.normalize('NFD')])(
        'answers member_exists for %j',
        async (name) => {
            await joinFamily(owner, { name: 'María José' })

            const reply = await newPhone.join(owner.code, { name })

            expect(getOutcome(reply)).toBe('409 member_exists')
        },
    )

    it('adds a member when the role differs', async () => {
        await newPhone.join(owner.code, { name: 'Dana', role: 'teen' })

        expect(await getActiveNames(owner)).toEqual(['Dana', 'Dana'])
    })

    it('moves the member to the new phone, with the same ID and updatedAt', async () => {
        const [{ id, updatedAt }] = (await owner.getChanges()).members

        await newPhone.join(owner.code, takeover)

        expect((await newPhone.getChanges()).members).toMatchObject([
            { id, updatedAt },
        ])
    })

    it("ends the old phone's access", async () => {
        await newPhone.join(owner.code, takeover)

        expect(getOutcome(await owner.poll())).toBe('401 unknown_device')
    })

    it('gives a phone to a supervisor who had none', async () => {
        const supervisor = buildMember()
        await owner.put('members', supervisor)

        const { body } = await newPhone.join(owner.code, {
            ...takeover,
            name: 'grandpa joe',
        })

        expect(body.member).toMatchObject({
            id: supervisor.id,
            name: 'Grandpa Joe',
            hasDevice: true,
        })
    })

    it('sets joinedAt, so that other phones can announce the join', async () => {
        await owner.put('members', buildMember())

        const { body } = await newPhone.join(owner.code, {
            ...takeover,
            name: 'Grandpa Joe',
        })

        expect(Date.parse(body.member.joinedAt)).toBeGreaterThan(
            Date.parse(BASE_TIME),
        )
    })

    it('prefers the member without a phone when two have the name', async () => {
        const supervisor = buildMember({ name: 'Dana' })
        await owner.put('members', supervisor)

        await newPhone.join(owner.code, takeover)

        expect(newPhone.memberId).toBe(supervisor.id)
    })
})

describe('joining again', () => {
    let formerPhone

    beforeEach(async () => {
        formerPhone = await joinFamily(owner)
        await formerPhone.leave()
    })

    it('restores the access of the same device', async () => {
        await formerPhone.join(owner.code)

        expect(await getActiveNames(formerPhone)).toEqual(['Dana', 'Lee'])
    })

    it('accepts the code of the expected family', async () => {
        const reply = await formerPhone.join(owner.code, {
            expectedFamilyId: owner.familyId,
        })

        expect(getOutcome(reply)).toBe('200')
    })

    it('adds no member to a family other than the expected one', async () => {
        const stranger = await createFamily(server)

        const reply = await formerPhone.join(stranger.code, {
            expectedFamilyId: owner.familyId,
        })

        expect(getOutcome(reply)).toBe('409 different_family')
        expect(await getActiveNames(stranger)).toEqual(['Dana'])
    })

    it('reactivates the member for a new device', async () => {
        await newPhone.join(owner.code)

        expect(newPhone.memberId).toBe(formerPhone.memberId)
    })

    it("does not restore the earlier device's access", async () => {
        await newPhone.join(owner.code)

        expect(getOutcome(await formerPhone.poll())).toBe('401 unknown_device')
    })

    it('adds a member when the same device gives another name', async () => {
        await formerPhone.join(owner.code, { name: 'Kim' })

        expect((await formerPhone.getChanges()).members).toMatchObject([
            { name: 'Dana', active: true },
            { name: 'Lee', active: false },
            { name: 'Kim', active: true },
        ])
    })
})
