import { formatLocalTime } from './formatDate'
import { MAX_DRIVE_MINUTES, MIN_DATE } from './limits'
import {
    addDays,
    isLocalDate,
    isLocalTime,
    MS_PER_MINUTE,
    type LocalDate,
    type LocalTime,
} from './localDate'
import type { Interval } from './nightMinutes'
import type { Drive } from './records'
import { findInstants, type LocalDateTime } from './zonedTime'

export interface DriveFormTimes {
    date: LocalDate
    startTime: LocalTime
    endTime: LocalTime
}

export type DriveTimeErrors = Partial<Record<keyof DriveFormTimes, string>>

const END_BEFORE_START_MESSAGE = 'The end time must be after the start time'

function describeSkippedTime(time: LocalTime): string {
    return `Clocks skipped ${formatLocalTime(time)} that day for daylight saving time`
}

/** In a repeated hour, the occurrence that the drive already has stays its only candidate. */
function findCandidates(
    local: LocalDateTime,
    timeZone: string,
    storedTime: string | null,
): number[] {
    const candidates = findInstants(local, timeZone)
    const storedMs = storedTime === null ? NaN : Date.parse(storedTime)
    return candidates.includes(storedMs) ? [storedMs] : candidates
}

function findFormatErrors({
    date,
    startTime,
    endTime,
}: DriveFormTimes): DriveTimeErrors | null {
    if (!isLocalDate(date) || date < MIN_DATE)
        return { date: 'Choose the date of the drive' }
    if (!isLocalTime(startTime)) return { startTime: 'Choose a start time' }
    if (!isLocalTime(endTime)) return { endTime: 'Choose an end time' }
    return null
}

/**
 * Turns the form's wall-clock times into instants in the drive's zone. An end before the start
 * is on the next day. Where a repeated hour allows several readings, the shortest is taken.
 */
export function resolveDriveFormTimes(
    times: DriveFormTimes,
    { timeZone, start, end }: Drive,
): { interval: Interval | null; errors: DriveTimeErrors } {
    const formatErrors = findFormatErrors(times)
    if (formatErrors) return { interval: null, errors: formatErrors }

    const { date, startTime, endTime } = times
    const startsMs = findCandidates({ date, time: startTime }, timeZone, start)
    if (startsMs.length === 0) {
        return {
            interval: null,
            errors: { startTime: describeSkippedTime(startTime) },
        }
    }

    const isEndEarlier = endTime < startTime
    const endDates = isEndEarlier ? [date, addDays(date, 1)] : [date]
    const endsMsByDate = endDates.map((endDate) =>
        findCandidates({ date: endDate, time: endTime }, timeZone, end),
    )
    if (endsMsByDate[endsMsByDate.length - 1]?.length === 0) {
        return {
            interval: null,
            errors: { endTime: describeSkippedTime(endTime) },
        }
    }

    const [shortest] = startsMs
        .flatMap((startMs) =>
            endsMsByDate.flat().map((endMs) => ({ startMs, endMs })),
        )
        .filter(({ startMs, endMs }) => endMs > startMs)
        .sort(
            (a, b) =>
                a.endMs - a.startMs - (b.endMs - b.startMs) ||
                a.startMs - b.startMs,
        )
    if (!shortest)
        return { interval: null, errors: { endTime: END_BEFORE_START_MESSAGE } }
    if (shortest.endMs - shortest.startMs > MAX_DRIVE_MINUTES * MS_PER_MINUTE) {
        const message = isEndEarlier
            ? END_BEFORE_START_MESSAGE
            : 'A drive can last up to 12 hours'
        return { interval: null, errors: { endTime: message } }
    }
    return { interval: shortest, errors: {} }
}
