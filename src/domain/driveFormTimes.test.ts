import { addDrive } from '../../test/driveFormSteps'

describe('the times of a new drive, at 15:00:20 on January 10, 2027', () => {
    it('accepts an end in the current minute', () => {
        expect(addDrive('2027-01-10', '14:00', '15:00').errors).toEqual({})
    })

    it('reads an end before the start as the next day', () => {
        expect(addDrive('2027-01-08', '23:30', '00:30')).toMatchObject({
            isNextDay: true,
            drive: { minutes: 60 },
        })
    })

    it('accepts exactly 12 hours', () => {
        expect(addDrive('2027-01-08', '20:00', '08:00').drive.minutes).toBe(720)
    })

    it.each([
        [
            '2027-01-10',
            '14:00',
            '15:05',
            { endTime: 'A drive can’t end in the future' },
        ],
        [
            '2027-01-11',
            '10:00',
            '11:00',
            { date: 'A drive can’t be in the future' },
        ],
        [
            '2027-01-09',
            '10:00',
            '10:00',
            { endTime: 'The end time must be after the start time' },
        ],
        [
            '2027-01-08',
            '16:00',
            '15:00',
            { endTime: 'The end time must be after the start time' },
        ],
        [
            '2027-01-09',
            '06:00',
            '18:01',
            { endTime: 'A drive can last up to 12 hours' },
        ],
        [
            '2026-03-08',
            '02:30',
            '04:00',
            {
                startTime:
                    'Clocks skipped 2:30 AM that day for daylight saving time',
            },
        ],
        [
            '2026-03-07',
            '23:00',
            '02:15',
            {
                endTime:
                    'Clocks skipped 2:15 AM that day for daylight saving time',
            },
        ],
        [
            '0027-01-09',
            '10:00',
            '11:00',
            { date: 'Choose the date of the drive' },
        ],
        ['2027-01-09', '', '11:00', { startTime: 'Choose a start time' }],
        ['2027-01-09', '10:00', '24:00', { endTime: 'Choose an end time' }],
    ])(
        'refuses %s from "%s" to "%s" with %j',
        (date, startTime, endTime, errors) => {
            const result = addDrive(date, startTime, endTime)

            expect([result.drive, result.errors]).toEqual([null, errors])
        },
    )

    it.each([
        ['across the repeated hour', '2026-11-01', '00:30', '02:30', 180],
        ['inside the repeated hour', '2026-11-01', '01:15', '01:45', 30],
        [
            'from the first 1 AM hour into the second',
            '2026-11-01',
            '01:45',
            '01:15',
            30,
        ],
        [
            'out of the repeated hour, by the shorter reading',
            '2026-11-01',
            '01:30',
            '02:30',
            60,
        ],
        ['across the skipped hour', '2026-03-08', '01:30', '03:30', 60],
        [
            'into the night after clocks went forward',
            '2026-03-08',
            '23:00',
            '02:30',
            210,
        ],
    ])(
        'counts real minutes %s',
        (_title, date, startTime, endTime, expectedMinutes) => {
            expect(addDrive(date, startTime, endTime).drive.minutes).toBe(
                expectedMinutes,
            )
        },
    )
})
