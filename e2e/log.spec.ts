import { expect, test } from './fixtures'
import {
    addDrive,
    createFamily,
    getButton,
    openTab,
    openTwoPhones,
    pressButton,
} from './flows'
import { printPdf } from './printPdf'
import { swipeLeft } from './swipeLeft'

function getParallelParking(page) {
    return page.getByRole('checkbox', { name: 'Parallel parking' })
}

function getMorningDrive(page) {
    return getButton(page, /^Mon, Jan 5, 2026, 10:00 –/)
}

const MORNING_DRIVE = { Date: '2026-01-05', Start: '10:00', End: '10:45' }

test('acceptance check 9: the PDF lists 3 rows with all columns, the totals and a signature line', async ({
    openPhone,
    page,
}) => {
    const phone = await openPhone()
    await createFamily(phone)
    await addDrive(phone, { Date: '2026-01-07', Start: '19:10', End: '19:45' })
    await addDrive(phone, MORNING_DRIVE)
    await addDrive(phone, { Date: '2026-01-06', Start: '11:30', End: '12:15' })
    await openTab(phone, 'Log')

    await pressButton(phone, 'Export PDF')

    const sharedHtml = await phone.waitForFunction(
        () => window.standInOutput.sharedPdfs[0]?.html,
    )
    const { text } = await printPdf(page, await sharedHtml.jsonValue())
    expect(text).toContain('Conditions Supervisor Initials')
    expect(text.match(/Jan \d, 2026.*/g)).toEqual([
        'Jan 5, 2026 10:00 AM 10:45 AM 45 0 – Dana',
        'Jan 6, 2026 11:30 AM 12:15 PM 45 0 – Dana',
        'Jan 7, 2026 7:10 PM 7:45 PM 35 35 – Dana',
    ])
    expect(text).toContain('Total 2 h 5 min')
    expect(text).toContain('Night 0 h 35 min')
    expect(text).toContain('Bad weather 0 h 0 min')
    expect(text).toContain('Signature of parent or guardian')
})

test('acceptance check 10: a tick raises the counter and shows on the other phone', async ({
    openPhone,
}) => {
    const { danaPhone, luisPhone } = await openTwoPhones(openPhone)
    await openTab(danaPhone, 'Skills')
    await openTab(luisPhone, 'Skills')
    await expect(danaPhone.getByText('0 of 12')).toBeVisible()

    await getParallelParking(danaPhone).click()

    await expect(danaPhone.getByText('1 of 12')).toBeVisible()
    await expect(getParallelParking(luisPhone)).toBeChecked()
    await expect(getParallelParking(luisPhone)).toContainText('Dana')
})

test('a skill that both phones tick offline is one tick', async ({
    openPhone,
}) => {
    const { danaPhone, luisPhone } = await openTwoPhones(openPhone)
    const phones = [danaPhone, luisPhone]
    for (const phone of phones) {
        await openTab(phone, 'Skills')
        await phone.context().setOffline(true)
        await getParallelParking(phone).click()
        await expect(getParallelParking(phone)).toContainText('Not synced')
    }

    for (const phone of phones) await phone.context().setOffline(false)

    for (const phone of phones) {
        await expect(getParallelParking(phone)).not.toContainText('Not synced')
        await expect(getParallelParking(phone)).toContainText('Luis')
        await expect(phone.getByText('1 of 12')).toBeVisible()
    }
})

test('a drive deleted on one phone and restored on the other returns on both', async ({
    openPhone,
}) => {
    const { danaPhone, luisPhone } = await openTwoPhones(openPhone)
    await addDrive(danaPhone, MORNING_DRIVE)
    await openTab(danaPhone, 'Log')
    await swipeLeft(getMorningDrive(danaPhone))
    await pressButton(danaPhone, 'Delete')
    await expect(danaPhone.getByText('Delete this drive?')).toBeVisible()
    await pressButton(danaPhone, 'Delete')
    await expect(getMorningDrive(danaPhone)).toBeHidden()

    await pressButton(luisPhone, 'Menu')
    await pressButton(luisPhone, 'Recently deleted')
    await pressButton(luisPhone, /^Restore Mon, Jan 5/)

    await expect(luisPhone.getByText('Nothing to restore')).toBeVisible()
    await expect(getMorningDrive(danaPhone)).toBeVisible()
})

test('a swipe reveals Edit, which opens the drive', async ({ openPhone }) => {
    const phone = await openPhone()
    await createFamily(phone)
    await addDrive(phone, MORNING_DRIVE)
    await openTab(phone, 'Log')

    await swipeLeft(getMorningDrive(phone))
    await pressButton(phone, 'Edit')

    await expect(getButton(phone, 'End, 10:45 AM')).toBeVisible()
})
