import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { usePermissionStatus } from '../../notifications/usePermissionStatus'
import type { PermissionStatus } from '../../services/types'
import { useOpenSystemSettings } from './useOpenSystemSettings'

const DESCRIPTIONS: Record<PermissionStatus, string> = {
    undetermined:
        'Not asked yet. Rightseat asks when you start a drive, to work out sunset.',
    granted: 'Allowed. Checked once when a drive starts, to work out sunset.',
    denied: 'Not allowed, so sunset is estimated. Tap to allow it in your phone’s settings.',
}

export function LocationRow() {
    const [status] = usePermissionStatus('locator')
    const openSystemSettings = useOpenSystemSettings()
    // iOS lists the permission in its settings only after the app has asked.
    const isChangeable = status === 'granted' || status === 'denied'

    return (
        <ListRow
            title="Location"
            description={status && DESCRIPTIONS[status]}
            leading={
                <IconAvatar
                    icon={
                        status === 'denied'
                            ? 'map-marker-off-outline'
                            : 'map-marker-outline'
                    }
                />
            }
            hasChevron={isChangeable}
            onPress={isChangeable ? openSystemSettings : undefined}
        />
    )
}
