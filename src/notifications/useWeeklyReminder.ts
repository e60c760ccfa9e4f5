import { useEffect, useEffectEvent } from 'react'

import { useServices } from '../context/ServicesProvider'
import { WEEKLY_REMINDER_ID } from '../services/types'
import { useSetting } from '../store/hooks'
import { useAppState } from '../store/StoreContext'
import { selectReminderBody } from './reminderSelectors'
import { useNotifierQueue } from './useNotifierQueue'
import { usePermissionStatus } from './usePermissionStatus'

/**
 * Keeps the scheduled reminder equal to the setting and the hours to go. A met goal cancels it but
 * keeps the setting, so it returns when a teen is added or a mistaken drive is deleted.
 */
export function useWeeklyReminder(): void {
    const { notifier } = useServices()
    const { enabled, weekday, time } = useSetting('reminder')
    const body = useAppState((state) =>
        enabled ? selectReminderBody(state) : null,
    )
    const [permissionStatus] = usePermissionStatus('notifier')
    const enqueueTask = useEffectEvent(
        useNotifierQueue('Couldn’t update the weekly reminder'),
    )

    useEffect(() => {
        if (permissionStatus === null) return
        enqueueTask(async () => {
            // `permissionStatus` lags behind a permission that Settings has just obtained.
            if (
                body !== null &&
                (await notifier.getPermissionStatus()) === 'granted'
            )
                await notifier.schedule(weekday, time, body)
            else if (
                (await notifier.getActiveIds()).includes(WEEKLY_REMINDER_ID)
            )
                await notifier.cancel(WEEKLY_REMINDER_ID)
        })
    }, [notifier, weekday, time, body, permissionStatus])
}
