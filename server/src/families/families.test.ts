import { beforeEach, describe, expect, it } from 'vitest'
import {
    buildDrive,
    buildMember,
    buildSkillTick,
    buildTeen,
    NEWER_TIME,
} from '../../test/builders.ts'
import { runSql } from '../../test/testDatabase.ts'
import {
    createFamily,
    getOutcome,
    joinFamily,
    TestPhone,
} from '../../test/testPhone.ts'
import { setUpTestServer } from '../../test/testServer.ts'

const TEEN_MEMBER = { name: 'Sam', role: 'teen' }

const server = setUpTestServer()
let owner

beforeEach(async () => {
    owner = await createFamily(server)
})

function deleteTeen() {
    return owner.put(
        'teens',
        buildTeen({ id: owner.teenId, deleted: true, updatedAt: NEWER_TIME }),
    )
}

describe('leaving', () => {
    it('tells the other phones, without changing updatedAt', async () => {
        const phone = await joinFamily(owner)
        const { cursor, members } = await owner.getChanges()

        await phone.leave()

        expect((await owner.getChanges(cursor)).members).toEqual([
            { ...members[1], active: false, hasDevice: false },
        ])
    })

    it("keeps the member's drives", async () => {
        const phone = await joinFamily(owner)
        await phone.put('drives', buildDrive(phone))

        await phone.leave()

        expect((await owner.getChanges()).drives).toHaveLength(1)
    })

    it('acknowledges a repeat', async () => {
        const phone = await joinFamily(owner)
        await phone.leave()

        expect(await phone.leave()).toEqual({
            status: 200,
            body: { isAcknowledged: true },
        })
    })

    it('refuses the last adult while the family has a teen', async () => {
        expect(getOutcome(await owner.leave())).toBe('409 last_adult')
    })

    it('refuses the last adult while a teen is a member', async () => {
        await joinFamily(owner, TEEN_MEMBER)
        await deleteTeen()

        expect(getOutcome(await owner.leave())).toBe('409 last_adult')
    })

    it('does not count an adult without a phone', async () => {
        await owner.put('members', buildMember())

        expect(getOutcome(await owner.leave())).toBe('409 last_adult')
    })

    it('lets the last adult leave when no teen remains', async () => {
        await deleteTeen()

        expect(getOutcome(await owner.leave())).toBe('200')
    })

    it('lets exactly one of the last two adults leave at the same moment', async () => {
        const phone = await joinFamily(owner)

        const replies = await Promise.all([owner.leave(), phone.leave()])

        expect(new Set(replies.map(getOutcome))).toEqual(
            new Set(['200', '409 last_adult']),
        )
    })
})

describe('replacing the code', () => {
    it('tells the other phones the new code', async () => {
        const { cursor } = await owner.getChanges()

        const { body } = await owner.replaceCode()

        const changes = await owner.getChanges(cursor)
        expect(changes.cursor).not.toBe(cursor)
        expect(changes.family).toEqual(body)
    })

    it('invalidates the old code', async () => {
        await owner.replaceCode()

        const reply = await new TestPhone(server.url).join(owner.code)

        expect(getOutcome(reply)).toBe('404 code_not_found')
    })

    it('refuses a teen', async () => {
        const phone = await joinFamily(owner, TEEN_MEMBER)

        expect(getOutcome(await phone.replaceCode())).toBe('403 adults_only')
    })
})

describe('deleting the family', () => {
    it.each(['revisions', 'members', 'teens', 'drives', 'skill_ticks'])(
        'erases its rows in %s',
        async (table) => {
            await owner.put('drives', buildDrive(owner))
            await owner.put('skillticks', buildSkillTick(owner))

            await owner.deleteFamily()

            const rows = await runSql(
                server.databaseUrl,
                `select from ${table} where family_id = $1`,
                [owner.familyId],
            )
            expect(rows).toEqual([])
        },
    )

    it("ends a teen's access", async () => {
        const phone = await joinFamily(owner, TEEN_MEMBER)

        await owner.deleteFamily()

        expect(getOutcome(await phone.poll())).toBe('401 unknown_device')
    })

    it('refuses while another adult has a phone', async () => {
        await joinFamily(owner)

        expect(getOutcome(await owner.deleteFamily())).toBe(
            '409 other_adults_remain',
        )
    })

    it('refuses a teen', async () => {
        const phone = await joinFamily(owner, TEEN_MEMBER)

        expect(getOutcome(await phone.deleteFamily())).toBe('403 adults_only')
    })
})
