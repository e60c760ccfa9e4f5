import { useEffect, useEffectEvent, type ReactNode } from 'react'

import { useServices } from '../context/ServicesProvider'
import { useStartDrive } from '../hooks/useStartDrive'
import { useHasAccessEnded, useSelectedTeen } from '../store/hooks'

/** Offers "Start drive" on the launcher icon, for the selected teen. Returns a dialog to render. */
export function useQuickAction(): ReactNode {
    const { quickAction, crashReporter } = useServices()
    const { startDrive, supervisorDialog } = useStartDrive()
    const teen = useSelectedTeen()
    const hasAccessEnded = useHasAccessEnded()
    const isAvailable = teen !== undefined && !hasAccessEnded

    const startDriveIfAvailable = useEffectEvent(() => {
        if (isAvailable) startDrive(teen.id)
    })

    useEffect(() => {
        quickAction.setIsAvailable(isAvailable).catch(crashReporter.reportError)
    }, [quickAction, crashReporter, isAvailable])

    useEffect(
        () =>
            quickAction.subscribe(() => {
                startDriveIfAvailable()
            }),
        [quickAction],
    )

    return supervisorDialog
}
