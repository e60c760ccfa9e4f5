import { addWeeks } from 'date-fns/addWeeks'
import { set } from 'date-fns/set'
import { setDay } from 'date-fns/setDay'

import {
    WEEKLY_REMINDER_ID,
    WEEKLY_REMINDER_TITLE,
    type Notifier,
    type OneTimeNotification,
    type PermissionStatus,
} from '../../src/services/types'
import type { OutputLog } from './outputLog'
import { showSystemBanner } from './systemBanner'

const PERMISSION_KEY = 'standIn.notificationPermission'

function findNextOccurrence(weekday: number, time: string): Date {
    const [hours, minutes] = time.split(':').map(Number)
    const now = new Date()
    const occurrence = set(setDay(now, weekday - 1), {
        hours,
        minutes,
        seconds: 0,
        milliseconds: 0,
    })
    return occurrence > now ? occurrence : addWeeks(occurrence, 1)
}

/** Delivers notifications as banners while the page is open. */
export function createBrowserNotifier(
    outputLog: OutputLog,
    presetPermission?: PermissionStatus,
): Notifier {
    const timers = new Map<string, number>()
    const tapListeners = new Set<(id: string) => void>()

    function getPermissionStatus(): Promise<PermissionStatus> {
        if (presetPermission === 'denied') return Promise.resolve('denied')
        const isGranted = localStorage.getItem(PERMISSION_KEY) !== null
        return Promise.resolve(
            isGranted ? 'granted' : (presetPermission ?? 'undetermined'),
        )
    }

    function cancel(id: string) {
        clearTimeout(timers.get(id))
        timers.delete(id)
        return Promise.resolve()
    }

    function scheduleOnce({ date, ...notification }: OneTimeNotification) {
        const { id } = notification
        clearTimeout(timers.get(id))
        const deliverNotification = () => {
            outputLog.deliveredNotifications.push(notification)
            showSystemBanner({
                ...notification,
                onPress: () => {
                    for (const listener of tapListeners) listener(id)
                },
            })
        }
        timers.set(
            id,
            window.setTimeout(deliverNotification, date.getTime() - Date.now()),
        )
        return Promise.resolve()
    }

    return {
        getPermissionStatus,
        requestPermission: () => {
            localStorage.setItem(PERMISSION_KEY, 'granted')
            return getPermissionStatus()
        },
        schedule: async (weekday, time, body) => {
            await scheduleOnce({
                id: WEEKLY_REMINDER_ID,
                date: findNextOccurrence(weekday, time),
                title: WEEKLY_REMINDER_TITLE,
                body,
            })
            return WEEKLY_REMINDER_ID
        },
        scheduleOnce,
        getActiveIds: () => Promise.resolve([...timers.keys()]),
        cancel,
        subscribeToTaps: (listener) => {
            tapListeners.add(listener)
            return () => tapListeners.delete(listener)
        },
    }
}
