import type { CountedDrive } from './countedDrive'
import { formatDuration } from './formatDuration'

/** "1 h counted", "15 min counted as night" or both; null when the drive counts as logged. */
export function describeCountedPart({
    logged,
    counted,
}: CountedDrive): string | null {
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
