import { buildDrive, buildTeen } from '../../test/builders'
import { createManualDrive } from './drive'
import { evaluateDriveForm, toDriveFormValues } from './driveForm'

const NOW = new Date('2027-01-10T15:00:20-05:00')

function createDraft({ teen = buildTeen(), drives = [], now = NOW } = {}) {
    return createManualDrive({
        id: 'draft',
        teen,
        drives,
        supervisorId: 'dana',
        createdBy: 'dana',
        now,
    })
}

function editDrive(drive, changes, { drives = [], newestDrive = drive } = {}) {
    const initialValues = toDriveFormValues(drive)
    return evaluateDriveForm({
        drive: newestDrive,
        initialValues,
        values: { ...initialValues, ...changes },
        drives,
        now: NOW,
    })
}

function addDrive(date, startTime, endTime, options = {}) {
    return editDrive(
        createDraft(options),
        { date, startTime, endTime },
        options,
    )
}

describe('adding a drive', () => {
    it('opens on the teen’s date in the evening, when UTC has moved on', () => {
        const draft = createDraft({ now: new Date('2027-01-09T20:00-05:00') })

        expect(toDriveFormValues(draft)).toMatchObject({
            date: '2027-01-09',
            startTime: '19:30',
            endTime: '20:00',
        })
    })

    it('saves the minutes between the two times', () => {
        expect(addDrive('2027-01-09', '16:03', '16:20').drive).toMatchObject({
            minutes: 17,
            manual: true,
            start: '2027-01-09T21:03:00.000Z',
        })
    })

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

    it('takes sunset from where the teen usually drives', () => {
        const teen = buildTeen({ stateCode: 'TX', timeZone: 'America/Denver' })
        const drives = [
            buildDrive({ lat: 31.8, lon: -106.5, positionSource: 'device' }),
        ]

        expect(
            addDrive('2026-12-15', '16:30', '17:00', { teen, drives }).drive
                .nightMinutes,
        ).toBe(0)
    })

    it('starts night at 6 PM for a custom goal with no position', () => {
        const teen = buildTeen({ goalType: 'custom' })

        expect(
            addDrive('2026-06-21', '17:30', '18:30', { teen }).drive,
        ).toMatchObject({ nightMinutes: 30, positionSource: 'none' })
    })

    it('asks for a supervisor', () => {
        expect(editDrive(createDraft(), { supervisorId: '' }).errors).toEqual({
            supervisorId: 'Choose the adult who supervised',
        })
    })

    it('refuses a note over 200 characters', () => {
        expect(
            editDrive(createDraft(), { note: 'a'.repeat(201) }).errors,
        ).toEqual({ note: 'Use 200 characters or fewer' })
    })
})

describe('overlaps', () => {
    it('blocks a drive that shares a minute with another', () => {
        const result = addDrive('2027-01-05', '10:29', '11:00', {
            drives: [buildDrive()],
        })

        expect([result.drive, result.errors]).toEqual([
            null,
            { overlap: 'Overlaps another drive' },
        ])
    })

    it('allows drives that only touch', () => {
        expect(
            addDrive('2027-01-05', '10:30', '11:00', { drives: [buildDrive()] })
                .errors,
        ).toEqual({})
    })

    it('ignores deleted drives and other teens’ drives', () => {
        const drives = [
            buildDrive({ deleted: true }),
            buildDrive({ teenId: 'riley' }),
        ]

        expect(
            addDrive('2027-01-05', '10:00', '11:00', { drives }).errors,
        ).toEqual({})
    })

    it('blocks the default times while a drive is running', () => {
        const drives = [
            buildDrive({ status: 'running', start: '2027-01-10T14:00-05:00' }),
        ]

        expect(editDrive(createDraft(), {}, { drives }).errors.overlap).toBe(
            'Overlaps another drive',
        )
    })

    it('checks the other teen’s log when a drive moves', () => {
        const drives = [buildDrive({ teenId: 'riley' })]

        expect(
            editDrive(buildDrive(), { teenId: 'riley' }, { drives }).errors
                .overlap,
        ).toBe('Overlaps another drive')
    })
})

describe('editing a drive', () => {
    it('changes nothing but the note', () => {
        const drive = buildDrive()

        expect(
            editDrive(drive, { note: ' Route 22 ' }, { drives: [drive] }).drive,
        ).toEqual({ ...drive, note: 'Route 22' })
    })

    it('does not move a drive in the second occurrence of a repeated hour', () => {
        const drive = buildDrive({ start: '2026-11-01T01:15-05:00' })

        expect(editDrive(drive, { note: 'Late' }).drive.start).toBe(
            '2026-11-01T06:15:00.000Z',
        )
    })

    it('keeps the start’s occurrence of a repeated hour when the end changes', () => {
        const drive = buildDrive({ start: '2026-11-01T01:15-04:00' })

        expect(editDrive(drive, { endTime: '02:00' }).drive.minutes).toBe(105)
    })

    it('keeps what another phone changed while the form was open', () => {
        const drive = buildDrive()

        const result = editDrive(
            drive,
            { note: 'Wet roads' },
            { newestDrive: { ...drive, rain: true } },
        )

        expect(result.drive).toMatchObject({ rain: true, note: 'Wet roads' })
    })

    it('recalculates at the stored position when the teen and the times change', () => {
        const drive = buildDrive({
            lat: 40.4,
            lon: -80,
            positionSource: 'device',
        })

        const result = editDrive(drive, {
            teenId: 'riley',
            startTime: '20:00',
            endTime: '20:45',
        })

        expect(result.drive).toMatchObject({
            teenId: 'riley',
            lon: -80,
            positionSource: 'device',
            minutes: 45,
            nightMinutes: 45,
        })
    })

    it('ends a forgotten timer at the chosen time', () => {
        const drive = buildDrive({
            status: 'running',
            start: '2027-01-09T09:00:40-05:00',
        })

        expect(
            editDrive(drive, { endTime: '09:50' }, { drives: [drive] }).drive,
        ).toMatchObject({ status: 'done', minutes: 50 })
    })
})
