import { AppDialog } from '../../components/AppDialog'
import { formatDateAndTimes } from '../../domain/describeDrive'
import { findOverlappingDrive, OVERLAP_MESSAGE } from '../../domain/overlap'
import type { Drive } from '../../domain/records'
import { useNow } from '../../hooks/useNow'
import { useOpenDrive } from '../../hooks/useOpenDrive'
import { usePhoneTimeZone } from '../../hooks/usePhoneTimeZone'
import { useOccupyingDrives } from '../../store/hooks'

interface OverlapDialogProps {
    /** The deleted drive that could not be restored. */
    drive: Drive
    onDismiss: () => void
}

/** Names the drive that blocks a restore, and offers to open it. */
export function OverlapDialog({ drive, onDismiss }: OverlapDialogProps) {
    const openDrive = useOpenDrive()
    const phoneTimeZone = usePhoneTimeZone()
    const otherDrive = findOverlappingDrive(
        drive,
        useOccupyingDrives(drive.teenId),
        useNow(),
    )
    if (!otherDrive) return null

    const openAction = {
        label: 'Open that drive',
        onPress: () => {
            onDismiss()
            openDrive(otherDrive.id)
        },
    }

    return (
        <AppDialog
            title={OVERLAP_MESSAGE}
            message={`The log has a drive on ${formatDateAndTimes(otherDrive, phoneTimeZone)}. Change or delete it, then restore this one.`}
            dismissLabel="Close"
            onDismiss={onDismiss}
            actions={otherDrive.status === 'done' ? [openAction] : []}
        />
    )
}
