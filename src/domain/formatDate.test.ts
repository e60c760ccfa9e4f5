import { buildDrive } from '../../test/builders'
import {
    formatDayHeader,
    formatLocalTime,
    formatLongDate,
    formatMonthYear,
    formatRelativeDay,
    formatTimeRange,
    formatTimestamp,
    formatWeekday,
    formatWeekdayDate,
} from './formatDate'

const TODAY = '2027-01-10'

describe('dates', () => {
    it.each([
        ['2027-01-10', 'Today'],
        ['2027-01-09', 'Yesterday'],
        ['2027-01-07', 'Thu, Jan 7'],
        ['2026-12-31', 'Thu, Dec 31, 2026'],
        ['2027-01-11', 'Mon, Jan 11'],
    ])('names %s as %s', (date, expected) => {
        expect(formatRelativeDay(date, TODAY)).toBe(expected)
    })

    it('spells out a day header', () => {
        expect(formatDayHeader('2027-01-07', TODAY)).toBe('Thursday, January 7')
    })

    it('leaves out the current year', () => {
        expect(formatLongDate('2027-04-18', TODAY)).toBe('April 18')
    })

    it('includes the year when today is not given', () => {
        expect(formatWeekdayDate(TODAY)).toBe('Sun, Jan 10, 2027')
    })

    it('names a source date by month and year', () => {
        expect(formatMonthYear('2026-10')).toBe('October 2026')
    })
})

describe('times', () => {
    it.each([
        ['00:05', '12:05 AM'],
        ['12:00', '12:00 PM'],
        ['16:30', '4:30 PM'],
    ])('shows %s as %s', (time, expected) => {
        expect(formatLocalTime(time)).toBe(expected)
    })

    it('writes PM once when a range stays in the afternoon', () => {
        expect(
            formatTimeRange(
                buildDrive({ start: '2027-01-05T16:30-05:00', minutes: 60 }),
            ),
        ).toBe('4:30 – 5:30 PM')
    })

    it('writes both periods when a range crosses noon', () => {
        expect(
            formatTimeRange(
                buildDrive({ start: '2027-01-05T11:30-05:00', minutes: 40 }),
            ),
        ).toBe('11:30 AM – 12:10 PM')
    })

    it('labels the drive’s zone on a phone in another zone', () => {
        expect(formatTimeRange(buildDrive(), 'America/Chicago')).toBe(
            '10:00 – 10:30 AM EST',
        )
    })

    it('adds no label for another zone with the same clock', () => {
        expect(formatTimeRange(buildDrive(), 'America/Detroit')).toBe(
            '10:00 – 10:30 AM',
        )
    })

    it('dates a timestamp in the given zone', () => {
        expect(
            formatTimestamp(
                '2027-01-10T01:00Z',
                '2027-01-10T15:00Z',
                'America/New_York',
            ),
        ).toBe('Yesterday, 8:00 PM')
    })
})

describe('formatWeekday', () => {
    it.each([
        [1, 'Sunday'],
        [7, 'Saturday'],
    ])('names weekday %i %s', (weekday, expected) => {
        expect(formatWeekday(weekday)).toBe(expected)
    })
})
