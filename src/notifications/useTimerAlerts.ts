import { useEffect, useEffectEvent } from 'react'
import { useShallow } from 'zustand/react/shallow'

import { useServices } from '../context/ServicesProvider'
import { useAppState } from '../store/StoreContext'
import { selectOwnRunningDrives, updateTimerAlerts } from './timerAlerts'
import { useNotifierQueue } from './useNotifierQueue'
import { usePermissionStatus } from './usePermissionStatus'

export function useTimerAlerts(): void {
    const { notifier } = useServices()
    const runningDrives = useAppState(useShallow(selectOwnRunningDrives))
    const [permissionStatus] = usePermissionStatus('notifier')
    const enqueueTask = useEffectEvent(
        useNotifierQueue('Couldn’t update the “Still driving?” reminder'),
    )

    useEffect(() => {
        if (permissionStatus === null) return
        enqueueTask(() => updateTimerAlerts(notifier, runningDrives))
    }, [notifier, runningDrives, permissionStatus])
}
