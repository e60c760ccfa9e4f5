import { buildDrive, buildSkillTick, MEMBER_ID } from '../../../test/builders'
import {
    createTestFamily,
    LEE_ID,
    openTestClient,
} from '../../../test/testClient'

it('creates one family for two taps', async () => {
    const phone = await openTestClient()
    const input = { name: 'Dana', role: 'adult', teenName: 'Sam' }

    const firstResult = phone.actions.createFamily(input)

    expect(phone.actions.createFamily(input)).toEqual(firstResult)
})

it('links a teen who creates the family to their log', async () => {
    const phone = await openTestClient()

    phone.actions.createFamily({ name: 'Sam', role: 'teen', teenName: 'Sam' })

    const { lists, session } = phone.getState()
    expect(lists.teens).toMatchObject([{ memberId: session.memberId }])
})

it('returns the existing adult instead of adding a duplicate', async () => {
    const phone = await createTestFamily().openPhone()

    expect(phone.actions.addSupervisor('LEE')).toEqual({
        isOk: true,
        memberId: LEE_ID,
    })
})

it('refuses a twenty-first member', async () => {
    const phone = await createTestFamily().openPhone()
    for (let index = 3; index <= 20; index++)
        phone.actions.addSupervisor(`Adult ${index}`)

    expect(phone.actions.addSupervisor('Adult 21').code).toBe('member_limit')
})

it('refuses to give a member the name of another', async () => {
    const phone = await createTestFamily().openPhone()

    expect(phone.actions.renameMember(MEMBER_ID, 'Lee').code).toBe(
        'duplicate_name',
    )
})

it('uploads the whole copy to a new family that has only this phone', async () => {
    const family = createTestFamily({
        drives: [buildDrive({ supervisorId: LEE_ID, note: 'Synced' })],
        skillTicks: [buildSkillTick()],
    })
    const phone = await family.openPhone({
        pending: { drives: [buildDrive({ note: 'Unsent' })] },
        session: { hasAccessEnded: true },
    })

    phone.actions.startFamilyFromCopy()
    await phone.syncOnce()

    expect(
        family.server.getSnapshot(phone.getState().session.familyId),
    ).toMatchObject({
        family: { code: 'RSTAAA' },
        members: [
            { name: 'Dana', hasDevice: true },
            { name: 'Lee', hasDevice: false },
        ],
        drives: [{ note: 'Synced' }, { note: 'Unsent' }],
        skillTicks: [{ skillKey: 'parallel-parking' }],
    })
})

it('keeps the reminder’s notification ID through an erase', async () => {
    const phone = await createTestFamily().openPhone()
    phone.actions.updateReminder({ notificationId: 'weekly-1' })

    phone.actions.eraseCopy()

    expect(phone.getState().settings.reminder.notificationId).toBe('weekly-1')
})
