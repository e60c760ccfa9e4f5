import { useRouter } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'

import { useServices } from '../context/ServicesProvider'
import {
    useHasAccessEnded,
    useHasFamily,
    useRunningDrives,
} from '../store/hooks'
import { parseTimerAlertId } from './timerAlerts'

/** "Still driving?" opens its drive while that runs. Every other tap opens Home. */
export function useNotificationTaps(): void {
    const { notifier } = useServices()
    const router = useRouter()
    const runningDrives = useRunningDrives()
    const hasFamily = useHasFamily()
    const hasAccessEnded = useHasAccessEnded()

    const openTarget = useEffectEvent((notificationId: string) => {
        if (!hasFamily || hasAccessEnded) return
        const driveId = parseTimerAlertId(notificationId)
        if (runningDrives.some(({ id }) => id === driveId))
            router.navigate({ pathname: '/active-drive', params: { driveId } })
        else router.dismissTo('/')
    })

    useEffect(
        () =>
            notifier.subscribeToTaps((id) => {
                openTarget(id)
            }),
        [notifier],
    )
}
