import { useState, type ReactNode } from 'react'

import { AppDialog } from '../components/AppDialog'
import { useSnackbar } from '../context/SnackbarProvider'
import { useActions } from '../context/StoreProvider'
import { formatDateAndTimes } from '../domain/describeDrive'
import type { Drive } from '../domain/records'
import { usePhoneTimeZone } from './usePhoneTimeZone'

interface DriveDeletion {
    /** Render this in the screen. */
    deleteDialog: ReactNode
    confirmDelete: (drive: Drive) => void
}

/** Asks before deleting a drive, then offers Undo in a snackbar that outlives the screen. */
export function useDeleteDrive(onDeleted?: () => void): DriveDeletion {
    const actions = useActions()
    const showSnackbar = useSnackbar()
    const phoneTimeZone = usePhoneTimeZone()
    const [drive, setDrive] = useState<Drive | null>(null)
    if (!drive) return { deleteDialog: null, confirmDelete: setDrive }

    const canRestore = drive.status === 'done'
    const consequence = canRestore
        ? 'You can restore it from Recently deleted.'
        : 'It hasn’t ended, so it can’t be restored.'

    const undoDelete = () => {
        const result = actions.restoreDrive(drive.id)
        showSnackbar(
            result.isOk ? 'Drive restored' : `Not restored. ${result.message}`,
        )
    }
    const deleteDrive = () => {
        actions.deleteDrive(drive.id)
        setDrive(null)
        showSnackbar(
            'Drive deleted',
            canRestore ? { label: 'Undo', onPress: undoDelete } : undefined,
        )
        onDeleted?.()
    }

    return {
        confirmDelete: setDrive,
        deleteDialog: (
            <AppDialog
                title="Delete this drive?"
                message={`${formatDateAndTimes(drive, phoneTimeZone)}. ${consequence}`}
                onDismiss={() => {
                    setDrive(null)
                }}
                actions={[
                    {
                        label: 'Delete',
                        isDestructive: true,
                        onPress: deleteDrive,
                    },
                ]}
            />
        ),
    }
}
