import { useSyncStatus } from '../store/hooks'
import type { RecordKind } from '../store/recordKinds'
import type { SyncStatus } from '../store/selectors'
import { Badge } from './Badge'

const LABELS = {
    synced: null,
    pending: 'Not synced',
    refused: 'Couldn’t sync',
}

/** The badge's text, for the accessible name of the row that holds it. Null once synced. */
export function getSyncLabel(status: SyncStatus): string | null {
    return LABELS[status.type]
}

interface SyncBadgeProps {
    kind: RecordKind
    id: string
}

/** Marks a record that the server does not have. Renders nothing once it is synced. */
export function SyncBadge({ kind, id }: SyncBadgeProps) {
    const status = useSyncStatus(kind, id)
    const label = getSyncLabel(status)
    if (label === null) return null
    return (
        <Badge
            label={label}
            tone={status.type === 'refused' ? 'error' : 'muted'}
        />
    )
}
