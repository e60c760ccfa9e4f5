import { useState } from 'react'

import { AppButton } from '../../components/AppButton'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useActions } from '../../context/StoreProvider'
import { toDriveFormValues, type DriveFormValues } from '../../domain/driveForm'
import { getDriveTimes } from '../../domain/driveTimes'
import { formatWeekdayDate } from '../../domain/formatDate'
import { formatDuration } from '../../domain/formatDuration'
import type { Drive } from '../../domain/records'
import { useDiscardGuard } from '../../hooks/useDiscardGuard'
import { useGoBack } from '../../hooks/useGoBack'
import { useOwnMember } from '../../store/hooks'
import { DriveFormLayout } from './DriveFormLayout'
import { useDriveForm } from './useDriveForm'
import { useDriveSaving } from './useDriveSaving'

interface AddDriveFormProps {
    initialTeenId: string
}

export function AddDriveForm({ initialTeenId }: AddDriveFormProps) {
    const { createDriveDraft } = useActions()
    const ownMember = useOwnMember()
    const [draft, setDraft] = useState(() =>
        createDriveDraft(
            initialTeenId,
            ownMember?.role === 'adult' ? ownMember.id : '',
        ),
    )
    const [presets, setPresets] = useState<Partial<DriveFormValues>>({})

    return (
        <DraftForm
            key={draft.id}
            draft={draft}
            presets={presets}
            onTeenChange={(teenId) => {
                // A draft carries its teen's time zone and position.
                setDraft({
                    ...createDriveDraft(teenId, draft.supervisorId),
                    id: draft.id,
                })
            }}
            onAddAnother={(savedDrive) => {
                // Rows of a paper log are close in date, but their times have nothing in common.
                const { date } = toDriveFormValues(savedDrive)
                setPresets({ date, startTime: '', endTime: '' })
                setDraft(
                    createDriveDraft(
                        savedDrive.teenId,
                        savedDrive.supervisorId,
                    ),
                )
            }}
        />
    )
}

interface DraftFormProps {
    draft: Drive
    presets: Partial<DriveFormValues>
    onTeenChange: (teenId: string) => void
    onAddAnother: (savedDrive: Drive) => void
}

function DraftForm({
    draft,
    presets,
    onTeenChange,
    onAddAnother,
}: DraftFormProps) {
    const goBack = useGoBack()
    const showSnackbar = useSnackbar()
    const form = useDriveForm(draft, presets)
    const { saveDrive, longDriveDialog } = useDriveSaving(form)
    const { discardDialog, allowLeaving } = useDiscardGuard(form.hasChanges)
    const [isClosing, setIsClosing] = useState(false)

    const confirmSaved = (drive: Drive) => {
        const date = formatWeekdayDate(getDriveTimes(drive).date)
        showSnackbar(`Added ${formatDuration(drive.minutes)} on ${date}`)
    }

    return (
        <DriveFormLayout
            title="Add drive"
            form={form}
            isClosing={isClosing}
            // The suggested times may overlap the drive that just ended, through no fault of the user.
            hasErrorsHidden={!form.hasChanges && !form.hasTriedSave}
            onTeenChange={onTeenChange}
            onSave={() => {
                saveDrive((drive) => {
                    setIsClosing(true)
                    confirmSaved(drive)
                    allowLeaving()
                    goBack()
                })
            }}
            details={
                <AppButton
                    mode="outlined"
                    icon="plus"
                    label="Save and add another"
                    onPress={() => {
                        saveDrive((drive) => {
                            confirmSaved(drive)
                            onAddAnother(drive)
                        })
                    }}
                />
            }
        >
            {longDriveDialog}
            {discardDialog}
        </DriveFormLayout>
    )
}
