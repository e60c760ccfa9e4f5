import { hasBadWeather } from './drive'
import { getDriveTimes, type DriveTimes } from './driveTimes'
import type { Totals } from './goal'
import { calculateNightMinutes, type NightDefinition } from './nightMinutes'
import { getDrivePosition } from './position'
import type { Drive } from './records'
import type { StateRule } from './stateRules'

/** A rule that made counted time differ from logged time. */
export type Adjustment = 'overlap' | 'cap' | 'night_offset' | 'weather_as_night'

/** An ended drive with what was logged and what its teen's state counts of it. */
export interface CountedDrive extends DriveTimes {
    drive: Drive
    logged: Totals
    counted: Totals
    /** Whether it shares time with another ended drive. */
    isOverlapping: boolean
    adjustments: readonly Adjustment[]
}

const countsByDrive = new WeakMap<
    Drive,
    { rule: StateRule | null; countedDrive: CountedDrive }
>()

export function createTotals(
    totalMinutes: number,
    nightMinutes: number,
    weatherMinutes: number,
): Totals {
    return {
        totalMinutes,
        dayMinutes: totalMinutes - nightMinutes,
        nightMinutes,
        weatherMinutes,
    }
}

/** Night as `rule` counts it, at the drive's stored position. */
export function getCountedNightDefinition(
    drive: Drive,
    rule: StateRule | null,
): NightDefinition {
    return {
        position: getDrivePosition(drive),
        timeZone: drive.timeZone,
        offsetMinutes: rule?.nightOffsetMinutes ?? 0,
    }
}

/** Whether the whole drive counts toward the night goal because of its weather. */
export function isWeatherCountedAsNight(
    drive: Drive,
    rule: StateRule | null,
): boolean {
    return rule?.weatherCountsAsNight === true && hasBadWeather(drive)
}

function countNightMinutes(drive: Drive, rule: StateRule | null): number {
    if (isWeatherCountedAsNight(drive, rule)) return drive.minutes
    const offsetMinutes = rule?.nightOffsetMinutes ?? 0
    // A positive offset only shortens the night, so a daytime drive needs no sun times.
    if (
        offsetMinutes === 0 ||
        (offsetMinutes > 0 && drive.nightMinutes === 0)
    ) {
        return drive.nightMinutes
    }
    const { startMs, endMs } = getDriveTimes(drive)
    return calculateNightMinutes({
        start: new Date(startMs),
        end: new Date(endMs),
        ...getCountedNightDefinition(drive, rule),
    })
}

function createCountedDrive(
    drive: Drive,
    rule: StateRule | null,
): CountedDrive {
    const weatherMinutes = hasBadWeather(drive) ? drive.minutes : 0
    const nightMinutes = Math.min(countNightMinutes(drive, rule), drive.minutes)
    const adjustment = isWeatherCountedAsNight(drive, rule)
        ? 'weather_as_night'
        : 'night_offset'
    return {
        ...getDriveTimes(drive),
        drive,
        logged: createTotals(drive.minutes, drive.nightMinutes, weatherMinutes),
        counted: createTotals(drive.minutes, nightMinutes, weatherMinutes),
        isOverlapping: false,
        adjustments: nightMinutes === drive.nightMinutes ? [] : [adjustment],
    }
}

/** What a drive counts on its own, before overlaps and caps. Cached for each drive version. */
export function countSingleDrive(
    drive: Drive,
    rule: StateRule | null,
): CountedDrive {
    const cached = countsByDrive.get(drive)
    if (cached?.rule === rule) return cached.countedDrive
    const countedDrive = createCountedDrive(drive, rule)
    countsByDrive.set(drive, { rule, countedDrive })
    return countedDrive
}

/** A copy that counts `counted`, or the same object when its total is not reduced. */
export function reduceCountedTime(
    countedDrive: CountedDrive,
    counted: Totals,
    adjustment: Adjustment,
): CountedDrive {
    if (counted.totalMinutes === countedDrive.counted.totalMinutes)
        return countedDrive
    return {
        ...countedDrive,
        counted,
        adjustments: [...countedDrive.adjustments, adjustment],
    }
}
