import { expect, it, onTestFinished } from 'vitest'

import { parseCustomGoal, parseEarlierHours } from '../../src/domain/goalInput'
import { MIN_DATE } from '../../src/domain/limits'
import { SKILLS } from '../../src/domain/skills'
import { STATE_RULES } from '../../src/domain/stateRules'
import { parseName } from '../../src/domain/textInput'
import { listUnsentRecords } from '../../src/store/unsentRecords'
import { openTestClient } from '../testClient'
import { startRealServer } from './realServer'

const MAX_HOURS_VALUES = { total: '1,000', night: '1000', weather: '0:01' }

async function openPhone() {
    const server = await startRealServer()
    onTestFinished(server.stop)
    const phone = await openTestClient({ fetch: server.fetch })
    const { teenId } = phone.actions.createFamily({
        name: 'Dana',
        role: 'adult',
        teenName: 'Sam',
    })
    const { memberId } = phone.getState().session
    return {
        ...phone,
        teenId,
        addDrive: (changes) =>
            phone.saveDriveForm(
                phone.actions.createDriveDraft(teenId, memberId),
                changes,
            ),
        async listUnsentAfterSync() {
            await phone.syncOnce()
            return listUnsentRecords(phone.getState().outbox)
        },
    }
}

it.each([
    ['a note of 200 emoji', { note: '🚗'.repeat(200) }],
    ['a note with U+0000 and half an emoji', { note: 'a\0b\ud83d' }],
    [
        'the earliest date',
        { date: MIN_DATE, startTime: '00:00', endTime: '00:01' },
    ],
    [
        '12 hours across a clock change',
        { date: '2025-11-01', startTime: '20:00', endTime: '07:00' },
    ],
])(
    'the server accepts a drive that the form saves with %s',
    async (_title, changes) => {
        const phone = await openPhone()

        expect(phone.addDrive(changes).isOk).toBe(true)
        expect(await phone.listUnsentAfterSync()).toEqual([])
    },
)

it.each([
    [
        'the largest custom goal',
        { goalType: 'custom', ...parseCustomGoal(MAX_HOURS_VALUES).value },
    ],
    ['the most earlier hours', parseEarlierHours(MAX_HOURS_VALUES).value],
    ['the earliest permit date', { permitDate: MIN_DATE }],
])('the server accepts a teen with %s', async (_title, changes) => {
    const phone = await openPhone()

    phone.actions.updateTeen(phone.teenId, changes)

    expect(await phone.listUnsentAfterSync()).toEqual([])
})

it('the server accepts a name of 40 accented letters typed as 80 code points', async () => {
    const phone = await openPhone()

    phone.actions.addSupervisor(parseName('e\u0301'.repeat(40)).value)

    expect(await phone.listUnsentAfterSync()).toEqual([])
})

it('the server accepts the code and time zone of every state', async () => {
    const phone = await openPhone()
    const unsentRecords = []

    for (const { code } of STATE_RULES) {
        phone.actions.updateTeen(phone.teenId, {
            goalType: 'state',
            stateCode: code,
        })
        unsentRecords.push(...(await phone.listUnsentAfterSync()))
    }

    expect(unsentRecords).toEqual([])
})

it('the server accepts every skill', async () => {
    const phone = await openPhone()

    for (const { key } of SKILLS)
        phone.actions.setSkillDone(phone.teenId, key, true)

    expect(await phone.listUnsentAfterSync()).toEqual([])
})
