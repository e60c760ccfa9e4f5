import { AppDialog } from '../../components/AppDialog'
import { getElapsedMinutes } from '../../domain/drive'
import { formatDurationInWords } from '../../domain/formatDuration'
import type { Drive } from '../../domain/records'
import { useEarlierTripMinutes } from '../../store/hooks'
import { useDriveMinuteClock } from './useDriveMinuteClock'

interface DiscardDialogProps {
    drive: Drive
    onDiscard: () => void
    onDismiss: () => void
}

function describeDiscard(earlierMinutes: number): string {
    return earlierMinutes > 0
        ? `The time since the break won’t be logged. The ${formatDurationInWords(earlierMinutes)} before it will stay in the log.`
        : 'Its time won’t be logged. This can’t be undone.'
}

/** Opened by Discard drive, and by End in the first minute. */
export function DiscardDialog({
    drive,
    onDiscard,
    onDismiss,
}: DiscardDialogProps) {
    const earlierMinutes = useEarlierTripMinutes(drive.id)
    // The timer runs on behind the dialog.
    const isTooShort =
        getElapsedMinutes(drive, useDriveMinuteClock(drive.start)) < 1
    return (
        <AppDialog
            title={isTooShort ? 'Under a minute' : 'Discard this drive?'}
            message={
                isTooShort
                    ? 'A drive has to last at least 1 minute to be logged.'
                    : describeDiscard(earlierMinutes)
            }
            dismissLabel="Keep driving"
            onDismiss={onDismiss}
            actions={[
                { label: 'Discard', isDestructive: true, onPress: onDiscard },
            ]}
        />
    )
}
