import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { formatTimestamp } from '../../domain/formatDate'
import { formatCount } from '../../domain/formatDuration'
import { useNow } from '../../hooks/useNow'
import { usePhoneTimeZone } from '../../hooks/usePhoneTimeZone'
import {
    useIsOffline,
    useLastSyncedAtMs,
    useUnsentRecords,
} from '../../store/hooks'

export function LastSyncedRow() {
    const lastSyncedAtMs = useLastSyncedAtMs()
    const isOffline = useIsOffline()
    const unsentCount = useUnsentRecords().length
    const now = useNow()
    const timeZone = usePhoneTimeZone()

    const parts = [
        lastSyncedAtMs === null
            ? 'Not yet'
            : formatTimestamp(new Date(lastSyncedAtMs), now, timeZone),
        isOffline && 'Offline',
        unsentCount > 0 && `${formatCount(unsentCount, 'change')} not synced`,
    ]
    const onlineIcon =
        unsentCount > 0 ? 'cloud-upload-outline' : 'cloud-check-outline'

    return (
        <ListRow
            title="Last synced"
            description={parts.filter(Boolean).join('\n')}
            leading={
                <IconAvatar
                    icon={isOffline ? 'cloud-off-outline' : onlineIcon}
                />
            }
        />
    )
}
