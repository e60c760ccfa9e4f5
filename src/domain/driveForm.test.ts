import { buildDrive, buildTeen } from '../../test/builders'
import { addDrive, createDraft, editDrive } from '../../test/driveFormSteps'
import { toDriveFormValues } from './driveForm'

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
