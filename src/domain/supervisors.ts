import { getOrCreate } from './cache'
import type { CountedDrive } from './countedDrive'
import type { Member } from './records'
import { sumTotals, type CountedLog, type LoggedAndCounted } from './totals'

export interface SupervisorTotals extends LoggedAndCounted {
    supervisorId: string
    name: string
}

/** A member's name, also for one who has left. */
export function getMemberName(
    members: readonly Member[],
    memberId: string,
): string {
    return members.find(({ id }) => id === memberId)?.name ?? 'Unknown'
}

/** Each supervisor's time, most first. `members` should include those who have left. */
export function sumBySupervisor(
    log: CountedLog,
    members: readonly Member[],
): SupervisorTotals[] {
    const drivesBySupervisor = new Map<string, CountedDrive[]>()
    for (const countedDrive of log.drives) {
        getOrCreate(
            drivesBySupervisor,
            countedDrive.drive.supervisorId,
            () => [],
        ).push(countedDrive)
    }
    return [...drivesBySupervisor]
        .map(([supervisorId, drives]) => ({
            supervisorId,
            name: getMemberName(members, supervisorId),
            ...sumTotals(drives),
        }))
        .sort((a, b) => b.counted.totalMinutes - a.counted.totalMinutes)
}
