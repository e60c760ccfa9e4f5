import { Notice } from '../../components/Notice'
import { formatCount } from '../../domain/formatDuration'
import { useIsOffline, useUnsentRecords } from '../../store/hooks'

export function OfflineNotice() {
    const isOffline = useIsOffline()
    const pendingCount = useUnsentRecords().filter(
        ({ reason }) => reason === null,
    ).length
    if (!isOffline) return null

    return (
        <Notice
            icon="cloud-off-outline"
            tone="muted"
            title="You’re offline"
            description={
                pendingCount > 0
                    ? `${formatCount(pendingCount, 'change')} saved on this phone will sync when you reconnect.`
                    : 'You can still log drives. They’ll sync when you reconnect.'
            }
        />
    )
}
