import { findCap } from './cap'
import type { Adjustment, CountedDrive } from './countedDrive'
import { formatDurationInWords, formatHours } from './formatDuration'
import type { Goal } from './goal'
import type { CountedLog } from './totals'

const TOTAL_ADJUSTMENTS: readonly Adjustment[] = ['cap', 'overlap']
const NIGHT_ADJUSTMENTS: readonly Adjustment[] = [
    'night_offset',
    'weather_as_night',
]

/** One sentence that states the rule, such as "Texas counts 2 hours a day." */
export function describeAdjustment(
    adjustment: Adjustment,
    { name, rule }: Goal,
): string {
    switch (adjustment) {
        case 'overlap':
            return 'Time shared by overlapping drives counts once.'
        case 'cap': {
            const cap = findCap(rule)
            return cap
                ? `${name} counts ${formatDurationInWords(cap.minutes)} a ${cap.period}.`
                : ''
        }
        case 'night_offset': {
            const offsetMinutes = rule?.nightOffsetMinutes ?? 0
            const offset = formatDurationInWords(Math.abs(offsetMinutes))
            return offsetMinutes > 0
                ? `${name} counts night from ${offset} after sunset to ${offset} before sunrise.`
                : `${name} counts night from ${offset} before sunset to ${offset} after sunrise.`
        }
        case 'weather_as_night':
            return `${name} counts bad weather toward the night hours.`
    }
}

/** A sentence for each rule that changed what `drives` count; empty when none did. */
export function listCountingReasons(
    drives: readonly Pick<CountedDrive, 'adjustments'>[],
    goal: Goal,
    adjustments: readonly Adjustment[] = [
        ...TOTAL_ADJUSTMENTS,
        ...NIGHT_ADJUSTMENTS,
    ],
): string[] {
    const applied = new Set<Adjustment>()
    for (const drive of drives) {
        for (const adjustment of drive.adjustments) applied.add(adjustment)
    }
    return adjustments
        .filter((adjustment) => applied.has(adjustment))
        .map((adjustment) => describeAdjustment(adjustment, goal))
}

/** `listCountingReasons` for a whole log, its earlier hours included. */
export function listLogReasons(
    log: CountedLog,
    adjustments?: readonly Adjustment[],
): string[] {
    return listCountingReasons([log], log.goal, adjustments)
}

/**
 * The note for Home and the Log's summary, such as "23.5 hours logged. Texas counts 2 hours a
 * day.", or null when everything logged counts as it was logged.
 */
export function describeCountedDifference(log: CountedLog): string | null {
    const totalReasons = listLogReasons(log, TOTAL_ADJUSTMENTS)
    const nightReasons = listLogReasons(log, NIGHT_ADJUSTMENTS)
    const hasNightDifference =
        log.counted.nightMinutes !== log.logged.nightMinutes
    const totalHours = formatHours(log.logged.totalMinutes)
    const nightHours = formatHours(log.logged.nightMinutes)

    if (totalReasons.length > 0 && hasNightDifference) {
        return [
            `${totalHours} hours logged, ${nightHours} at night.`,
            ...totalReasons,
            ...nightReasons,
        ].join(' ')
    }
    if (totalReasons.length > 0)
        return [`${totalHours} hours logged.`, ...totalReasons].join(' ')
    return hasNightDifference
        ? [`${nightHours} night hours logged.`, ...nightReasons].join(' ')
        : null
}
