import { findCap, getPeriodStart } from './cap'
import { getCountedNightDefinition } from './countedDrive'
import { describeAdjustment } from './countingReasons'
import { getTimedInterval } from './drive'
import { getDriveTimes } from './driveTimes'
import { formatTime } from './formatDate'
import { MS_PER_HOUR, MS_PER_MINUTE } from './localDate'
import {
    findNightIntervals,
    type Interval,
    type NightDefinition,
} from './nightMinutes'
import type { Drive } from './records'
import { sumTotals, type CountedLog } from './totals'

const NOTICE_LEAD_MS = 2 * MS_PER_HOUR

/** When a night begins inside `range`; one that is already under way does not qualify. */
function findNightStart(
    range: Interval,
    definition: NightDefinition,
): number | null {
    const nights = findNightIntervals(range, definition)
    return (
        nights.find(({ startMs }) => startMs > range.startMs)?.startMs ?? null
    )
}

/**
 * For Active drive in a state with a night offset: "California counts night from 5:16 PM."
 * Null elsewhere, and when that time is before the drive or more than 2 hours away.
 */
export function describeCountedNightStart(
    { goal }: CountedLog,
    drive: Drive,
    now: Date,
    phoneTimeZone: string,
): string | null {
    if (!goal.rule?.nightOffsetMinutes) return null
    const { startMs, endMs } = getTimedInterval(drive, now)
    const nightStartMs = findNightStart(
        { startMs, endMs: endMs + NOTICE_LEAD_MS },
        getCountedNightDefinition(drive, goal.rule),
    )
    if (nightStartMs === null) return null
    return `${goal.name} counts night from ${formatTime(nightStartMs, drive.timeZone, phoneTimeZone)}.`
}

/**
 * For Active drive in a state with a cap: "Texas counts 2 hours a day. You reach that at
 * 5:10 PM." Null elsewhere, and when the cap is more than 2 hours away.
 */
export function describeCapStatus(
    log: CountedLog,
    drive: Drive,
    now: Date,
    phoneTimeZone: string,
): string | null {
    const cap = findCap(log.goal.rule)
    if (cap === null) return null
    const periodStart = getPeriodStart(cap, getDriveTimes(drive).date)
    const { counted } = sumTotals(
        log.drives.filter(
            ({ date }) => getPeriodStart(cap, date) === periodStart,
        ),
    )
    const { startMs, endMs } = getTimedInterval(drive, now)
    const reachedAtMs =
        startMs + (cap.minutes - counted.totalMinutes) * MS_PER_MINUTE
    if (reachedAtMs > endMs + NOTICE_LEAD_MS) return null

    const rule = describeAdjustment('cap', log.goal)
    const periodName = cap.period === 'day' ? 'today' : 'this week'
    return reachedAtMs <= endMs
        ? `${rule} You’ve reached that ${periodName}.`
        : `${rule} You reach that at ${formatTime(reachedAtMs, drive.timeZone, phoneTimeZone)}.`
}
