import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { AppButton } from '../../components/AppButton'
import { ButtonRow } from '../../components/ButtonRow'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useActions } from '../../context/StoreProvider'
import { toDriveFormValues, type DriveFormValues } from '../../domain/driveForm'
import { getDriveTimes } from '../../domain/driveTimes'
import { formatWeekdayDate } from '../../domain/formatDate'
import { formatDuration } from '../../domain/formatDuration'
import { findOverlappingDrive } from '../../domain/overlap'
import type { Drive } from '../../domain/records'
import { useDiscardGuard } from '../../hooks/useDiscardGuard'
import { useGoBack } from '../../hooks/useGoBack'
import { useOccupyingDrives, useOwnMember } from '../../store/hooks'
import { isDoubleTap } from '../common/isDoubleTap'
import { DriveFormLayout } from './DriveFormLayout'
import { useDriveForm } from './useDriveForm'
import { useDriveSaving } from './useDriveSaving'

const EMPTY_TIMES = { startTime: '', endTime: '' }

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
    const drives = useOccupyingDrives(initialTeenId)
    // The form would open with an error if its suggested times overlapped the latest drive.
    const [presets, setPresets] = useState<Partial<DriveFormValues>>(() =>
        findOverlappingDrive(draft, drives, new Date()) ? EMPTY_TIMES : {},
    )
    const [previousSaveMs, setPreviousSaveMs] = useState(-Infinity)

    return (
        <DraftForm
            key={draft.id}
            draft={draft}
            presets={presets}
            previousSaveMs={previousSaveMs}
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
                setPresets({ date, ...EMPTY_TIMES })
                setPreviousSaveMs(Date.now())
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
    /** When "Save and add another" opened this draft. */
    previousSaveMs: number
    onTeenChange: (teenId: string) => void
    onAddAnother: (savedDrive: Drive) => void
}

function DraftForm({
    draft,
    presets,
    previousSaveMs,
    onTeenChange,
    onAddAnother,
}: DraftFormProps) {
    const { selectTeen } = useActions()
    const goBack = useGoBack()
    const showSnackbar = useSnackbar()
    const form = useDriveForm(draft, presets)
    const { saveDrive, longDriveDialog } = useDriveSaving(form)
    const { discardDialog, allowLeaving } = useDiscardGuard(form.hasChanges)
    const [isClosing, setIsClosing] = useState(false)

    const saveAndContinue = (onSaved: (drive: Drive) => void) => {
        // A second tap can arrive while the screen is closing, or on the next, empty form.
        if (isClosing) return
        if (!form.hasChanges && isDoubleTap(previousSaveMs)) return
        saveDrive((drive) => {
            const date = formatWeekdayDate(getDriveTimes(drive).date)
            showSnackbar(`Added ${formatDuration(drive.minutes)} on ${date}`)
            // On another teen's log, the new drive would look lost.
            selectTeen(drive.teenId)
            onSaved(drive)
        })
    }

    const closeForm = () => {
        setIsClosing(true)
        allowLeaving()
        goBack()
    }

    const buttons = (
        <ButtonRow>
            <AppButton
                compact
                size="large"
                mode="contained-tonal"
                label="Save and add another"
                labelStyle={styles.secondaryLabel}
                onPress={() => {
                    saveAndContinue(onAddAnother)
                }}
            />
            <AppButton
                size="large"
                label="Save"
                onPress={() => {
                    saveAndContinue(closeForm)
                }}
            />
        </ButtonRow>
    )

    return (
        <DriveFormLayout
            title="Add drive"
            form={form}
            buttons={buttons}
            onTeenChange={onTeenChange}
        >
            {longDriveDialog}
            {discardDialog}
        </DriveFormLayout>
    )
}

const styles = StyleSheet.create({
    secondaryLabel: { fontSize: 15 },
})
