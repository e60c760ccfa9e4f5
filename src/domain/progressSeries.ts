import { findCap } from './cap'
import { estimateFinish } from './estimate'
import { MINUTES_PER_TENTH_HOUR } from './formatDuration'
import type { Totals } from './goal'
import { findHoldingPeriod } from './holdingPeriod'
import {
    addDays,
    countDaysBetween,
    getWeekStart,
    type LocalDate,
} from './localDate'
import { calculateProgress } from './progress'
import { listDrivesSince, sumTotals, type CountedLog } from './totals'

/** Counted minutes of one week, Monday to Sunday. */
export interface WeekTotals extends Totals {
    weekStart: LocalDate
}

export interface SeriesPoint {
    date: LocalDate
    minutes: number
}

export interface RunningTotal {
    /** Counted minutes from the start (earlier hours only), at each week's end, and today. */
    points: SeriesPoint[]
    /** Where the current pace leads from the last point; null with no goal, pace or hours left. */
    projection: SeriesPoint | null
    goalMinutes: number
}

export interface WeeklyTarget {
    /** Rounded up to a tenth of an hour, so that this pace is enough. */
    minutesPerWeek: number
    /** The end of the holding period. */
    date: LocalDate
    /** False when the state's cap, or the hours in a day, rule that pace out. */
    isAchievable: boolean
}

const MAX_POINT_COUNT = 104
const MAX_DRIVING_MINUTES_PER_WEEK = 7 * 12 * 60

/** The last `weekCount` weeks, oldest first and ending with this week. Empty weeks are included. */
export function listRecentWeeks(
    log: CountedLog,
    today: LocalDate,
    weekCount = 8,
): WeekTotals[] {
    const firstWeekStart = addDays(getWeekStart(today), -7 * (weekCount - 1))
    const recentDrives = listDrivesSince(log, firstWeekStart)
    return Array.from({ length: weekCount }, (_, index) => {
        const weekStart = addDays(firstWeekStart, 7 * index)
        const weekEnd = addDays(weekStart, 6)
        const drives = recentDrives.filter(
            ({ date }) => weekStart <= date && date <= weekEnd,
        )
        return { weekStart, ...sumTotals(drives).counted }
    })
}

function listPoints(log: CountedLog, today: LocalDate): SeriesPoint[] {
    const startDate = [
        log.teen.permitDate,
        log.drives[0]?.date,
    ].reduce<LocalDate>(
        (earliest, date) => (date && date < earliest ? date : earliest),
        today,
    )
    const dayCount = countDaysBetween(startDate, today)
    const stepDays = 7 * Math.ceil((dayCount + 1) / 7 / MAX_POINT_COUNT)

    const points = [
        { date: startDate, minutes: log.prior.counted.totalMinutes },
    ]
    let minutes = log.prior.counted.totalMinutes
    let driveIndex = 0
    for (
        let dayOffset = stepDays;
        dayOffset < dayCount;
        dayOffset += stepDays
    ) {
        const date = addDays(startDate, dayOffset)
        let drive = log.drives[driveIndex]
        while (drive && drive.date <= date) {
            minutes += drive.counted.totalMinutes
            driveIndex += 1
            drive = log.drives[driveIndex]
        }
        points.push({ date, minutes })
    }
    return [...points, { date: today, minutes: log.counted.totalMinutes }]
}

/**
 * The chart of counted time against the goal. It starts at the permit date or the first drive.
 * The first and last point have the same date when that is today.
 */
export function buildRunningTotal(
    log: CountedLog,
    today: LocalDate,
): RunningTotal {
    const { total, minutesToGo } = calculateProgress(log)
    const { hoursDate } = estimateFinish(log, today)
    return {
        points: listPoints(log, today),
        projection:
            hoursDate === null
                ? null
                : { date: hoursDate, minutes: total.minutes + minutesToGo },
        goalMinutes: total.goalMinutes,
    }
}

/**
 * The weekly driving that finishes the hours as the holding period ends. Null when no hours are
 * left or no holding period is open. With under a week left it is all of the remaining time.
 */
export function calculateWeeklyTarget(
    log: CountedLog,
    today: LocalDate,
): WeeklyTarget | null {
    const { minutesToGo } = calculateProgress(log)
    const date = findHoldingPeriod(log, today)?.endDate ?? today
    const dayCount = countDaysBetween(today, date)
    if (minutesToGo === 0 || dayCount <= 0) return null

    const cap = findCap(log.goal.rule)
    const capPerWeek =
        cap && (cap.period === 'day' ? 7 * cap.minutes : cap.minutes)
    const exactMinutesPerWeek = (minutesToGo * 7) / dayCount
    return {
        minutesPerWeek:
            Math.ceil(
                Math.min(exactMinutesPerWeek, minutesToGo) /
                    MINUTES_PER_TENTH_HOUR,
            ) * MINUTES_PER_TENTH_HOUR,
        date,
        isAchievable:
            exactMinutesPerWeek <= (capPerWeek ?? MAX_DRIVING_MINUTES_PER_WEEK),
    }
}
