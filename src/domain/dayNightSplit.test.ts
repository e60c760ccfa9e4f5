import { buildDrive } from '../../test/builders'
import { formatSunEvent, splitDayAndNight } from './dayNightSplit'

const CALIFORNIA = { lat: 35.49, lon: -119.35, timeZone: 'America/Los_Angeles' }
const NOW = new Date('2026-12-15T16:58:18-08:00')

describe('splitDayAndNight', () => {
    it('splits a running drive at sunset, up to now', () => {
        const drive = buildDrive({
            ...CALIFORNIA,
            status: 'running',
            start: '2026-12-15T16:16-08:00',
        })

        expect(splitDayAndNight(drive, NOW)).toMatchObject({
            segments: [
                { isNight: false, minutes: 30 },
                { isNight: true, minutes: 12 },
            ],
            dayMinutes: 30,
            nightMinutes: 12,
        })
    })

    it('orders day, night and day for a drive through a short night', () => {
        const drive = buildDrive({
            start: '2026-06-21T20:00-04:00',
            minutes: 600,
        })

        expect(
            splitDayAndNight(drive, NOW).segments.map(({ isNight }) => isNight),
        ).toEqual([false, true, false])
    })

    it.each([
        ['05:30', 'Sunrise 6:00 AM'],
        ['08:00', 'Sunrise 6:00 AM'],
        ['15:00', 'Sunset 6:00 PM'],
        ['21:00', 'Sunset 6:00 PM'],
    ])('shows a drive at %s the nearest event, %s', (time, expected) => {
        const drive = buildDrive({
            start: `2026-12-01T${time}-05:00`,
            minutes: 60,
            lat: null,
            lon: null,
        })

        expect(
            formatSunEvent(
                splitDayAndNight(drive, NOW).sunEvent,
                drive.timeZone,
            ),
        ).toBe(expected)
    })

    it('has no sunset to show in polar night', () => {
        const drive = buildDrive({
            start: '2026-12-10T12:00-09:00',
            lat: 71.3,
            lon: -156.8,
        })

        expect(splitDayAndNight(drive, NOW)).toMatchObject({
            sunEvent: null,
            nightMinutes: 30,
        })
    })
})
