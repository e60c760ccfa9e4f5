import { expect, it } from 'vitest'
import {
    createFamily,
    getOutcome,
    joinFamily,
    TestPhone,
} from '../../test/testPhone.ts'
import { setUpTestServer, startTestServer } from '../../test/testServer.ts'
import { generateFamilyCode } from './familyCode.ts'

const server = setUpTestServer()

it('creates a family with the device as its first member', async () => {
    const phone = new TestPhone(server.url)
    const { familyId, memberId } = phone

    const { body } = await phone.create({ name: ' José ' })

    const { createdAt } = body.family
    expect(body).toEqual({
        family: {
            id: familyId,
            code: expect.stringMatching(/^[A-Z]{6}$/),
            createdAt,
        },
        member: {
            id: memberId,
            familyId,
            name: 'José',
            role: 'adult',
            active: true,
            hasDevice: true,
            joinedAt: createdAt,
            updatedAt: createdAt,
        },
    })
})

it('makes codes from every letter but I and O', () => {
    const letters = Array.from({ length: 1000 }, generateFamilyCode).join('')

    expect(new Set(letters)).toEqual(new Set('ABCDEFGHJKLMNPQRSTUVWXYZ'))
})

it('makes another code when the first is taken', async () => {
    const codes = [(await createFamily(server)).code, 'RETRYS']
    await using collidingServer = await startTestServer(
        {},
        { generateFamilyCode: () => codes.shift() },
    )

    const { body } = await new TestPhone(collidingServer.url).create()

    expect(body.family.code).toBe('RETRYS')
})

it('answers a repeat with the same family', async () => {
    const phone = new TestPhone(server.url)
    const firstReply = await phone.create()

    expect(await phone.create()).toEqual(firstReply)
})

it('answers concurrent repeats with one family', async () => {
    const phone = new TestPhone(server.url)

    const replies = await Promise.all([
        phone.create(),
        phone.create(),
        phone.create(),
    ])

    expect(replies.map((reply) => reply.body.family.code)).toEqual([
        phone.code,
        phone.code,
        phone.code,
    ])
})

it('refuses the ID of an existing family from another device', async () => {
    const { familyId, memberId } = await createFamily(server)

    const reply = await new TestPhone(server.url).create({ familyId, memberId })

    expect(getOutcome(reply)).toBe('409 family_exists')
})

it('refuses a repeat from a creator who was removed', async () => {
    const creator = await createFamily(server)
    const otherAdult = await joinFamily(creator)
    await otherAdult.removeMember(creator.memberId)

    expect(getOutcome(await creator.create())).toBe('403 member_inactive')
})

it.each([
    ['only spaces', '   ', '400 invalid_request'],
    ['41 letters', 'a'.repeat(41), '400 invalid_request'],
    ['40 emoji', '🚗'.repeat(40), '200'],
])(
    'checks the length of a name of %s',
    async (_title, name, expectedOutcome) => {
        const reply = await new TestPhone(server.url).create({ name })

        expect(getOutcome(reply)).toBe(expectedOutcome)
    },
)
