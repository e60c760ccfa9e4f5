import type { Page } from '@playwright/test'

import { MS_PER_MINUTE } from '../src/domain/localDate'
import { expect, test } from './fixtures'
import {
    addDrive,
    addTeen,
    createFamily,
    getButton,
    openTab,
    openTwoPhones,
    pressButton,
} from './flows'

const SYNC_LIMIT = { timeout: 10_000 }

/** Timed drives start in the past, because the server's clock cannot be moved. */
async function setClockMinutesAgo(page: Page, minutes: number) {
    await page.clock.setSystemTime(Date.now() - minutes * MS_PER_MINUTE)
}

async function startDriveMinutesAgo(page: Page, minutes: number) {
    await setClockMinutesAgo(page, minutes)
    await pressButton(page, 'Start drive')
    await expect(page.getByRole('timer')).toBeVisible()
}

function getDriveRow(page: Page, minutes = 30) {
    return page.getByRole('button', {
        name: new RegExp(`^(Today|Yesterday), .*, ${minutes} minutes(,|$)`),
    })
}

test('acceptance check 4: ending a 30-minute drive adds 0.5 h on the other phone', async ({
    openPhone,
}) => {
    const { danaPhone, luisPhone } = await openTwoPhones(openPhone)
    await startDriveMinutesAgo(danaPhone, 30.2)
    await setClockMinutesAgo(danaPhone, 0)

    await pressButton(danaPhone, 'End drive')

    await expect(getButton(luisPhone, /0\.5 of 65 hours/)).toBeVisible(
        SYNC_LIMIT,
    )
})

test('acceptance check 8: a drive added offline reaches the other phone after reconnecting', async ({
    openPhone,
}) => {
    const { danaPhone, luisPhone } = await openTwoPhones(openPhone)
    await danaPhone.context().setOffline(true)
    await addDrive(danaPhone)
    await expect(getDriveRow(danaPhone)).toContainText('Not synced')

    await danaPhone.context().setOffline(false)

    await expect(getDriveRow(danaPhone)).not.toContainText(
        'Not synced',
        SYNC_LIMIT,
    )
    await expect(getDriveRow(luisPhone)).toBeVisible(SYNC_LIMIT)
})

test('a running drive replaces Start on the other phone', async ({
    openPhone,
}) => {
    const { danaPhone, luisPhone } = await openTwoPhones(openPhone)

    await pressButton(danaPhone, 'Start drive')

    await expect(luisPhone.getByText('Drive in progress by Dana')).toBeVisible(
        SYNC_LIMIT,
    )
    await expect(getButton(luisPhone, 'Start drive')).toBeHidden()
})

test('the other phone can end a running drive', async ({ openPhone }) => {
    const { danaPhone, luisPhone } = await openTwoPhones(openPhone)
    await startDriveMinutesAgo(danaPhone, 30.2)
    await pressButton(luisPhone, /^Drive in progress by Dana/)

    await pressButton(luisPhone, 'End drive')

    await expect(danaPhone.getByText('Luis ended this drive')).toBeVisible(
        SYNC_LIMIT,
    )
})

test('a trip with a break reaches the other phone as two drives', async ({
    openPhone,
}) => {
    const { danaPhone, luisPhone } = await openTwoPhones(openPhone)
    await startDriveMinutesAgo(danaPhone, 60.4)
    await setClockMinutesAgo(danaPhone, 40.2)
    await pressButton(danaPhone, 'Pause')
    await setClockMinutesAgo(danaPhone, 25.2)
    await pressButton(danaPhone, 'Resume')
    await setClockMinutesAgo(danaPhone, 0)

    await pressButton(danaPhone, 'End drive')

    await expect(getDriveRow(luisPhone, 20)).toBeVisible(SYNC_LIMIT)
    await expect(getDriveRow(luisPhone, 25)).toBeVisible(SYNC_LIMIT)
})

/** Adds a drive, and deletes it once `otherPhone` shows it. */
async function deleteSyncedDrive(phone: Page, otherPhone: Page) {
    await addDrive(phone)
    await getDriveRow(otherPhone).waitFor(SYNC_LIMIT)
    await getDriveRow(phone).click()
    await pressButton(phone, 'Delete drive')
    await pressButton(phone, 'Delete')
}

test('a deletion reaches the other phone', async ({ openPhone }) => {
    const { danaPhone, luisPhone } = await openTwoPhones(openPhone)

    await deleteSyncedDrive(danaPhone, luisPhone)

    await expect(getDriveRow(luisPhone)).toBeHidden(SYNC_LIMIT)
})

test('Undo after a deletion reaches the other phone', async ({ openPhone }) => {
    const { danaPhone, luisPhone } = await openTwoPhones(openPhone)
    await deleteSyncedDrive(danaPhone, luisPhone)
    await getDriveRow(luisPhone).waitFor({ state: 'hidden', ...SYNC_LIMIT })

    await pressButton(danaPhone, 'Undo')

    await expect(getDriveRow(luisPhone)).toBeVisible(SYNC_LIMIT)
})

test('a drive names the member who edited it on the other phone', async ({
    openPhone,
}) => {
    const { danaPhone, luisPhone } = await openTwoPhones(openPhone)
    await addDrive(danaPhone)
    await getDriveRow(danaPhone).click()

    await getDriveRow(luisPhone).click()
    await luisPhone.getByRole('checkbox', { name: 'Fog' }).click()
    await pressButton(luisPhone, 'Save')

    await expect(danaPhone.getByText('Last edited by Luis')).toBeVisible(
        SYNC_LIMIT,
    )
    await expect(danaPhone.getByText('Added by Dana')).toBeVisible()
})

test('a moved drive is in the other teen’s log on the other phone', async ({
    openPhone,
}) => {
    const { danaPhone, luisPhone } = await openTwoPhones(openPhone)
    await addDrive(danaPhone)
    await addTeen(luisPhone, 'Tess', 'Ohio')
    await expect(getButton(luisPhone, 'Tess, switch teen')).toBeVisible()

    await getDriveRow(danaPhone).click()
    await danaPhone.getByRole('radio', { name: 'Tess' }).click()
    await pressButton(danaPhone, 'Save')

    await expect(getDriveRow(luisPhone)).toBeVisible(SYNC_LIMIT)
})

test('the timer survives a reload', async ({ openPhone }) => {
    const phone = await openPhone()
    await createFamily(phone)
    await startDriveMinutesAgo(phone, 5.1)
    await setClockMinutesAgo(phone, 0)

    await phone.reload()

    await expect(phone.getByRole('timer')).toHaveText(/^5:\d\d$/)
})

test('a double tap on Save adds one drive and closes the form', async ({
    openPhone,
}) => {
    const phone = await openPhone()
    await createFamily(phone)
    await pressButton(phone, 'Add drive')

    await getButton(phone, 'Save').dblclick()

    await expect(phone.getByRole('tab', { name: 'Home' })).toBeVisible()
    await openTab(phone, 'Home')
    await expect(getDriveRow(phone)).toHaveCount(1)
})

test('a double tap on Start starts one drive', async ({ openPhone }) => {
    const { danaPhone, luisPhone } = await openTwoPhones(openPhone)

    await getButton(danaPhone, 'Start drive').dblclick()

    await expect(danaPhone.getByRole('timer')).toBeVisible()
    await expect(
        getButton(luisPhone, 'Sam is driving. Open the timer'),
    ).toHaveCount(1, SYNC_LIMIT)
})

test('a double tap on End logs one drive', async ({ openPhone }) => {
    const { danaPhone, luisPhone } = await openTwoPhones(openPhone)
    await startDriveMinutesAgo(danaPhone, 30.2)
    await setClockMinutesAgo(danaPhone, 0)

    await getButton(danaPhone, 'End drive').dblclick()

    await expect(getDriveRow(luisPhone)).toHaveCount(1, SYNC_LIMIT)
})
