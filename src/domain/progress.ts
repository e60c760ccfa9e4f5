import { formatGoalHours, formatHours, formatHoursLeft } from './formatDuration'
import type { CountedLog } from './totals'

export type Category = 'total' | 'day' | 'night' | 'weather'

/** All minutes are counted time. */
export interface CategoryProgress {
    category: Category
    /** "Total", "Day", "Night", "Night or bad weather" or "Bad weather". */
    label: string
    minutes: number
    goalMinutes: number
    minutesLeft: number
    /** When false, show the hours and "Not required". */
    isRequired: boolean
    /** False for a category that is not required. */
    isMet: boolean
    /** 0 to 1, for a ring; 0 when not required. */
    fraction: number
    /** "6.5". An unmet goal never shows as reached. */
    hoursText: string
    /** "10". */
    goalHoursText: string
    /** "3.5". An unmet goal never shows "0.0". */
    hoursLeftText: string
}

export interface Progress extends Record<Category, CategoryProgress> {
    /** Home's small cards in order: day (only where required), night and bad weather. */
    subcategories: CategoryProgress[]
    /** False when no hours are required: show the logged hours and offer a custom goal. */
    hasGoal: boolean
    /** Whether every required category is met. The holding period may still be open. */
    isGoalMet: boolean
    /** The least driving that would meet every category. */
    minutesToGo: number
    /** "23.8". */
    hoursToGoText: string
}

function calculateCategoryProgress(
    log: CountedLog,
    category: Category,
    label: string,
): CategoryProgress {
    const minutes = log.counted[`${category}Minutes`]
    const goalMinutes = log.goal.required[`${category}Minutes`]
    const minutesLeft = Math.max(0, goalMinutes - minutes)
    const isRequired = goalMinutes > 0
    return {
        category,
        label,
        minutes,
        goalMinutes,
        minutesLeft,
        isRequired,
        isMet: isRequired && minutesLeft === 0,
        fraction: isRequired ? Math.min(1, minutes / goalMinutes) : 0,
        hoursText: formatHours(minutes, goalMinutes),
        goalHoursText: formatGoalHours(goalMinutes),
        hoursLeftText: formatHoursLeft(minutesLeft),
    }
}

/** Progress toward the goal in each category, from `getCountedLog`. */
export function calculateProgress(log: CountedLog): Progress {
    const total = calculateCategoryProgress(log, 'total', 'Total')
    const day = calculateCategoryProgress(log, 'day', 'Day')
    const night = calculateCategoryProgress(log, 'night', log.goal.nightLabel)
    const weather = calculateCategoryProgress(log, 'weather', 'Bad weather')
    const hasGoal = total.isRequired || night.isRequired || weather.isRequired
    const minutesToGo = Math.max(
        total.minutesLeft,
        day.minutesLeft + night.minutesLeft,
        weather.minutesLeft,
    )
    return {
        total,
        day,
        night,
        weather,
        subcategories: day.isRequired
            ? [day, night, weather]
            : [night, weather],
        hasGoal,
        isGoalMet: hasGoal && minutesToGo === 0,
        minutesToGo,
        hoursToGoText: formatHoursLeft(minutesToGo),
    }
}
