import { useState } from 'react'
import { Keyboard } from 'react-native'

import { useSnackbar } from '../../context/SnackbarProvider'
import { useActions } from '../../context/StoreProvider'
import { isLongDrive } from '../../domain/drive'
import type { Drive } from '../../domain/records'
import { LongDriveDialog } from './LongDriveDialog'
import type { DriveForm } from './useDriveForm'

type SavedListener = (drive: Drive) => void

/**
 * Saves the form, and asks once about the end time of a drive over 4 hours. End has already
 * saved a timed drive and Save may never be tapped, so `isCheckedOnOpen` asks at once.
 */
export function useDriveSaving(form: DriveForm, isCheckedOnOpen = false) {
    const actions = useActions()
    const showSnackbar = useSnackbar()
    const [hasCheckedEndTime, setHasCheckedEndTime] = useState(false)
    const [openCheck, setOpenCheck] = useState<{
        onSaved?: SavedListener
    } | null>(isCheckedOnOpen && isLongDrive(form.input.drive) ? {} : null)
    const { preview } = form.result

    const commitDrive = (onSaved: SavedListener) => {
        // The form shows a deletion, and its button then reads "Restore and save".
        const result = actions.saveDrive({
            ...form.input,
            restoresDeletedDrive: form.input.drive.deleted,
        })
        if (result.isOk) onSaved(result.drive)
        else showSnackbar(result.message)
    }

    const closeCheck = () => {
        setHasCheckedEndTime(true)
        setOpenCheck(null)
    }

    return {
        saveDrive: (onSaved: SavedListener) => {
            Keyboard.dismiss()
            form.markSaveTried()
            const { drive } = form.result
            if (!drive) return
            if (form.hasTimeChanges && isLongDrive(drive) && !hasCheckedEndTime)
                setOpenCheck({ onSaved })
            else commitDrive(onSaved)
        },
        longDriveDialog: openCheck && preview && (
            <LongDriveDialog
                drive={preview}
                onDismiss={closeCheck}
                onConfirm={() => {
                    closeCheck()
                    if (openCheck.onSaved) commitDrive(openCheck.onSaved)
                }}
            />
        ),
    }
}
