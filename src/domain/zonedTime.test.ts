import { findInstants, toInstant, toLocalDateTime } from './zonedTime'

describe('toLocalDateTime', () => {
    it.each([
        [
            'an evening that is the next day in UTC',
            '2027-01-10T01:00Z',
            'America/New_York',
            '2027-01-09',
            '20:00',
        ],
        [
            'local midnight',
            '2027-01-10T00:00Z',
            'Europe/London',
            '2027-01-10',
            '00:00',
        ],
        [
            'a zone with a 45-minute offset',
            '2027-01-10T00:00Z',
            'Asia/Kathmandu',
            '2027-01-10',
            '05:45',
        ],
        [
            'a time that the phone’s own zone skips',
            '2026-03-08T09:30Z',
            'America/Phoenix',
            '2026-03-08',
            '02:30',
        ],
        [
            'the minute before clocks go forward',
            '2026-03-08T07:59Z',
            'America/Chicago',
            '2026-03-08',
            '01:59',
        ],
        [
            'the minute that clocks go forward',
            '2026-03-08T08:00Z',
            'America/Chicago',
            '2026-03-08',
            '03:00',
        ],
    ])('reads %s', (_title, instant, timeZone, date, time) => {
        expect(toLocalDateTime(instant, timeZone)).toEqual({ date, time })
    })
})

describe('findInstants', () => {
    it('finds none for a skipped time', () => {
        expect(
            findInstants(
                { date: '2026-03-08', time: '02:30' },
                'America/Chicago',
            ),
        ).toEqual([])
    })

    it('finds both occurrences of a repeated time, in order', () => {
        expect(
            findInstants(
                { date: '2026-11-01', time: '01:30' },
                'America/Chicago',
            ),
        ).toEqual([
            Date.parse('2026-11-01T06:30Z'),
            Date.parse('2026-11-01T07:30Z'),
        ])
    })
})

describe('toInstant', () => {
    it('moves a skipped time forward with the clocks', () => {
        expect(
            toInstant({ date: '2026-03-08', time: '02:30' }, 'America/Chicago'),
        ).toEqual(new Date('2026-03-08T03:30-05:00'))
    })
})
