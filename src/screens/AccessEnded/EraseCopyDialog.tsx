import { AppDialog } from '../../components/AppDialog'
import { ExportPdfRows } from '../../components/ExportPdfRows'
import { InfoNote } from '../../components/InfoNote'
import { useActions } from '../../context/StoreProvider'
import { formatCount } from '../../domain/formatDuration'
import { useUnsentRecords } from '../../store/hooks'

interface EraseCopyDialogProps {
    onDismiss: () => void
}

export function EraseCopyDialog({ onDismiss }: EraseCopyDialogProps) {
    const { eraseCopy } = useActions()
    const unsentCount = useUnsentRecords().length

    return (
        <AppDialog
            title="Erase this copy?"
            message="The log is erased from this phone only. If the family was deleted, this may be its last copy."
            onDismiss={onDismiss}
            actions={[
                { label: 'Erase', isDestructive: true, onPress: eraseCopy },
            ]}
        >
            {unsentCount > 0 && (
                <InfoNote
                    icon="alert-circle-outline"
                    tone="error"
                    text={`${formatCount(unsentCount, 'change')} that never synced will be lost.`}
                />
            )}
            <ExportPdfRows />
        </AppDialog>
    )
}
