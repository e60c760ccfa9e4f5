import { useState } from 'react'

import { AppDialog } from '../../components/AppDialog'
import { FieldError } from '../../components/FieldError'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useActions } from '../../context/StoreProvider'
import type { Teen } from '../../domain/records'

interface RemoveTeenDialogProps {
    teen: Teen
    onDismiss: () => void
}

export function RemoveTeenDialog({ teen, onDismiss }: RemoveTeenDialogProps) {
    const { removeTeen, restoreTeen } = useActions()
    const showSnackbar = useSnackbar()
    const [error, setError] = useState<string | null>(null)

    const undoRemoval = () => {
        const result = restoreTeen(teen.id)
        if (!result.isOk) showSnackbar(result.message)
    }

    const confirmRemoval = () => {
        const result = removeTeen(teen.id)
        if (!result.isOk) {
            setError(result.message)
            return
        }
        onDismiss()
        showSnackbar(`${teen.name} removed`, {
            label: 'Undo',
            onPress: undoRemoval,
        })
    }

    return (
        <AppDialog
            title={`Remove ${teen.name}?`}
            message="Their log will be hidden on every phone. You can restore it, with all its drives, from Recently deleted."
            onDismiss={onDismiss}
            actions={[
                {
                    label: 'Remove',
                    isDestructive: true,
                    onPress: confirmRemoval,
                },
            ]}
        >
            <FieldError message={error} />
        </AppDialog>
    )
}
