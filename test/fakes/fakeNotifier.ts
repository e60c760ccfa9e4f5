import {
    WEEKLY_REMINDER_ID,
    type OneTimeNotification,
    type PermissionStatus,
} from '../../src/services/types'
import { createFakeEventSource } from './fakeEventSource'

interface WeeklyNotification {
    id: string
    weekday: number
    time: string
    body: string
}

export function createFakeNotifier() {
    const taps = createFakeEventSource<string>()
    const notifier = {
        permissionStatus: 'undetermined' as PermissionStatus,
        /** The user's answer to the permission dialog. */
        permissionAnswer: 'granted' as PermissionStatus,
        isFailing: false,
        scheduled: [] as (WeeklyNotification | OneTimeNotification)[],
        /** Before the app subscribes, this is the tap that launches it. */
        tap: taps.emit,

        getPermissionStatus: async () => notifier.permissionStatus,
        requestPermission: async () => {
            if (notifier.permissionStatus === 'undetermined')
                notifier.permissionStatus = notifier.permissionAnswer
            return notifier.permissionStatus
        },
        schedule: async (weekday: number, time: string, body: string) => {
            replaceScheduled({ id: WEEKLY_REMINDER_ID, weekday, time, body })
            return WEEKLY_REMINDER_ID
        },
        scheduleOnce: async (notification: OneTimeNotification) => {
            replaceScheduled(notification)
        },
        getActiveIds: async () => notifier.scheduled.map(({ id }) => id),
        cancel: async (id: string) => {
            removeScheduled(id)
        },
        subscribeToTaps: taps.subscribe,
    }

    function removeScheduled(id: string) {
        if (notifier.isFailing) throw new Error('notifier.isFailing is true')
        notifier.scheduled = notifier.scheduled.filter(
            (notification) => notification.id !== id,
        )
    }

    function replaceScheduled(
        notification: WeeklyNotification | OneTimeNotification,
    ) {
        removeScheduled(notification.id)
        notifier.scheduled.push(notification)
    }

    return notifier
}
