import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import { setDay } from 'date-fns/setDay'

import { countDaysBetween, type LocalDate, type LocalTime } from './localDate'
import {
    getOffsetMs,
    getZoneName,
    toEpochMs,
    toLocalDateTime,
    type Instant,
} from './zonedTime'

/** The name of a reminder's `weekday`, where 1 is Sunday and 7 is Saturday. */
export function formatWeekday(weekday: number): string {
    return format(setDay(0, weekday - 1), 'EEEE')
}

/** `date` in a date-fns `pattern`, followed by its year unless `today` is in the same one. */
function formatWithYear(date: LocalDate, pattern: string, today?: LocalDate) {
    const isThisYear = today?.slice(0, 4) === date.slice(0, 4)
    return format(parseISO(date), isThisYear ? pattern : `${pattern}, yyyy`)
}

/** "April 18, 2027", or "April 18" when `today` is given and in the same year. */
export function formatLongDate(date: LocalDate, today?: LocalDate): string {
    return formatWithYear(date, 'MMMM d', today)
}

/** "Oct 18, 2026", or "Oct 18" when `today` is given and in the same year. */
export function formatShortDate(date: LocalDate, today?: LocalDate): string {
    return formatWithYear(date, 'MMM d', today)
}

/** "Oct 18" in any year, for chart axes and other tight labels. */
export function formatMonthDay(date: LocalDate): string {
    return format(parseISO(date), 'MMM d')
}

/** "Sun, Jan 10, 2027", or "Sun, Jan 10" when `today` is given and in the same year. */
export function formatWeekdayDate(date: LocalDate, today?: LocalDate): string {
    return formatWithYear(date, 'EEE, MMM d', today)
}

/** "October 2026" for `YYYY-MM`. */
export function formatMonthYear(yearMonth: string): string {
    return format(parseISO(yearMonth), 'MMMM yyyy')
}

function findRelativeDayName(
    date: LocalDate,
    today: LocalDate,
): string | undefined {
    return ['Today', 'Yesterday'][countDaysBetween(date, today)]
}

/** "Today", "Yesterday" or "Thu, Jan 7". */
export function formatRelativeDay(date: LocalDate, today: LocalDate): string {
    return findRelativeDayName(date, today) ?? formatWeekdayDate(date, today)
}

/** "Today", "Yesterday" or "Thursday, January 7". */
export function formatDayHeader(date: LocalDate, today: LocalDate): string {
    return (
        findRelativeDayName(date, today) ??
        formatWithYear(date, 'EEEE, MMMM d', today)
    )
}

/** "4:30 PM" for `16:30`. */
export function formatLocalTime(time: LocalTime): string {
    const hour = Number(time.slice(0, 2))
    return `${String(hour % 12 || 12)}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`
}

/** "CST" when the phone's clock differs from `timeZone` at `instant`, otherwise null. */
export function formatZoneLabel(
    instant: Instant,
    timeZone: string,
    phoneTimeZone: string,
): string | null {
    const epochMs = toEpochMs(instant)
    const isSameClock =
        getOffsetMs(epochMs, timeZone) === getOffsetMs(epochMs, phoneTimeZone)
    return isSameClock ? null : getZoneName(epochMs, timeZone)
}

/** "4:30 PM" in `timeZone`, or "4:30 PM CST" when `phoneTimeZone` is given and differs. */
export function formatTime(
    instant: Instant,
    timeZone: string,
    phoneTimeZone = timeZone,
): string {
    const time = formatLocalTime(toLocalDateTime(instant, timeZone).time)
    const zoneLabel = formatZoneLabel(instant, timeZone, phoneTimeZone)
    return zoneLabel === null ? time : `${time} ${zoneLabel}`
}

/**
 * "4:30 – 5:30 PM" or "11:30 AM – 12:10 PM" for a drive, with the zone label of `formatTime`.
 * A running drive gives "4:30 PM – now".
 */
export function formatTimeRange(
    {
        start,
        end,
        timeZone,
    }: { start: Instant; end: Instant | null; timeZone: string },
    phoneTimeZone = timeZone,
): string {
    if (end === null)
        return `${formatTime(start, timeZone, phoneTimeZone)} – now`
    const startText = formatTime(start, timeZone)
    const endText = formatTime(end, timeZone, phoneTimeZone)
    const dayPeriod = startText.slice(-3)
    return `${endText.includes(dayPeriod) ? startText.slice(0, -3) : startText} – ${endText}`
}

/** "Today, 4:30 PM" or "Thu, Jan 7, 4:30 PM", for moments such as the last sync or edit. */
export function formatTimestamp(
    instant: Instant,
    now: Instant,
    timeZone: string,
): string {
    const { date, time } = toLocalDateTime(instant, timeZone)
    const today = toLocalDateTime(now, timeZone).date
    return `${formatRelativeDay(date, today)}, ${formatLocalTime(time)}`
}
