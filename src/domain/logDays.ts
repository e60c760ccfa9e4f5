import { getOrCreate } from './cache'
import type { CountedDrive } from './countedDrive'
import { listCountingReasons } from './countingReasons'
import { formatDuration } from './formatDuration'
import type { Goal } from './goal'
import type { LocalDate } from './localDate'
import { sumTotals, type CountedLog, type LoggedAndCounted } from './totals'

/** One day of the Log, with its subtotals. */
export interface LogDay extends LoggedAndCounted {
    date: LocalDate
    /** Newest first. */
    drives: CountedDrive[]
}

const daysByLog = new WeakMap<CountedLog, LogDay[]>()

function createLogDays(log: CountedLog): LogDay[] {
    const drivesByDate = new Map<LocalDate, CountedDrive[]>()
    for (const countedDrive of [...log.drives].reverse()) {
        getOrCreate(drivesByDate, countedDrive.date, () => []).push(
            countedDrive,
        )
    }
    return [...drivesByDate].map(([date, drives]) => ({
        date,
        drives,
        ...sumTotals(drives),
    }))
}

/** The log's drives by start date, newest day first. Cached for each `log`. */
export function groupDrivesByDay(log: CountedLog): readonly LogDay[] {
    return getOrCreate(daysByLog, log, createLogDays)
}

/** "2 h counted. Texas counts 2 hours a day.", or null when the day's whole total counts. */
export function describeDayDifference(day: LogDay, goal: Goal): string | null {
    if (day.counted.totalMinutes === day.logged.totalMinutes) return null
    const reasons = listCountingReasons(day.drives, goal, ['cap', 'overlap'])
    return [
        `${formatDuration(day.counted.totalMinutes)} counted.`,
        ...reasons,
    ].join(' ')
}

/** The newest `driveCount` drives, newest first. */
export function listRecentDrives(
    log: CountedLog,
    driveCount: number,
): CountedDrive[] {
    return log.drives
        .slice(Math.max(0, log.drives.length - driveCount))
        .reverse()
}
