import type { Page } from '@playwright/test'

import { MS_PER_MINUTE } from '../src/domain/localDate'
import { expect, test } from './fixtures'
import {
    createFamily,
    getButton,
    openTwoPhones,
    pickDateTime,
    pressButton,
} from './flows'

test('acceptance check 11: a reminder set 1 minute ahead arrives with the hours to go', async ({
    openPhone,
}) => {
    const page = await openPhone({ timezoneId: 'America/New_York' })
    await createFamily(page)
    // A Sunday, which is the reminder's default day.
    await page.clock.install({ time: new Date('2027-01-10T12:00-05:00') })
    await page.goto('/settings')
    await pickDateTime(page, 'Time', '12:01')
    const reminderSwitch = page.getByRole('switch', { name: 'Weekly reminder' })
    await reminderSwitch.click()
    await expect(reminderSwitch).toBeChecked()

    await page.clock.fastForward('01:00')

    await expect(getButton(page, /^Time for a practice drive/)).toContainText(
        '65.0 hours to go (10.0 at night)',
    )
})

/** Allows notifications, which the reminder's switch asks for, and starts a drive 5 minutes ago. */
async function startDriveWithNotifications(page: Page) {
    await page.clock.install({ time: Date.now() - 5 * MS_PER_MINUTE })
    await page.goto('/settings')
    await page.getByRole('switch', { name: 'Weekly reminder' }).click()
    await pressButton(page, 'Back')
    await pressButton(page, 'Start drive')
}

function listDeliveredTitles(page: Page) {
    return page.evaluate(() =>
        window.standInOutput.deliveredNotifications.map(({ title }) => title),
    )
}

test('"Still driving?" arrives after 2 hours', async ({ openPhone }) => {
    const phone = await openPhone()
    await createFamily(phone)
    await startDriveWithNotifications(phone)

    await phone.clock.fastForward('02:00:00')

    expect(await listDeliveredTitles(phone)).toContain('Still driving?')
})

test('"Still driving?" is canceled when the other phone ends the drive', async ({
    openPhone,
}) => {
    const { danaPhone, luisPhone } = await openTwoPhones(openPhone)
    await startDriveWithNotifications(danaPhone)
    await pressButton(luisPhone, /^Drive in progress by Dana/)
    await pressButton(luisPhone, 'End drive')
    await danaPhone.getByText('Luis ended this drive').waitFor()

    await danaPhone.clock.fastForward('02:00:00')

    expect(await listDeliveredTitles(danaPhone)).not.toContain('Still driving?')
})
