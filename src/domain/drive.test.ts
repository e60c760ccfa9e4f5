import { buildDrive, buildTeen } from '../../test/builders'
import {
    attachDevicePosition,
    createRunningDrive,
    endRunningDrive,
    getLastEditTime,
    isLongDrive,
} from './drive'
import { formatTimeRange } from './formatDate'
import { calculateTotals } from './totals'

function startDrive(start) {
    return createRunningDrive({
        id: start,
        teen: buildTeen(),
        drives: [],
        supervisorId: 'dana',
        createdBy: 'dana',
        now: new Date(start),
    })
}

function timeDrive(start, end) {
    return endRunningDrive(startDrive(start), new Date(end))
}

describe('createRunningDrive', () => {
    it('starts at once with the teen’s zone and fallback position', () => {
        expect(startDrive('2027-01-05T10:00:50-05:00')).toMatchObject({
            status: 'running',
            start: '2027-01-05T15:00:50.000Z',
            end: null,
            timeZone: 'America/New_York',
            positionSource: 'state_reference',
        })
    })
})

describe('endRunningDrive', () => {
    it('floors the start and puts the end a whole number of minutes later', () => {
        const { drive } = timeDrive(
            '2027-01-05T10:00:50-05:00',
            '2027-01-05T10:31:10-05:00',
        )

        expect(drive).toMatchObject({
            status: 'done',
            start: '2027-01-05T15:00:00.000Z',
            end: '2027-01-05T15:30:00.000Z',
            minutes: 30,
        })
    })

    it('keeps real minutes and the starting zone across a zone border', () => {
        const { drive } = timeDrive(
            '2027-01-05T14:00-05:00',
            '2027-01-05T14:30-06:00',
        )

        expect([drive.minutes, formatTimeRange(drive)]).toEqual([
            90,
            '2:00 – 3:30 PM',
        ])
    })

    it.each([
        ['59 seconds', '2027-01-05T10:01:29Z', 'too_short'],
        [
            'a start that another phone’s clock put ahead',
            '2027-01-05T09:30Z',
            'too_short',
        ],
        ['one minute', '2027-01-05T10:01:30Z', 'ended'],
        ['12 hours', '2027-01-05T22:00:30Z', 'ended'],
        ['12 hours and a minute', '2027-01-05T22:01:30Z', 'too_long'],
    ])('handles %s', (_title, end, expectedOutcome) => {
        expect(timeDrive('2027-01-05T10:00:30Z', end).outcome).toBe(
            expectedOutcome,
        )
    })

    it('leaves a drive that has already ended as it is', () => {
        const drive = buildDrive()

        expect(
            endRunningDrive(drive, new Date('2027-01-05T20:00Z')).drive,
        ).toBe(drive)
    })

    it('leaves a break out of the total', () => {
        const drives = [
            timeDrive('2027-01-05T14:00-05:00', '2027-01-05T14:20-05:00').drive,
            timeDrive('2027-01-05T14:35-05:00', '2027-01-05T15:00-05:00').drive,
        ]

        expect(calculateTotals(buildTeen(), drives).counted.totalMinutes).toBe(
            45,
        )
    })
})

describe('attachDevicePosition', () => {
    it('stores the position rounded to a tenth of a degree', () => {
        const drive = attachDevicePosition(startDrive('2027-01-05T15:00Z'), {
            lat: 40.4406,
            lon: -79.9959,
        })

        expect(drive).toMatchObject({
            lat: 40.4,
            lon: -80,
            positionSource: 'device',
            status: 'running',
        })
    })

    it('recalculates the night minutes of a drive that has ended', () => {
        const drive = buildDrive({
            start: '2026-12-15T16:30-07:00',
            lat: 30.91,
            lon: -97.33,
        })

        const locatedDrive = attachDevicePosition(drive, {
            lat: 31.8,
            lon: -106.5,
        })

        expect([drive.nightMinutes, locatedDrive.nightMinutes]).toEqual([30, 0])
    })
})

describe('isLongDrive', () => {
    it.each([
        [240, false],
        [241, true],
    ])('answers %i minutes with %s', (minutes, expected) => {
        expect(isLongDrive(buildDrive({ minutes }))).toBe(expected)
    })
})

describe('getLastEditTime', () => {
    it.each([
        ['2027-01-05T15:00:00.001Z', '2027-01-05T15:30:00.000Z'],
        ['2027-01-06T09:00:00.000Z', '2027-01-06T09:00:00.000Z'],
    ])(
        'dates a drive that ended at 15:30 and is stamped %s to %s',
        (updatedAt, expected) => {
            expect(getLastEditTime(buildDrive({ updatedAt }))).toBe(expected)
        },
    )
})
