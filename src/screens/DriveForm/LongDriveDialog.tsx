import { AppDialog } from '../../components/AppDialog'
import { formatTimeRange } from '../../domain/formatDate'
import { formatDurationInWords } from '../../domain/formatDuration'
import type { Drive } from '../../domain/records'
import { usePhoneTimeZone } from '../../hooks/usePhoneTimeZone'

interface LongDriveDialogProps {
    drive: Drive
    onConfirm: () => void
    onDismiss: () => void
}

export function LongDriveDialog({
    drive,
    onConfirm,
    onDismiss,
}: LongDriveDialogProps) {
    const times = formatTimeRange(drive, usePhoneTimeZone())
    return (
        <AppDialog
            title="Check the end time"
            message={`${times} is ${formatDurationInWords(drive.minutes)}. Did the drive last that long?`}
            dismissLabel="Change it"
            onDismiss={onDismiss}
            actions={[{ label: 'It’s right', onPress: onConfirm }]}
        />
    )
}
