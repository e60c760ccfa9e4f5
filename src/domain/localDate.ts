import { addDays as addDaysToDate } from 'date-fns/addDays'
import { addMonths as addMonthsToDate } from 'date-fns/addMonths'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { formatISO } from 'date-fns/formatISO'
import { isValid } from 'date-fns/isValid'
import { parseISO } from 'date-fns/parseISO'
import { startOfISOWeek } from 'date-fns/startOfISOWeek'

/* eslint-disable sonarjs/redundant-type-aliases -- the aliases state each string's format in signatures */

/** A calendar date with no zone, as `YYYY-MM-DD`. Two dates compare as strings. */
export type LocalDate = string

/** A wall-clock time with no zone, as 24-hour `HH:mm`. */
export type LocalTime = string

/* eslint-enable sonarjs/redundant-type-aliases */

export const MS_PER_MINUTE = 60_000
export const MS_PER_HOUR = 60 * MS_PER_MINUTE
export const MS_PER_DAY = 24 * MS_PER_HOUR

// parseISO reads a date in the phone's zone and formatISO writes it there, so the zone cancels out.
function formatLocalDate(date: Date): LocalDate {
    return formatISO(date, { representation: 'date' })
}

/** Whether `text` is a `YYYY-MM-DD` date that exists in the calendar. */
export function isLocalDate(text: string): boolean {
    return /^\d{4}-\d\d-\d\d$/.test(text) && isValid(parseISO(text))
}

/** Whether `text` is a 24-hour `HH:mm` time. */
export function isLocalTime(text: string): boolean {
    return /^([01]\d|2[0-3]):[0-5]\d$/.test(text)
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
    return formatLocalDate(addDaysToDate(parseISO(date), dayCount))
}

/** Adds calendar months. A day that the target month lacks becomes its last day. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
    return formatLocalDate(addMonthsToDate(parseISO(date), monthCount))
}

/** Days from `from` to `to`; negative when `to` is earlier. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
    return differenceInCalendarDays(parseISO(to), parseISO(from))
}

/** The Monday of the week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
    return formatLocalDate(startOfISOWeek(parseISO(date)))
}
