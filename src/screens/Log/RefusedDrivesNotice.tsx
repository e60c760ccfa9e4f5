import { Notice } from '../../components/Notice'
import { useActions } from '../../context/StoreProvider'
import { formatCount } from '../../domain/formatDuration'
import { useUnsentRecords } from '../../store/hooks'

interface RefusedDrivesNoticeProps {
    teenId: string
}

/** A refused drive can be far down the list, and is never sent again by itself. */
export function RefusedDrivesNotice({ teenId }: RefusedDrivesNoticeProps) {
    const actions = useActions()
    const refusedDrives = useUnsentRecords().filter(
        ({ kind, record, reason }) =>
            kind === 'drives' &&
            record.teenId === teenId &&
            !record.deleted &&
            reason !== null,
    )
    if (refusedDrives.length === 0) return null

    const retryDrives = () => {
        for (const { record } of refusedDrives)
            actions.retryRecord('drives', record.id)
    }

    return (
        <Notice
            tone="error"
            icon="cloud-alert-outline"
            title={`${formatCount(refusedDrives.length, 'drive')} couldn’t sync`}
            description="Saved on this phone only. See why below."
            actions={[{ label: 'Try again', onPress: retryDrives }]}
        />
    )
}
