import { getOrCreate } from './cache'
import type { LocalDate } from './localDate'
import type { Interval } from './nightMinutes'
import type { Drive } from './records'
import { toLocalDate } from './zonedTime'

/** `endMs` equals `startMs` while the drive runs. */
export interface DriveTimes extends Interval {
    /** The day the drive belongs to: its start date in its own zone. */
    date: LocalDate
}

// Drive records are immutable, so their identity is a safe key.
const timesByDrive = new WeakMap<Drive, DriveTimes>()

function parseDriveTimes(drive: Drive): DriveTimes {
    const startMs = Date.parse(drive.start)
    return {
        startMs,
        endMs: drive.end === null ? startMs : Date.parse(drive.end),
        date: toLocalDate(startMs, drive.timeZone),
    }
}

/** A drive's timestamps and local date, parsed once for each version of the record. */
export function getDriveTimes(drive: Drive): DriveTimes {
    return getOrCreate(timesByDrive, drive, parseDriveTimes)
}

/** Whether the drive's end falls on a later local date than its start. */
export function endsOnNextDay(drive: Drive): boolean {
    const { date, endMs } = getDriveTimes(drive)
    return toLocalDate(endMs, drive.timeZone) > date
}
