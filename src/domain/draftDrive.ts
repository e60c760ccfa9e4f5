import { listCountingReasons } from './countingReasons'
import { formatDuration } from './formatDuration'
import type { Drive, Teen } from './records'
import { getCountedLog, sumTotals, type LoggedAndCounted } from './totals'

export interface DraftCount extends LoggedAndCounted {
    /** "2 h counted. Texas counts 2 hours a day.", or null when the drive counts as logged. */
    note: string | null
}

/** What an ended but unsaved drive would count among `drives`, replacing its stored version. */
export function countDraftDrive(
    teen: Teen,
    drives: readonly Drive[],
    draft: Drive,
): DraftCount {
    const log = getCountedLog(teen, [
        ...drives.filter(({ id }) => id !== draft.id),
        draft,
    ])
    const draftCounts = log.drives.filter(({ drive }) => drive === draft)
    const { logged, counted } = sumTotals(draftCounts)
    const reasons = listCountingReasons(draftCounts, log.goal)
    if (reasons.length === 0) return { logged, counted, note: null }

    const total = formatDuration(counted.totalMinutes)
    const night = formatDuration(counted.nightMinutes)
    let amount = `${total} counted.`
    if (counted.nightMinutes !== logged.nightMinutes) {
        amount =
            counted.totalMinutes === logged.totalMinutes
                ? `${night} counted as night.`
                : `${total} counted, ${night} as night.`
    }
    return { logged, counted, note: [amount, ...reasons].join(' ') }
}
