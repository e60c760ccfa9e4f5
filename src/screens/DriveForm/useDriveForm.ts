import { useState } from 'react'

import {
    evaluateDriveForm,
    getDriveFormChanges,
    toDriveFormValues,
    type DriveFormErrors,
    type DriveFormValues,
} from '../../domain/driveForm'
import type { Drive } from '../../domain/records'
import { useNow } from '../../hooks/useNow'
import { useOccupyingDrives } from '../../store/hooks'

/** Before the first Save, a field that is still empty is not at fault. */
function omitEmptyFieldErrors(
    errors: DriveFormErrors,
    values: DriveFormValues,
): DriveFormErrors {
    return {
        ...errors,
        startTime: values.startTime ? errors.startTime : undefined,
        endTime: values.endTime ? errors.endTime : undefined,
        supervisorId: undefined,
    }
}

/**
 * Holds only what the user changed, so every other field follows the newest version of `drive`.
 * `presets` replace values of `drive` without counting as changes; an empty time must be chosen.
 */
export function useDriveForm(drive: Drive, presets: Partial<DriveFormValues>) {
    const now = useNow()
    const [changes, setChanges] = useState<Partial<DriveFormValues>>({})
    const [hasTriedSave, setHasTriedSave] = useState(false)

    const initialValues = toDriveFormValues(drive)
    const presetValues = { ...initialValues, ...presets }
    const values = { ...presetValues, ...changes }
    const drives = useOccupyingDrives(values.teenId)
    const input = { drive, initialValues, values }
    const result = evaluateDriveForm({ ...input, drives, now })

    return {
        input,
        values,
        result,
        hasTriedSave,
        hasChanges: Object.keys(changes).length > 0,
        hasTimeChanges: ['date', 'startTime', 'endTime'].some(
            (name) => name in changes,
        ),
        errors: hasTriedSave
            ? result.errors
            : omitEmptyFieldErrors(result.errors, values),
        changeValues: (newValues: Partial<DriveFormValues>) => {
            setChanges((previous) =>
                getDriveFormChanges(
                    { ...presetValues, ...previous, ...newValues },
                    presetValues,
                ),
            )
        },
        markSaveTried: () => {
            setHasTriedSave(true)
        },
    }
}

export type DriveForm = ReturnType<typeof useDriveForm>
