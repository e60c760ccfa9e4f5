import { randomUUID } from 'node:crypto'
import { beforeEach, expect, it } from 'vitest'
import { buildSkillTick, NEWER_TIME, OLDER_TIME } from '../../test/builders.ts'
import { copyRows } from '../../test/copyRows.ts'
import { createFamily, getOutcome, joinFamily } from '../../test/testPhone.ts'
import { setUpTestServer } from '../../test/testServer.ts'

const server = setUpTestServer()
let phone

beforeEach(async () => {
    phone = await createFamily(server)
})

it('keeps one tick when two phones tick the same skill', async () => {
    const otherPhone = await joinFamily(phone)
    const laterTick = buildSkillTick(otherPhone, { at: NEWER_TIME })

    await Promise.all([
        phone.put('skillticks', buildSkillTick(phone)),
        otherPhone.put('skillticks', laterTick),
    ])

    expect((await phone.getChanges()).skillTicks).toEqual([laterTick])
})

it('answers an older version with the stored one', async () => {
    const tick = buildSkillTick(phone)
    await phone.put('skillticks', tick)

    const reply = await phone.put('skillticks', {
        ...tick,
        done: false,
        at: OLDER_TIME,
    })

    expect(reply).toEqual({ status: 200, body: tick })
})

it('accepts a percent-encoded colon in the path', async () => {
    const tick = buildSkillTick(phone)

    const reply = await phone.request(
        'PUT',
        `/skillticks/${encodeURIComponent(tick.id)}`,
        tick,
    )

    expect(reply.body).toEqual(tick)
})

it.each([{ id: 'turns' }, { skillKey: 'Parallel_Parking' }])(
    'refuses %j',
    async (fields) => {
        const reply = await phone.put(
            'skillticks',
            buildSkillTick(phone, fields),
        )

        expect(getOutcome(reply)).toBe('400 invalid_request')
    },
)

it.each(['teenId', 'memberId'])(
    'answers parent_missing for an unknown %s',
    async (field) => {
        const reply = await phone.put(
            'skillticks',
            buildSkillTick({ ...phone, [field]: randomUUID() }),
        )

        expect(getOutcome(reply)).toBe('409 parent_missing')
    },
)

it('refuses a new tick after 2,000', async () => {
    await phone.put('skillticks', buildSkillTick(phone))
    await copyRows(server.databaseUrl, {
        table: 'skill_ticks',
        familyId: phone.familyId,
        copyCount: 1999,
    })

    const reply = await phone.put(
        'skillticks',
        buildSkillTick(phone, { skillKey: 'turns' }),
    )

    expect(getOutcome(reply)).toBe('409 skill_tick_limit')
})
