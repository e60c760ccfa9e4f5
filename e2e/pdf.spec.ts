import { expect, test } from '@playwright/test'
import { addDays } from '../src/domain/localDate'
import { getCountedLog } from '../src/domain/totals'
import { buildLogHtml } from '../src/pdf/logHtml'
import { buildDrive, buildMember, buildTeen } from '../test/builders'
import { executablePath } from './chromium'
import { printPdf, runPoppler } from './printPdf'

test.use({ launchOptions: { executablePath } })

const TEXAS_DRIVE = { lat: 30.91, lon: -97.33, timeZone: 'America/Chicago' }

function buildHtml({ teen = buildTeen(), drives, members = [buildMember()] }) {
    return buildLogHtml({
        log: getCountedLog(teen, drives),
        members,
        today: '2027-01-10',
    })
}

function buildDailyDrives(driveCount, overrides = {}) {
    return Array.from({ length: driveCount }, (_, index) =>
        buildDrive({
            start: `${addDays('2026-08-01', index)}T16:00Z`,
            minutes: 25,
            ...overrides,
        }),
    )
}

function printLog(page, options) {
    return printPdf(page, buildHtml(options))
}

test('prints each drive with all of its columns, oldest first', async ({
    page,
}) => {
    const drives = [
        buildDrive({ start: '2027-01-07T19:10-05:00', minutes: 35 }),
        buildDrive({
            start: '2027-01-05T11:30-05:00',
            minutes: 45,
            rain: true,
            fog: true,
        }),
        buildDrive({ start: '2027-01-06T07:40-05:00', minutes: 20 }),
    ]

    const { text } = await printLog(page, { drives })

    expect(text.match(/Jan \d, 2027.*/g)).toEqual([
        'Jan 5, 2027 11:30 AM 12:15 PM 45 0 Rain, Fog Dana',
        'Jan 6, 2027 7:40 AM 8:00 AM 20 0 – Dana',
        'Jan 7, 2027 7:10 PM 7:45 PM 35 35 – Dana',
    ])
})

test('names the teen, the goal and the source of the rule', async ({
    page,
}) => {
    const { text } = await printLog(page, { drives: [buildDrive()] })

    expect(text).toContain('Student driver Sam')
    expect(text).toContain('State Pennsylvania')
    expect(text).toContain(
        'Total 65 hours; night 10 hours; bad weather 5 hours',
    )
    expect(text).toContain(
        'Insurance Institute for Highway Safety, October 2026',
    )
})

test('ends with the totals and lines to sign', async ({ page }) => {
    const drives = [
        buildDrive({
            start: '2027-01-05T10:00-05:00',
            minutes: 72,
            snow: true,
        }),
        buildDrive({ start: '2027-01-05T20:00-05:00', minutes: 30 }),
    ]

    const { text } = await printLog(page, { drives })

    expect(text).toContain('Total 1 h 42 min 65 h 0 min')
    expect(text).toContain('Day 1 h 12 min –')
    expect(text).toContain('Night 0 h 30 min 10 h 0 min')
    expect(text).toContain('Bad weather 1 h 12 min 5 h 0 min')
    expect(text.trim()).toMatch(
        /Signature of parent or guardian Printed name Date$/,
    )
})

test('lists each supervisor’s time beside a blank for the license number', async ({
    page,
}) => {
    const members = [
        buildMember(),
        buildMember({ id: 'luis', name: 'Luis', active: false }),
    ]
    const drives = [
        buildDrive(),
        buildDrive({
            start: '2027-01-06T10:00-05:00',
            minutes: 75,
            supervisorId: 'luis',
        }),
    ]

    const { text } = await printLog(page, { drives, members })

    expect(text).toMatch(
        /Driver’s license number\s+Luis 1 h 15 min\s+Dana 0 h 30 min\s+Totals/,
    )
})

test('prints on US Letter', async ({ page }) => {
    const { path } = await printLog(page, { drives: [buildDrive()] })

    expect(runPoppler('pdfinfo', path)).toContain('612 x 792 pts')
})

test('prints all 120 drives with the table header on each of their pages', async ({
    page,
}) => {
    const { text, pages } = await printLog(page, {
        drives: buildDailyDrives(120),
    })

    const drivePages = pages.filter((pageText) =>
        pageText.includes('25 0 – Dana'),
    )
    expect(text.match(/25 0 – Dana/g)).toHaveLength(120)
    expect(
        drivePages.map((pageText) =>
            pageText.includes('Conditions Supervisor Initials'),
        ),
    ).toEqual([true, true, true, true])
    expect(text).toContain('Total 50 h 0 min')
})

test('prints markup, accents and other scripts as they were typed', async ({
    page,
}) => {
    const names = ['José', "O'Neil", '李明', 'Pat 🚗']
    const members = names.map((name) => buildMember({ id: name, name }))
    const drives = buildDailyDrives(4, { note: '<b>A&B</b>' }).map(
        (drive, index) => ({ ...drive, supervisorId: names[index] }),
    )

    const { text } = await printLog(page, {
        teen: buildTeen({ name: '<i>Zoë</i>' }),
        drives,
        members,
    })

    for (const expectedText of [
        ...names,
        '<b>A&B</b>',
        'I certify that <i>Zoë</i>',
    ]) {
        expect(text).toContain(expectedText)
    }
})

test('shows logged and counted time with the reason where they differ', async ({
    page,
}) => {
    const teen = buildTeen({ stateCode: 'TX', timeZone: 'America/Chicago' })
    const drives = [
        buildDrive({
            ...TEXAS_DRIVE,
            start: '2027-01-05T09:00-06:00',
            minutes: 50,
        }),
        buildDrive({
            ...TEXAS_DRIVE,
            start: '2027-01-05T13:00-06:00',
            minutes: 150,
        }),
    ]

    const { text } = await printLog(page, { teen, drives })

    expect(text).toContain('Jan 5, 2027 1:00 PM 3:30 PM 150 0 70 0 – Dana')
    expect(text).toContain('Total 3 h 20 min 2 h 0 min 30 h 0 min')
    expect(text.replace(/\s+/g, ' ')).toContain('Texas counts 2 hours a day.')
})

test('prints earlier hours as one labelled row', async ({ page }) => {
    const teen = buildTeen({
        priorMinutes: 1320,
        priorNightMinutes: 240,
        priorWeatherMinutes: 60,
    })

    const { text } = await printLog(page, { teen, drives: [buildDrive()] })

    expect(text.match(/Earlier hours.*/g)).toEqual(['Earlier hours 1320 240'])
    expect(text).toContain('Total 22 h 30 min')
})

for (const [description, name, note] of [
    ['short rows', 'Dana', ''],
    [
        'long names and notes',
        'Maximiliana Wolfeschlegelstein-Warburton',
        'Merged onto the HIGHWAY. '.repeat(8),
    ],
    ['wide characters', '李'.repeat(40), '明'.repeat(200)],
]) {
    // WebKit prints a CSS pixel at 0.8 points, which leaves 675 by 900 px inside the margins.
    test(`keeps every page of ${description} within a page as iOS sizes it`, async ({
        page,
    }) => {
        const teen = buildTeen({ name, stateCode: 'NC', priorMinutes: 600 })
        const members = Array.from({ length: 20 }, (_, index) =>
            buildMember({ id: String(index), name }),
        )
        const drives = buildDailyDrives(60, { note, minutes: 120 }).map(
            (drive, index) => ({ ...drive, supervisorId: String(index % 20) }),
        )
        await page.setViewportSize({ width: 675, height: 900 })

        await page.setContent(buildHtml({ teen, drives, members }))

        const heightsPx = await page
            .locator('.page')
            .evaluateAll((pages) =>
                pages.map((element) => element.scrollHeight),
            )
        expect(Math.max(...heightsPx)).toBeLessThan(900)
    })
}
