import {
    createTotals,
    reduceCountedTime,
    type CountedDrive,
} from './countedDrive'
import type { LocalDate } from './localDate'
import type { StateRule } from './stateRules'

/** The most time that a state counts in one day or week. */
export interface Cap {
    minutes: number
    period: 'day' | 'week'
    /** The field of `DriveTimes` that is equal for all drives of one period. */
    periodField: 'date' | 'weekStart'
}

/** No state has both a daily and a weekly cap; a test of the data guards that. */
export function findCap(rule: StateRule | null): Cap | null {
    if (rule?.dailyCapMinutes)
        return {
            minutes: rule.dailyCapMinutes,
            period: 'day',
            periodField: 'date',
        }
    if (rule?.weeklyCapMinutes)
        return {
            minutes: rule.weeklyCapMinutes,
            period: 'week',
            periodField: 'weekStart',
        }
    return null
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

    // What each period can still count. Its night minutes are reserved before any day minute.
    const allowances = new Map<
        LocalDate,
        { nightMinutes: number; dayMinutes: number }
    >()
    for (const countedDrive of drives) {
        const period = countedDrive[cap.periodField]
        const allowance = allowances.get(period) ?? {
            nightMinutes: cap.minutes,
            dayMinutes: cap.minutes,
        }
        allowance.dayMinutes = Math.max(
            0,
            allowance.dayMinutes - countedDrive.counted.nightMinutes,
        )
        allowances.set(period, allowance)
    }

    return drives.map((countedDrive) => {
        const allowance = allowances.get(countedDrive[cap.periodField])
        if (!allowance) return countedDrive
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
