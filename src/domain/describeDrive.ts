import { getDriveTimes } from './driveTimes'
import { formatTimeRange, formatWeekdayDate } from './formatDate'
import { formatDuration } from './formatDuration'
import type { Drive } from './records'
import type { LoggedAndCounted } from './totals'

/** "Thu, Jan 7, 2027, 7:00 – 7:30 PM", to identify a drive in a message. */
export function formatDateAndTimes(
    drive: Drive,
    phoneTimeZone: string,
): string {
    return `${formatWeekdayDate(getDriveTimes(drive).date)}, ${formatTimeRange(drive, phoneTimeZone)}`
}

/** "1 h counted", "15 min counted as night" or both; null when the drive counts as logged. */
export function describeCountedPart({
    logged,
    counted,
}: LoggedAndCounted): string | null {
    const total = formatDuration(counted.totalMinutes)
    const night = formatDuration(counted.nightMinutes)
    const isNightAsLogged = counted.nightMinutes === logged.nightMinutes
    if (counted.totalMinutes === logged.totalMinutes)
        return isNightAsLogged ? null : `${night} counted as night`
    if (counted.totalMinutes === 0) return 'Not counted'
    return isNightAsLogged
        ? `${total} counted`
        : `${total} counted, ${night} as night`
}
