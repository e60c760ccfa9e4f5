import { getOrCreate } from './cache'
import {
    createTotals,
    reduceCountedTime,
    type CountedDrive,
} from './countedDrive'
import { getWeekStart, type LocalDate } from './localDate'
import type { StateRule } from './stateRules'

/** The most time that a state counts in one day or week. */
export interface Cap {
    minutes: number
    period: 'day' | 'week'
}

// Every recount of a log asks for the week of each drive.
const weekStartsByDate = new Map<LocalDate, LocalDate>()

/** No state has both a daily and a weekly cap; a test of the data guards that. */
export function findCap(rule: StateRule | null): Cap | null {
    if (rule?.dailyCapMinutes)
        return { minutes: rule.dailyCapMinutes, period: 'day' }
    if (rule?.weeklyCapMinutes)
        return { minutes: rule.weeklyCapMinutes, period: 'week' }
    return null
}

/** The first date of the day or week of `cap` that contains `date`. */
export function getPeriodStart(cap: Cap, date: LocalDate): LocalDate {
    return cap.period === 'day'
        ? date
        : getOrCreate(weekStartsByDate, date, getWeekStart)
}

/**
 * Limits each period to the cap. Night minutes fill it first, then day minutes, each in the
 * order of `drives`. Bad-weather minutes are not capped.
 */
export function applyCap(
    drives: CountedDrive[],
    cap: Cap | null,
): CountedDrive[] {
    if (cap === null) return drives

    // What each period can still count.
    const allowances = new Map<
        LocalDate,
        { nightMinutes: number; dayMinutes: number }
    >()
    const createAllowance = () => ({
        nightMinutes: cap.minutes,
        dayMinutes: cap.minutes,
    })
    const getAllowance = ({ date }: CountedDrive) =>
        getOrCreate(allowances, getPeriodStart(cap, date), createAllowance)

    // A period's night minutes are reserved before any of its day minutes count.
    for (const countedDrive of drives) {
        const allowance = getAllowance(countedDrive)
        allowance.dayMinutes = Math.max(
            0,
            allowance.dayMinutes - countedDrive.counted.nightMinutes,
        )
    }

    return drives.map((countedDrive) => {
        const allowance = getAllowance(countedDrive)
        const { counted } = countedDrive
        const nightMinutes = Math.min(
            counted.nightMinutes,
            allowance.nightMinutes,
        )
        const dayMinutes = Math.min(counted.dayMinutes, allowance.dayMinutes)
        allowance.nightMinutes -= nightMinutes
        allowance.dayMinutes -= dayMinutes
        const cappedTotals = createTotals(
            nightMinutes + dayMinutes,
            nightMinutes,
            counted.weatherMinutes,
        )
        return reduceCountedTime(countedDrive, cappedTotals, 'cap')
    })
}
