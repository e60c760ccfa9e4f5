import { setDriveTimes, type Conditions } from './drive'
import {
    resolveDriveFormTimes,
    type DriveFormTimes,
    type DriveTimeErrors,
} from './driveFormTimes'
import { endsOnNextDay, getDriveTimes } from './driveTimes'
import { MS_PER_HOUR } from './localDate'
import { findOverlappingDrive, OVERLAP_MESSAGE } from './overlap'
import type { Drive } from './records'
import { parseNote } from './textInput'
import { toLocalDate, toLocalDateTime } from './zonedTime'

/** Date and times are wall-clock values in the drive's `timeZone`. */
export interface DriveFormValues extends DriveFormTimes, Conditions {
    teenId: string
    /** An empty string until an adult is chosen. */
    supervisorId: string
    note: string
}

/** A sentence for each field at fault. `overlap` concerns the date and both times. */
export interface DriveFormErrors extends DriveTimeErrors {
    overlap?: string
    supervisorId?: string
    note?: string
}

export interface DriveFormResult {
    /** The drive to save, or null while there is any error. */
    drive: Drive | null
    /** The drive for showing minutes while typing, or null while its times are unusable. */
    preview: Drive | null
    errors: DriveFormErrors
    /** The drive that `errors.overlap` refers to. */
    overlappingDrive: Drive | null
    /** Whether the end is on the day after the start, shown as "next day". */
    isNextDay: boolean
}

/** The form's values for a drive. A running drive is offered an end one hour after its start. */
export function toDriveFormValues(drive: Drive): DriveFormValues {
    const { teenId, supervisorId, rain, snow, fog, note, timeZone } = drive
    const start = toLocalDateTime(drive.start, timeZone)
    const end = toLocalDateTime(
        drive.end ?? Date.parse(drive.start) + MS_PER_HOUR,
        timeZone,
    )
    return {
        teenId,
        date: start.date,
        startTime: start.time,
        endTime: end.time,
        supervisorId,
        rain,
        snow,
        fog,
        note,
    }
}

/** The entries of `values` that differ from `initialValues`. */
export function getDriveFormChanges(
    values: DriveFormValues,
    initialValues: DriveFormValues,
): Partial<DriveFormValues> {
    const fieldNames = Object.keys(values) as (keyof DriveFormValues)[]
    const changedNames = fieldNames.filter(
        (name) => values[name] !== initialValues[name],
    )
    return Object.fromEntries(changedNames.map((name) => [name, values[name]]))
}

function findFutureErrors(drive: Drive, now: Date): DriveTimeErrors {
    const { date, endMs } = getDriveTimes(drive)
    if (endMs <= now.getTime()) return {}
    return date > toLocalDate(now, drive.timeZone)
        ? { date: 'A drive can’t be in the future' }
        : { endTime: 'A drive can’t end in the future' }
}

/** Unchanged times are kept as stored, so editing another field never moves or recounts a drive. */
function applyTimes(
    drive: Drive,
    values: DriveFormValues,
    now: Date,
): { timedDrive: Drive | null; errors: DriveTimeErrors } {
    const { date, startTime, endTime } = toDriveFormValues(drive)
    const hasSameTimes =
        values.date === date &&
        values.startTime === startTime &&
        values.endTime === endTime
    if (hasSameTimes && drive.status === 'done')
        return { timedDrive: drive, errors: {} }

    const { interval, errors } = resolveDriveFormTimes(values, drive)
    if (interval === null) return { timedDrive: null, errors }
    const timedDrive = setDriveTimes(drive, interval)
    return { timedDrive, errors: findFutureErrors(timedDrive, now) }
}

/**
 * Validates the drive form and builds the drive to save. Only the fields in which `values`
 * differs from `initialValues` are applied, so another phone's edit of other fields survives.
 * The drive keeps its position and zone, and a running drive comes back ended.
 */
export function evaluateDriveForm(options: {
    /** The newest stored version, or the result of `createManualDrive` for Add drive. */
    drive: Drive
    /** `toDriveFormValues` of the drive as it was when the form opened. */
    initialValues: DriveFormValues
    values: DriveFormValues
    /** Must include the drives of the teen in `values.teenId`. */
    drives: readonly Drive[]
    now: Date
}): DriveFormResult {
    const { drive, drives, now } = options
    const values = {
        ...toDriveFormValues(drive),
        ...getDriveFormChanges(options.values, options.initialValues),
    }
    const { teenId, supervisorId, rain, snow, fog } = values
    const { timedDrive, errors: timeErrors } = applyTimes(drive, values, now)
    const note = parseNote(values.note)

    const preview = timedDrive && {
        ...timedDrive,
        teenId,
        supervisorId,
        rain,
        snow,
        fog,
        note: note.isValid ? note.value : drive.note,
    }
    const overlappingDrive =
        (preview && findOverlappingDrive(preview, drives, now)) ?? null

    const errors: DriveFormErrors = { ...timeErrors }
    if (overlappingDrive) errors.overlap = OVERLAP_MESSAGE
    if (supervisorId === '')
        errors.supervisorId = 'Choose the adult who supervised'
    if (!note.isValid) errors.note = note.error

    return {
        drive: Object.keys(errors).length === 0 ? preview : null,
        preview,
        errors,
        overlappingDrive,
        isNextDay: preview !== null && endsOnNextDay(preview),
    }
}
