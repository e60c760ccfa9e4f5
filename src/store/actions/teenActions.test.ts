import {
    buildDrive,
    buildTeen,
    MEMBER_ID,
    TEEN_ID,
} from '../../../test/builders'
import { createTestFamily, LEE_ID } from '../../../test/testClient'
import { selectSelectedTeen, selectTeens } from '../selectors'

it('selects the teen that was just added', async () => {
    const phone = await createTestFamily().openPhone()

    phone.actions.addTeen('Zoe')

    expect(selectSelectedTeen(phone.getState()).name).toBe('Zoe')
})

it('refuses a second teen with the same name', async () => {
    const phone = await createTestFamily().openPhone()

    expect(phone.actions.addTeen('sam').code).toBe('duplicate_name')
})

it('refuses an eleventh teen', async () => {
    const phone = await createTestFamily().openPhone()
    for (let index = 2; index <= 10; index++)
        phone.actions.addTeen(`Teen ${index}`)

    expect(phone.actions.addTeen('Teen 11').code).toBe('teen_limit')
})

it('takes the time zone of a state that does not use the phone’s', async () => {
    const phone = await createTestFamily().openPhone()

    phone.actions.updateTeen(TEEN_ID, { goalType: 'state', stateCode: 'CA' })

    expect(selectSelectedTeen(phone.getState()).timeZone).toBe(
        'America/Los_Angeles',
    )
})

it('keeps the time zone when only the earlier hours change', async () => {
    const teen = buildTeen({ goalType: 'custom', timeZone: 'Europe/Berlin' })
    const phone = await createTestFamily({ teens: [teen] }).openPhone()

    phone.actions.updateTeen(TEEN_ID, { priorMinutes: 60 })

    expect(selectSelectedTeen(phone.getState()).timeZone).toBe('Europe/Berlin')
})

it('moves a member’s link from one log to another', async () => {
    const phone = await createTestFamily({
        teens: [buildTeen({ memberId: LEE_ID })],
    }).openPhone()
    const { teenId } = phone.actions.addTeen('Zoe')

    phone.actions.linkTeen(teenId, LEE_ID)

    expect(selectTeens(phone.getState())).toMatchObject([
        { name: 'Sam', memberId: null },
        { name: 'Zoe', memberId: LEE_ID },
    ])
})

it('selects another teen when the selected one is removed', async () => {
    const phone = await createTestFamily().openPhone()
    const { teenId } = phone.actions.addTeen('Zoe')

    phone.actions.removeTeen(teenId)

    expect(selectSelectedTeen(phone.getState()).name).toBe('Sam')
})

it('refuses to remove a teen who is driving', async () => {
    const phone = await createTestFamily().openPhone()
    phone.actions.startDrive(TEEN_ID, MEMBER_ID)

    expect(phone.actions.removeTeen(TEEN_ID).message).toBe(
        'End Sam’s drive first',
    )
})

it('restores a teen with a drive that arrived after the removal', async () => {
    const family = createTestFamily()
    const dana = await family.openPhone()
    const lee = await family.openLeePhone()
    dana.actions.removeTeen(TEEN_ID)
    await dana.syncOnce()
    lee.saveDriveForm(buildDrive())
    await lee.syncOnce()
    await dana.syncOnce()

    dana.actions.restoreTeen(TEEN_ID)

    expect(
        dana.listDrives(selectSelectedTeen(dana.getState()).id),
    ).toHaveLength(1)
})

it('keeps who ticked a skill when it is ticked again', async () => {
    const family = createTestFamily()
    const dana = await family.openPhone()
    const lee = await family.openLeePhone()
    dana.actions.setSkillDone(TEEN_ID, 'turns', true)
    await dana.syncOnce()
    await lee.syncOnce()

    lee.actions.setSkillDone(TEEN_ID, 'turns', true)

    expect(lee.getState().lists.skillTicks).toMatchObject([
        { byMemberId: MEMBER_ID },
    ])
})
