import { findHoldingPeriod } from './holdingPeriod'
import { addDays, type LocalDate } from './localDate'
import {
    calculateProgress,
    type Category,
    type CategoryProgress,
} from './progress'
import { listDrivesSince, sumTotals, type CountedLog } from './totals'

export interface Estimate {
    /**
     * When the hours are done and the holding period is over. Null with no goal, with no pace,
     * and when both are already behind the teen.
     */
    finishDate: LocalDate | null
    /** When the hours alone are done at the current pace; null when they are met or have no pace. */
    hoursDate: LocalDate | null
    /** Whether a category has no pace, so that `finishDate` is shown with "at the earliest". */
    isEarliest: boolean
    /** "That is when the 6-month holding period ends." Null unless that sets `finishDate`. */
    holdingNote: string | null
    /** What to log to get an estimate, such as "Log a night drive to see an estimate". */
    message: string | null
}

const PACE_DAY_COUNT = 28

const NO_ESTIMATE: Estimate = {
    finishDate: null,
    hoursDate: null,
    isEarliest: false,
    holdingNote: null,
    message: null,
}

const NO_PACE_MESSAGES: Record<Category, string> = {
    total: 'Log a drive to see an estimate',
    day: 'Log a day drive to see an estimate',
    night: 'Log a night drive to see an estimate',
    weather: 'Log a bad-weather drive to see an estimate',
}

/** The finish date at the pace of the counted minutes in the 28 days up to `today`. */
export function estimateFinish(log: CountedLog, today: LocalDate): Estimate {
    const { hasGoal, total, night, weather, day } = calculateProgress(log)
    if (!hasGoal) return NO_ESTIMATE

    const firstPaceDate = addDays(today, 1 - PACE_DAY_COUNT)
    const recent = sumTotals(listDrivesSince(log, firstPaceDate)).counted
    const getRecentMinutes = ({ category }: CategoryProgress) =>
        recent[`${category}Minutes`]
    const unmet = [total, night, weather, day].filter(
        ({ minutesLeft }) => minutesLeft > 0,
    )
    if (unmet.length > 0 && recent.totalMinutes === 0) {
        return { ...NO_ESTIMATE, message: NO_PACE_MESSAGES.total }
    }

    const dayCounts = unmet
        .filter((progress) => getRecentMinutes(progress) > 0)
        .map((progress) =>
            Math.ceil(
                (progress.minutesLeft * PACE_DAY_COUNT) /
                    getRecentMinutes(progress),
            ),
        )
    const hoursDate =
        dayCounts.length > 0 ? addDays(today, Math.max(...dayCounts)) : null
    const withoutPace = unmet.find(
        (progress) => getRecentMinutes(progress) === 0,
    )

    const holdingPeriod = findHoldingPeriod(log, today)
    const holdingEndDate = holdingPeriod?.endDate ?? today
    const isSetByHoldingPeriod =
        holdingPeriod !== null && holdingEndDate > (hoursDate ?? today)
    const finishDate = isSetByHoldingPeriod ? holdingEndDate : hoursDate
    return {
        finishDate,
        hoursDate,
        isEarliest: finishDate !== null && withoutPace !== undefined,
        holdingNote: isSetByHoldingPeriod
            ? `That is when the ${holdingPeriod.name} ends.`
            : null,
        message: withoutPace ? NO_PACE_MESSAGES[withoutPace.category] : null,
    }
}
