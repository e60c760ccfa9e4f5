import { getOrCreate } from './cache'
import { applyCap, findCap } from './cap'
import {
    countSingleDrive,
    createTotals,
    type Adjustment,
    type CountedDrive,
} from './countedDrive'
import { resolveGoal, type Goal, type Totals } from './goal'
import { addDays, type LocalDate } from './localDate'
import type { Drive, Teen } from './records'
import { countSharedMinutesOnce } from './sharedMinutes'

export interface LoggedAndCounted {
    /** The plain sum. */
    logged: Totals
    /** What the state counts. Rings, hours left and the estimate use this. */
    counted: Totals
}

/** A teen's whole log, counted. Every figure on a screen, the PDF and the reminder comes from it. */
export interface CountedLog extends LoggedAndCounted {
    teen: Teen
    goal: Goal
    /** The teen's ended, undeleted drives, oldest first. */
    drives: readonly CountedDrive[]
    /** Earlier hours, which `logged` and `counted` include. */
    prior: LoggedAndCounted
    /** The rules that changed what any drive, or the earlier hours, count. */
    adjustments: readonly Adjustment[]
    /** The members of `drives` that share time with another. */
    overlappingDrives: readonly CountedDrive[]
}

const logsByDrives = new WeakMap<readonly Drive[], WeakMap<Teen, CountedLog>>()

/** Adds up the logged and the counted minutes of drives or other parts of a log. */
export function sumTotals(
    parts: readonly LoggedAndCounted[],
): LoggedAndCounted {
    const sum = {
        logged: createTotals(0, 0, 0),
        counted: createTotals(0, 0, 0),
    }
    for (const { logged, counted } of parts) {
        addToTotals(sum.logged, logged)
        addToTotals(sum.counted, counted)
    }
    return sum
}

function addToTotals(sum: Totals, part: Totals): void {
    sum.totalMinutes += part.totalMinutes
    sum.dayMinutes += part.dayMinutes
    sum.nightMinutes += part.nightMinutes
    sum.weatherMinutes += part.weatherMinutes
}

function countPriorMinutes(teen: Teen, { rule }: Goal): LoggedAndCounted {
    const { priorMinutes, priorNightMinutes, priorWeatherMinutes } = teen
    // Earlier night and bad-weather hours may be the same hours, so only the larger is certain.
    const countedNightMinutes = rule?.weatherCountsAsNight
        ? Math.max(priorNightMinutes, priorWeatherMinutes)
        : priorNightMinutes
    return {
        logged: createTotals(
            priorMinutes,
            priorNightMinutes,
            priorWeatherMinutes,
        ),
        counted: createTotals(
            priorMinutes,
            countedNightMinutes,
            priorWeatherMinutes,
        ),
    }
}

function listAdjustments(
    drives: readonly CountedDrive[],
    prior: LoggedAndCounted,
): Adjustment[] {
    const adjustments = new Set<Adjustment>()
    for (const drive of drives) {
        for (const adjustment of drive.adjustments) adjustments.add(adjustment)
    }
    if (prior.counted.nightMinutes !== prior.logged.nightMinutes)
        adjustments.add('weather_as_night')
    return [...adjustments]
}

// The ID breaks ties, so that every phone gives shared and capped minutes to the same drive.
function compareByStart(a: CountedDrive, b: CountedDrive): number {
    return a.startMs - b.startMs || (a.drive.id < b.drive.id ? -1 : 1)
}

function countLog(teen: Teen, drives: readonly Drive[]): CountedLog {
    const goal = resolveGoal(teen)
    const singleCounts = drives
        .filter(
            (drive) =>
                drive.teenId === teen.id &&
                drive.status === 'done' &&
                !drive.deleted,
        )
        .map((drive) => countSingleDrive(drive, goal.rule))
        .sort(compareByStart)
    const countedDrives = applyCap(
        countSharedMinutesOnce(singleCounts, goal.rule),
        findCap(goal.rule),
    )
    const prior = countPriorMinutes(teen, goal)
    return {
        teen,
        goal,
        drives: countedDrives,
        prior,
        adjustments: listAdjustments(countedDrives, prior),
        overlappingDrives: countedDrives.filter(
            ({ isOverlapping }) => isOverlapping,
        ),
        ...sumTotals([prior, sumTotals(countedDrives)]),
    }
}

/**
 * Counts a teen's log. Other teens', deleted and running drives in `drives` are ignored. The
 * result is cached by the identity of both arguments, so screens can call this on every render.
 */
export function getCountedLog(
    teen: Teen,
    drives: readonly Drive[],
): CountedLog {
    const logsByTeen = getOrCreate(
        logsByDrives,
        drives,
        () => new WeakMap<Teen, CountedLog>(),
    )
    return getOrCreate(logsByTeen, teen, () => countLog(teen, drives))
}

/** The drives dated `firstDate` or later, found without reading the older ones. */
export function listDrivesSince(
    { drives }: CountedLog,
    firstDate: LocalDate,
): CountedDrive[] {
    // The order is by instant, so dates in different time zones can be out of order by 2 days.
    const stopDate = addDays(firstDate, -2)
    const stopIndex = drives.findLastIndex(({ date }) => date < stopDate)
    return drives.slice(stopIndex + 1).filter(({ date }) => date >= firstDate)
}

/** A teen's logged and counted minutes, earlier hours included. */
export function calculateTotals(
    teen: Teen,
    drives: readonly Drive[],
): { logged: Totals; counted: Totals } {
    const { logged, counted } = countLog(teen, drives)
    return { logged, counted }
}
