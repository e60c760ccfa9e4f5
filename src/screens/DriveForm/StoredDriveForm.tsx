import { useRouter } from 'expo-router'
import { useState } from 'react'

import { AppButton } from '../../components/AppButton'
import { HeaderAction } from '../../components/HeaderAction'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useActions } from '../../context/StoreProvider'
import type { Drive } from '../../domain/records'
import { useDeleteDrive } from '../../hooks/useDeleteDrive'
import { useDiscardGuard } from '../../hooks/useDiscardGuard'
import { useGoBack } from '../../hooks/useGoBack'
import { useTeens } from '../../store/hooks'
import { DriveFormLayout } from './DriveFormLayout'
import { DriveHistory } from './DriveHistory'
import { DriveNotice } from './DriveNotice'
import { useDriveForm } from './useDriveForm'
import { useDriveSaving } from './useDriveSaving'

interface StoredDriveFormProps {
    drive: Drive
    /** True right after End. */
    isReview: boolean
    /** The minutes of the same trip that were saved before a break. */
    earlierMinutes: number
}

export function StoredDriveForm({
    drive,
    isReview,
    earlierMinutes,
}: StoredDriveFormProps) {
    const router = useRouter()
    const goBack = useGoBack()
    const showSnackbar = useSnackbar()
    const { selectTeen } = useActions()
    const teens = useTeens()
    const [wasRunning] = useState(drive.status === 'running')
    const isEndOfTrip = isReview || wasRunning
    const [isClosing, setIsClosing] = useState(false)
    // A suggested end for a forgotten timer could be saved unread, so the field starts empty.
    const form = useDriveForm(
        drive,
        drive.status === 'running' ? { endTime: '' } : {},
    )
    const { saveDrive, longDriveDialog } = useDriveSaving(form, isReview)
    const { discardDialog, allowLeaving } = useDiscardGuard(form.hasChanges)

    const closeForm = () => {
        setIsClosing(true)
        allowLeaving()
        if (isEndOfTrip) router.dismissTo('/')
        else goBack()
    }
    const { confirmDelete, deleteDialog } = useDeleteDrive(closeForm)

    const finishSave = (savedDrive: Drive) => {
        const teen = teens.find(({ id }) => id === savedDrive.teenId)
        if (teen && teen.id !== drive.teenId)
            showSnackbar(`Moved to ${teen.name}’s log`)
        // Home opens next, where on another teen's log the drive would look lost.
        if (isEndOfTrip) selectTeen(savedDrive.teenId)
        closeForm()
    }

    // This phone's own Delete also marks the drive, while the screen is closing.
    const isDeleted = drive.deleted && !isClosing
    const editTitle = isReview ? 'Drive review' : 'Edit drive'

    return (
        <DriveFormLayout
            title={wasRunning ? 'Set end time' : editTitle}
            form={form}
            earlierMinutes={earlierMinutes}
            headerAction={
                !isDeleted && (
                    <HeaderAction
                        icon="trash-can-outline"
                        label="Delete drive"
                        onPress={() => {
                            confirmDelete(drive)
                        }}
                    />
                )
            }
            notice={<DriveNotice driveId={drive.id} isDeleted={isDeleted} />}
            details={
                !isDeleted && <DriveHistory drive={drive} isReview={isReview} />
            }
            onTeenChange={(teenId) => {
                form.changeValues({ teenId })
            }}
            buttons={
                <AppButton
                    size="large"
                    label={isDeleted ? 'Restore and save' : 'Save'}
                    onPress={() => {
                        if (!isClosing) saveDrive(finishSave)
                    }}
                />
            }
        >
            {longDriveDialog}
            {deleteDialog}
            {discardDialog}
        </DriveFormLayout>
    )
}
