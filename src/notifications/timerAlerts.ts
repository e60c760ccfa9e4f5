import type { Drive } from '../domain/records'
import type { Notifier } from '../services/types'
import { selectRunningDrives } from '../store/selectors'
import type { AppState } from '../store/state'

const ID_PREFIX = 'still-driving:'
const DELAY_MS = 2 * 60 * 60 * 1000

/** The drive that a "Still driving?" notification is about, or null for another notification. */
export function parseTimerAlertId(notificationId: string): string | null {
    return notificationId.startsWith(ID_PREFIX)
        ? notificationId.slice(ID_PREFIX.length)
        : null
}

/**
 * Only the phone that started a drive alerts. The others do not sync in the background, so they
 * would alert about drives that have long ended.
 */
export function selectOwnRunningDrives(state: AppState): readonly Drive[] {
    return selectRunningDrives(state).filter(
        ({ createdBy }) => createdBy === state.session?.memberId,
    )
}

/** Leaves one "Still driving?" notification for each of `runningDrives`, and no other. Never asks for permission. */
export async function updateTimerAlerts(
    notifier: Notifier,
    runningDrives: readonly Drive[],
): Promise<void> {
    const activeIds = await notifier.getActiveIds()
    for (const id of activeIds) {
        const driveId = parseTimerAlertId(id)
        if (
            driveId !== null &&
            !runningDrives.some((drive) => drive.id === driveId)
        )
            await notifier.cancel(id)
    }

    if ((await notifier.getPermissionStatus()) !== 'granted') return
    for (const drive of runningDrives) {
        const date = new Date(Date.parse(drive.start) + DELAY_MS)
        if (date.getTime() <= Date.now()) continue
        await notifier.scheduleOnce({
            id: ID_PREFIX + drive.id,
            date,
            title: 'Still driving?',
            body: 'The timer has been running for 2 hours. If the drive is over, end it and check the end time.',
        })
    }
}
