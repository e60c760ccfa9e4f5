import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

import { useServices } from '../context/ServicesProvider'
import type { PermissionStatus } from '../services/types'

/**
 * A service's permission status, null until it is known. It is read again when the app returns
 * from the system settings. The setter takes the answer to a permission request.
 */
export function usePermissionStatus(serviceName: 'notifier' | 'locator') {
    const services = useServices()
    const service = services[serviceName]
    const { crashReporter } = services
    const [status, setStatus] = useState<PermissionStatus | null>(null)

    useEffect(() => {
        const readStatus = () => {
            service
                .getPermissionStatus()
                .then(setStatus, crashReporter.reportError)
        }
        readStatus()
        const subscription = AppState.addEventListener(
            'change',
            (appStatus) => {
                if (appStatus === 'active') readStatus()
            },
        )
        return () => {
            subscription.remove()
        }
    }, [service, crashReporter])

    return [status, setStatus] as const
}
