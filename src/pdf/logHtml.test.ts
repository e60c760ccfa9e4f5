import { buildDrive, buildMember, buildTeen } from '../../test/builders'
import { listFormTotalsRows } from '../domain/formTotals'
import { groupDrivesByDay } from '../domain/logDays'
import { calculateProgress } from '../domain/progress'
import { buildReminderBody } from '../domain/reminder'
import { getCountedLog, sumTotals } from '../domain/totals'
import { buildLogHtml } from './logHtml'

function buildText(log) {
    const html = buildLogHtml({
        log,
        members: [buildMember()],
        today: '2027-01-10',
    })
    return html && html.replace(/<[^<>]+>/g, ' ').replace(/\s+/g, ' ')
}

describe('buildLogHtml', () => {
    it('has nothing to print without an ended drive', () => {
        expect(
            buildText(
                getCountedLog(buildTeen(), [buildDrive({ status: 'running' })]),
            ),
        ).toBeNull()
    })

    it('escapes what users typed', () => {
        const log = getCountedLog(buildTeen(), [
            buildDrive({ note: '<b>A&B</b>' }),
        ])

        expect(buildText(log)).toContain('Note: &lt;b&gt;A&amp;B&lt;/b&gt;')
    })

    it.each([
        ['Ends the next day.', { start: '2027-01-05T23:45-05:00' }],
        ['Times are CST.', { timeZone: 'America/Chicago' }],
        [
            'Clocks changed during this drive.',
            { start: '2026-11-01T01:45-04:00' },
        ],
        [
            'from 6:00 PM to 6:00 AM',
            { lat: null, lon: null, positionSource: 'none' },
        ],
    ])('explains a row with "%s"', (expected, overrides) => {
        expect(
            buildText(getCountedLog(buildTeen(), [buildDrive(overrides)])),
        ).toContain(expected)
    })
})

describe('one log in every view', () => {
    // Monday to Thursday: 3 daytime hours each, in snow on Monday, and one night hour on Thursday.
    const drives = [
        ...[4, 5, 6, 7].map((day) =>
            buildDrive({
                start: `2027-01-0${day}T10:00-05:00`,
                minutes: 180,
                snow: day === 4,
            }),
        ),
        buildDrive({ start: '2027-01-07T21:00-05:00', minutes: 60 }),
    ]

    it.each([
        ['TX', 8, 1, '22.0 hours to go (9.0 at night)'],
        ['NC', 10, 1, '50.0 hours to go (9.0 at night)'],
        ['AK', 13, 4, '27.0 hours to go (6.0 at night or in bad weather)'],
    ])(
        'agrees in %s on %i hours, %i toward night',
        (stateCode, totalHours, nightHours, reminderBody) => {
            const log = getCountedLog(buildTeen({ stateCode }), drives)

            expect(calculateProgress(log)).toMatchObject({
                total: { hoursText: `${totalHours}.0` },
                night: { hoursText: `${nightHours}.0` },
            })
            expect(sumTotals(groupDrivesByDay(log)).counted).toMatchObject({
                totalMinutes: totalHours * 60,
                nightMinutes: nightHours * 60,
            })
            expect(listFormTotalsRows(log)[0].value).toBe(
                `${totalHours} h 0 min`,
            )
            expect(buildText(log)).toContain(
                `Total 13 h 0 min ${totalHours} h 0 min`,
            )
            expect(buildReminderBody([log])).toBe(reminderBody)
        },
    )
})
