import { AppDialog } from '../../components/AppDialog'
import { formatDurationInWords } from '../../domain/formatDuration'
import { useEarlierTripMinutes } from '../../store/hooks'

interface DiscardDialogProps {
    driveId: string
    /** True when End was tapped in the first minute. */
    isTooShort: boolean
    onDiscard: () => void
    onDismiss: () => void
}

function describeDiscard(earlierMinutes: number): string {
    return earlierMinutes > 0
        ? `The time since the break won’t be logged. The ${formatDurationInWords(earlierMinutes)} before it will stay in the log.`
        : 'Its time won’t be logged. You can’t undo this.'
}

export function DiscardDialog({
    driveId,
    isTooShort,
    onDiscard,
    onDismiss,
}: DiscardDialogProps) {
    const earlierMinutes = useEarlierTripMinutes(driveId)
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
