import { useState } from 'react'

import { AppDialog } from '../../components/AppDialog'
import { ExportPdfRows } from '../../components/ExportPdfRows'
import { TextField } from '../../components/TextField'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useActions } from '../../context/StoreProvider'
import { useServerAction } from './useServerAction'

const CONFIRMATION_WORD = 'DELETE'

interface DeleteFamilyDialogProps {
    onDismiss: () => void
}

export function DeleteFamilyDialog({ onDismiss }: DeleteFamilyDialogProps) {
    const { deleteFamily } = useActions()
    const showSnackbar = useSnackbar()
    const { isPending, error, runAction } = useServerAction()
    const [isConfirmed, setIsConfirmed] = useState(false)

    const confirmDeletion = async () => {
        const result = await runAction(deleteFamily)
        if (result.isOk) showSnackbar('Family deleted')
    }

    return (
        <AppDialog
            title="Delete the family?"
            message="Every drive, skill and member is erased from the server and this phone. This can’t be undone, so keep a PDF first."
            onDismiss={onDismiss}
            actions={[
                {
                    label: 'Delete',
                    isDestructive: true,
                    isDisabled: !isConfirmed,
                    isLoading: isPending,
                    onPress: () => void confirmDeletion(),
                },
            ]}
        >
            <ExportPdfRows />
            <TextField
                label={`Type ${CONFIRMATION_WORD} to confirm`}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                error={error}
                onChangeText={(text) => {
                    setIsConfirmed(
                        text.trim().toUpperCase() === CONFIRMATION_WORD,
                    )
                }}
            />
        </AppDialog>
    )
}
