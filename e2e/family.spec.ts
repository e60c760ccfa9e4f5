import type { Page } from '@playwright/test'

import { expect, test } from './fixtures'
import {
    addDrive,
    addTeen,
    createFamily,
    getButton,
    getFamilyCode,
    joinFamily,
    openTab,
    openTwoPhones,
    pressButton,
    submitJoinForm,
} from './flows'

const getMemberRows = (page: Page) => getButton(page, /, (Adult|Teen)\b/)
const getAccessEndedHeading = (page: Page) =>
    page.getByRole('heading', { name: 'Access ended' })

/** Saves the form's default drive, the 30 minutes before now, and waits until it has synced. */
async function addHalfHourDrive(page: Page) {
    await addDrive(page)
    await expect(getButton(page, /^0\.5 of/)).toBeVisible()
    await expect(getButton(page, /Not synced/)).toHaveCount(0)
}

async function removeLuis(danaPhone: Page) {
    await openTab(danaPhone, 'Family')
    await pressButton(danaPhone, 'Luis, Adult')
    await pressButton(danaPhone, 'Remove from family')
    await pressButton(danaPhone, 'Remove')
    await expect(danaPhone.getByText('The family has a new code')).toBeVisible()
}

async function leaveFamily(page: Page) {
    await openTab(page, 'Family')
    await pressButton(page, 'Leave family')
    await pressButton(page, 'Leave')
    await expect(getButton(page, 'Create family')).toBeVisible()
}

async function deleteFamily(page: Page) {
    await openTab(page, 'Family')
    await pressButton(page, 'Delete family')
    await page.getByLabel('Type DELETE to confirm').fill('DELETE')
    await pressButton(page, 'Delete')
}

test('acceptance check 1: a new Texas family sees 30 hours, 10 at night, and none logged', async ({
    openPhone,
}) => {
    const phone = await openPhone()

    await createFamily(phone, { state: 'Texas' })

    await expect(getButton(phone, /^0\.0 of 30 hours/)).toBeVisible()
    await expect(phone.getByLabel(/^Night: 0\.0 of 10 hours/)).toBeVisible()
})

test('acceptance check 2: a phone that joins with the code in lowercase lists the same members', async ({
    openPhone,
}) => {
    const { danaPhone, luisPhone } = await openTwoPhones(openPhone)

    for (const phone of [danaPhone, luisPhone]) {
        await openTab(phone, 'Family')
        await expect(getMemberRows(phone)).toContainText(['Dana', 'Luis'])
    }
})

test('acceptance check 12: a second teen has a separate log and goal on both phones', async ({
    openPhone,
}) => {
    const { danaPhone, luisPhone } = await openTwoPhones(openPhone)
    await addHalfHourDrive(danaPhone)

    await addTeen(danaPhone, 'Riley', 'Texas')

    await expect(getButton(danaPhone, /^0\.0 of 30 hours/)).toBeVisible()
    await expect(getButton(luisPhone, 'Sam, switch teen')).toBeVisible()
    await expect(getButton(luisPhone, /^0\.5 of 65 hours/)).toBeVisible()
    await pressButton(luisPhone, 'Sam, switch teen')
    await luisPhone.getByRole('radio', { name: 'Riley' }).click()
    await expect(getButton(luisPhone, /^0\.0 of 30 hours/)).toBeVisible()
})

test('a join shows a notice on the other phone', async ({ openPhone }) => {
    const { danaPhone } = await openTwoPhones(openPhone)

    await expect(danaPhone.getByText('Luis joined the family')).toBeVisible()
})

test('a new phone takes over a member, and the old phone loses access', async ({
    openPhone,
}) => {
    const [oldPhone, newPhone] = await Promise.all([openPhone(), openPhone()])
    const code = await createFamily(oldPhone)
    await addHalfHourDrive(oldPhone)

    await pressButton(newPhone, 'Join with code')
    await submitJoinForm(newPhone, code, { name: 'Dana' })
    await pressButton(newPhone, 'Yes, that’s me')

    await expect(getButton(newPhone, /^0\.5 of 65 hours/)).toBeVisible()
    await openTab(newPhone, 'Family')
    await expect(getMemberRows(newPhone)).toHaveText([/Dana.*This phone/])
    await expect(getAccessEndedHeading(oldPhone)).toBeVisible()
})

test('a supervisor without a phone takes over their member on joining', async ({
    openPhone,
}) => {
    const [danaPhone, joePhone] = await Promise.all([openPhone(), openPhone()])
    const code = await createFamily(danaPhone)
    await openTab(danaPhone, 'Family')
    await pressButton(danaPhone, 'Add supervisor')
    await danaPhone.getByRole('textbox').fill('Joe')
    await pressButton(danaPhone, 'Add')
    await getButton(danaPhone, 'Joe, Adult · No phone').waitFor()

    await pressButton(joePhone, 'Join with code')
    await submitJoinForm(joePhone, code, { name: 'Joe' })
    await pressButton(joePhone, 'Yes, that’s me')

    await expect(getButton(danaPhone, /^Joe,/)).toHaveAccessibleName(
        'Joe, Adult',
    )
})

test('a teen removed on one phone and restored on the other returns with their drives', async ({
    openPhone,
}) => {
    const { danaPhone, luisPhone } = await openTwoPhones(openPhone)
    await addHalfHourDrive(danaPhone)
    await openTab(danaPhone, 'Family')
    await pressButton(danaPhone, /^Sam, Pennsylvania/)
    await pressButton(danaPhone, 'Remove teen')
    await pressButton(danaPhone, 'Remove')

    await pressButton(luisPhone, 'Menu')
    await pressButton(luisPhone, 'Recently deleted')
    await pressButton(luisPhone, /^Restore Sam/)

    await expect(getButton(danaPhone, /^Sam,.*0\.5\sof\s65/)).toBeVisible()
})

test('a removed member can join again with the new code only', async ({
    openPhone,
}) => {
    const { danaPhone, luisPhone, code } = await openTwoPhones(openPhone)
    await removeLuis(danaPhone)
    await pressButton(luisPhone, /^Join again/)

    await submitJoinForm(luisPhone, code)
    await expect(luisPhone.getByText('Code not found')).toBeVisible()
    await submitJoinForm(luisPhone, await getFamilyCode(danaPhone))

    await expect(getButton(luisPhone, 'Start drive')).toBeVisible()
    await expect(getMemberRows(danaPhone)).toContainText(['Dana', 'Luis'])
})

test('a replaced code reaches the other phone', async ({ openPhone }) => {
    const { danaPhone, luisPhone, code } = await openTwoPhones(openPhone)

    await openTab(danaPhone, 'Family')
    await pressButton(danaPhone, 'Replace code')
    await pressButton(danaPhone, 'Replace')

    await expect.poll(() => getFamilyCode(luisPhone)).not.toBe(code)
    expect(await getFamilyCode(luisPhone)).toBe(await getFamilyCode(danaPhone))
})

test('a family started from a copy has its drives on the server', async ({
    openPhone,
}) => {
    const { danaPhone, luisPhone } = await openTwoPhones(openPhone)
    await addHalfHourDrive(luisPhone)
    await removeLuis(danaPhone)

    await pressButton(luisPhone, /^Start a new family/)
    await pressButton(luisPhone, 'Start')
    const newCode = await getFamilyCode(luisPhone)

    const thirdPhone = await openPhone()
    await joinFamily(thirdPhone, newCode, { name: 'Nina' })
    await expect(getButton(thirdPhone, /^0\.5 of 65 hours/)).toBeVisible()
})

test('the drives of a member who leaves stay in the log', async ({
    openPhone,
}) => {
    const { danaPhone, luisPhone } = await openTwoPhones(openPhone)
    await addHalfHourDrive(luisPhone)

    await leaveFamily(luisPhone)

    await openTab(danaPhone, 'Family')
    await expect(getMemberRows(danaPhone)).toHaveText([/Dana/])
    await expect(getButton(danaPhone, /^Sam,.*0\.5\sof\s65/)).toBeVisible()
})

test('the adult who remains cannot leave', async ({ openPhone }) => {
    const { danaPhone, luisPhone } = await openTwoPhones(openPhone)
    await leaveFamily(luisPhone)

    await openTab(danaPhone, 'Family')
    await pressButton(danaPhone, 'Leave family')

    await expect(danaPhone.getByText('You’re the last adult')).toBeVisible()
})

test('deleting the family ends the teen’s access', async ({ openPhone }) => {
    const [adultPhone, teenPhone] = await Promise.all([
        openPhone(),
        openPhone(),
    ])
    const code = await createFamily(adultPhone)
    await joinFamily(teenPhone, code, { name: 'Sam', role: 'Teen' })

    await deleteFamily(adultPhone)

    await expect(getAccessEndedHeading(teenPhone)).toBeVisible()
})

test('the code of a deleted family is not found', async ({ openPhone }) => {
    const adultPhone = await openPhone()
    const code = await createFamily(adultPhone)
    await deleteFamily(adultPhone)

    await pressButton(adultPhone, 'Join with code')
    await submitJoinForm(adultPhone, code)

    await expect(adultPhone.getByText('Code not found')).toBeVisible()
})
