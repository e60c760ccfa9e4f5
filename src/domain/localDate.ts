/* eslint-disable sonarjs/redundant-type-aliases -- the aliases state each string's format in signatures */

/** A calendar date with no zone, as `YYYY-MM-DD`. Two dates compare as strings. */
export type LocalDate = string

/** A wall-clock time with no zone, as 24-hour `HH:mm`. */
export type LocalTime = string

/* eslint-enable sonarjs/redundant-type-aliases */

export const MS_PER_MINUTE = 60_000
export const MS_PER_HOUR = 60 * MS_PER_MINUTE
export const MS_PER_DAY = 24 * MS_PER_HOUR

// Calendar arithmetic runs on UTC dates because date-fns works in the process time zone.
function toUtcDate(date: LocalDate): Date {
    return new Date(`${date}T00:00:00Z`)
}

function fromUtcMs(utcMs: number): LocalDate {
    return new Date(utcMs).toISOString().slice(0, 10)
}

/** Whether `text` is a `YYYY-MM-DD` date that exists in the calendar. */
export function isLocalDate(text: string): boolean {
    const utcMs = toUtcDate(text).getTime()
    return !Number.isNaN(utcMs) && fromUtcMs(utcMs) === text
}

/** Whether `text` is a 24-hour `HH:mm` time. */
export function isLocalTime(text: string): boolean {
    return /^([01]\d|2[0-3]):[0-5]\d$/.test(text)
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
    return fromUtcMs(toUtcDate(date).getTime() + dayCount * MS_PER_DAY)
}

/** Adds calendar months. A day that the target month lacks becomes its last day. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
    const { year, monthIndex, day } = getDateParts(date)
    const sameDayMs = Date.UTC(year, monthIndex + monthCount, day)
    const lastDayMs = Date.UTC(year, monthIndex + monthCount + 1, 0)
    return fromUtcMs(Math.min(sameDayMs, lastDayMs))
}

/** Days from `from` to `to`; negative when `to` is earlier. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
    return (toUtcDate(to).getTime() - toUtcDate(from).getTime()) / MS_PER_DAY
}

/** The Monday of the week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
    return addDays(date, -((toUtcDate(date).getUTCDay() + 6) % 7))
}

/** `monthIndex` 0 is January and `weekdayIndex` 0 is Sunday. */
export function getDateParts(date: LocalDate) {
    const utcDate = toUtcDate(date)
    return {
        year: utcDate.getUTCFullYear(),
        monthIndex: utcDate.getUTCMonth(),
        day: utcDate.getUTCDate(),
        weekdayIndex: utcDate.getUTCDay(),
    }
}
