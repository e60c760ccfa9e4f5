import { useState } from 'react'

import { useServices } from '../../context/ServicesProvider'
import { useActions } from '../../context/StoreProvider'
import { useDeviceTask } from '../../hooks/useDeviceTask'
import { selectReminderBody } from '../../notifications/reminderSelectors'
import { usePermissionStatus } from '../../notifications/usePermissionStatus'
import { WEEKLY_REMINDER_ID } from '../../services/types'
import { useSetting } from '../../store/hooks'
import type { Reminder } from '../../store/state'
import { useAppState } from '../../store/StoreContext'

type ReminderSchedule = Pick<Reminder, 'weekday' | 'time'>

/** The setting is stored only after the notifier has accepted it, so a failure changes nothing. */
export function useReminderSetting() {
    const { notifier } = useServices()
    const { updateReminder } = useActions()
    const runDeviceTask = useDeviceTask()
    const reminder = useSetting('reminder')
    const body = useAppState(selectReminderBody)
    const [permissionStatus, setPermissionStatus] =
        usePermissionStatus('notifier')
    // After a first refusal, Android's status reads as not yet asked.
    const [wasRequestRefused, setWasRequestRefused] = useState(false)
    const isOn =
        reminder.enabled &&
        body !== null &&
        (permissionStatus ?? 'granted') === 'granted'

    async function enableReminder({ weekday, time }: ReminderSchedule) {
        if (body === null) return
        const status = await notifier.requestPermission()
        setPermissionStatus(status)
        setWasRequestRefused(status !== 'granted')
        if (status !== 'granted') return
        const notificationId = await notifier.schedule(weekday, time, body)
        updateReminder({ enabled: true, weekday, time, notificationId })
    }

    async function disableReminder() {
        await notifier.cancel(WEEKLY_REMINDER_ID)
        updateReminder({ enabled: false, notificationId: null })
    }

    function runChange(task: () => Promise<void>) {
        void runDeviceTask(task, {
            failure: 'Couldn’t change the reminder. Try again.',
        })
    }

    return {
        weekday: reminder.weekday,
        time: reminder.time,
        body,
        isOn,
        isRefused:
            permissionStatus === 'denied' ||
            (wasRequestRefused && permissionStatus !== 'granted'),
        toggleReminder: () => {
            runChange(isOn ? disableReminder : () => enableReminder(reminder))
        },
        changeSchedule: (changes: Partial<ReminderSchedule>) => {
            if (isOn)
                runChange(() => enableReminder({ ...reminder, ...changes }))
            else updateReminder(changes)
        },
    }
}
