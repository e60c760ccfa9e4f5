import { expect, test } from './fixtures'
import { createFamily, getButton, pickDateTime } from './flows'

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
