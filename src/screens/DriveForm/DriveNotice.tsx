import { Notice } from '../../components/Notice'
import { useActions } from '../../context/StoreProvider'
import { useSyncStatus } from '../../store/hooks'

interface DriveNoticeProps {
    driveId: string
    isDeleted: boolean
}

/** Says that another phone deleted the drive, or why the server refused it. */
export function DriveNotice({ driveId, isDeleted }: DriveNoticeProps) {
    const { retryRecord } = useActions()
    const status = useSyncStatus('drives', driveId)

    if (isDeleted) {
        return (
            <Notice
                tone="error"
                icon="trash-can-outline"
                title="Deleted on another phone"
                description="This drive is no longer in the log. Restore it, or close this screen to leave it deleted."
            />
        )
    }
    if (status.type !== 'refused') return null
    return (
        <Notice
            tone="error"
            icon="cloud-alert-outline"
            title="Saved on this phone only"
            description={status.reason}
            actions={[
                {
                    label: 'Try again',
                    onPress: () => {
                        retryRecord('drives', driveId)
                    },
                },
            ]}
        />
    )
}
