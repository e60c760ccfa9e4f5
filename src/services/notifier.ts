import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import {
    WEEKLY_REMINDER_ID,
    WEEKLY_REMINDER_TITLE,
    type Notifier,
    type PermissionStatus,
} from './types'

/** Android lists each channel by name in the app's notification settings. */
const CHANNEL_NAMES = {
    'weekly-reminder': 'Weekly reminder',
    'running-drive': 'Timer left running',
}

type ChannelId = keyof typeof CHANNEL_NAMES

/** Creates the channel on Android, and does nothing on iOS. */
async function ensureChannel(channelId: ChannelId): Promise<ChannelId> {
    if (Platform.OS === 'android')
        await Notifications.setNotificationChannelAsync(channelId, {
            name: CHANNEL_NAMES[channelId],
            importance: Notifications.AndroidImportance.HIGH,
        })
    return channelId
}

async function getPermissionStatus(): Promise<PermissionStatus> {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync()
    if (status === Notifications.PermissionStatus.GRANTED) return 'granted'
    // Android 13 and later report `denied` before the first request too.
    return canAskAgain ? 'undetermined' : 'denied'
}

async function requestPermission(): Promise<PermissionStatus> {
    // Android 13 shows the permission dialog only once a channel exists.
    await ensureChannel('weekly-reminder')
    const { status } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
    })
    return status === Notifications.PermissionStatus.GRANTED
        ? 'granted'
        : 'denied'
}

async function getActiveIds(): Promise<string[]> {
    const scheduled = await Notifications.getAllScheduledNotificationsAsync()
    const presented = await Notifications.getPresentedNotificationsAsync()
    return [...scheduled, ...presented.map(({ request }) => request)].map(
        ({ identifier }) => identifier,
    )
}

function subscribeToTaps(listener: (id: string) => void): () => void {
    const reportTap = (response: Notifications.NotificationResponse) => {
        Notifications.clearLastNotificationResponse()
        listener(response.notification.request.identifier)
    }
    const launchResponse = Notifications.getLastNotificationResponse()
    if (launchResponse) reportTap(launchResponse)
    const subscription =
        Notifications.addNotificationResponseReceivedListener(reportTap)
    return () => {
        subscription.remove()
    }
}

export function createNotifier(): Notifier {
    // Without a handler, a notification that fires while the app is open is dropped.
    Notifications.setNotificationHandler({
        handleNotification: () =>
            Promise.resolve({
                shouldShowBanner: true,
                shouldShowList: true,
                // Android shows no banner for a silent notification.
                shouldPlaySound: true,
                shouldSetBadge: false,
            }),
    })

    return {
        getPermissionStatus,
        requestPermission,
        schedule: async (weekday, time, body) =>
            Notifications.scheduleNotificationAsync({
                identifier: WEEKLY_REMINDER_ID,
                content: { title: WEEKLY_REMINDER_TITLE, body, sound: true },
                trigger: {
                    type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
                    channelId: await ensureChannel('weekly-reminder'),
                    weekday,
                    hour: Number(time.slice(0, 2)),
                    minute: Number(time.slice(3)),
                },
            }),
        scheduleOnce: async ({ id, date, title, body }) => {
            await Notifications.scheduleNotificationAsync({
                identifier: id,
                content: { title, body, sound: true },
                trigger: {
                    type: Notifications.SchedulableTriggerInputTypes.DATE,
                    channelId: await ensureChannel('running-drive'),
                    date,
                },
            })
        },
        getActiveIds,
        cancel: async (id) => {
            await Notifications.cancelScheduledNotificationAsync(id)
            await Notifications.dismissNotificationAsync(id)
        },
        subscribeToTaps,
    }
}
