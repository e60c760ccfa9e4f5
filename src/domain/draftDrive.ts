import { describeAdjustment, listCountingReasons } from './countingReasons'
import { describeCountedPart } from './describeDrive'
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
    const otherDrives = drives.filter(({ id }) => id !== draft.id)
    const log = getCountedLog(teen, [...otherDrives, draft])
    const draftCounts = log.drives.filter(({ drive }) => drive === draft)
    const totals = sumTotals(draftCounts)
    const reasons = listCountingReasons(draftCounts, log.goal)

    // Under a cap, a drive can count in full by displacing other drives' minutes.
    const addedMinutes =
        log.counted.totalMinutes -
        getCountedLog(teen, otherDrives).counted.totalMinutes
    if (
        addedMinutes < totals.counted.totalMinutes &&
        !draftCounts[0]?.isOverlapping
    ) {
        const amount = `Adds ${formatDuration(addedMinutes)} to the counted total.`
        const sentences = new Set([
            amount,
            describeAdjustment('cap', log.goal),
            ...reasons,
        ])
        return { ...totals, note: [...sentences].join(' ') }
    }
    const countedPart = describeCountedPart(totals)
    const note = countedPart && [`${countedPart}.`, ...reasons].join(' ')
    return { ...totals, note }
}
