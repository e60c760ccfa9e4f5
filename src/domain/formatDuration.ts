/** "1 day" or "180 days". */
export function formatCount(count: number, singularNoun: string): string {
    return `${String(count)} ${singularNoun}${count === 1 ? '' : 's'}`
}

/** "41 h 12 min" or "2 h 0 min": always both units, for Form totals and the PDF. */
export function formatHoursAndMinutes(minutes: number): string {
    return `${String(Math.floor(minutes / 60))} h ${String(minutes % 60)} min`
}

/** "45 min", "1 h" or "1 h 20 min". */
export function formatDuration(minutes: number): string {
    if (minutes < 60) return `${String(minutes)} min`
    if (minutes % 60 === 0) return `${String(minutes / 60)} h`
    return formatHoursAndMinutes(minutes)
}

/** "45 minutes" or "1 hour 20 minutes", for sentences and screen readers. */
export function formatDurationInWords(minutes: number): string {
    const hoursText = formatCount(Math.floor(minutes / 60), 'hour')
    const minutesText = formatCount(minutes % 60, 'minute')
    if (minutes < 60) return minutesText
    return minutes % 60 === 0 ? hoursText : `${hoursText} ${minutesText}`
}

/** "42:18" or "4:10:00". A negative `elapsedMs`, from another phone's clock, gives "0:00". */
export function formatElapsed(elapsedMs: number): string {
    const totalSeconds = Math.max(0, Math.floor(elapsedMs / 1000))
    const hours = Math.floor(totalSeconds / 3600)
    const minutes = String(Math.floor(totalSeconds / 60) % 60)
    const seconds = String(totalSeconds % 60).padStart(2, '0')
    return hours === 0
        ? `${minutes}:${seconds}`
        : `${String(hours)}:${minutes.padStart(2, '0')}:${seconds}`
}

export const MINUTES_PER_TENTH_HOUR = 6

function formatTenths(tenths: number): string {
    return (tenths / 10).toFixed(1)
}

/** "41.2": hours to one decimal. Below `goalMinutes`, the result stays below the goal. */
export function formatHours(minutes: number, goalMinutes = 0): string {
    const tenths = Math.round(minutes / MINUTES_PER_TENTH_HOUR)
    if (minutes >= goalMinutes) return formatTenths(tenths)
    return formatTenths(
        Math.min(tenths, Math.ceil(goalMinutes / MINUTES_PER_TENTH_HOUR) - 1),
    )
}

/** "3.5": hours to one decimal, and "0.0" only when `minutesLeft` is 0. */
export function formatHoursLeft(minutesLeft: number): string {
    if (minutesLeft <= 0) return formatTenths(0)
    // A tie rounds down, because formatHours rounds it up and the two must add up to the goal.
    const tenths = Math.ceil(minutesLeft / MINUTES_PER_TENTH_HOUR - 0.5)
    return formatTenths(Math.max(1, tenths))
}

/** "65" or "12.5": a goal's hours without trailing zeros. */
export function formatGoalHours(goalMinutes: number): string {
    return String(Number((goalMinutes / 60).toFixed(2)))
}
