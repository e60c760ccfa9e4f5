import { createManualDrive } from '../src/domain/drive'
import { evaluateDriveForm, toDriveFormValues } from '../src/domain/driveForm'
import { buildTeen } from './builders'

const NOW = new Date('2027-01-10T15:00:20-05:00')

export function createDraft({
    teen = buildTeen(),
    drives = [],
    now = NOW,
} = {}) {
    return createManualDrive({
        id: 'draft',
        teen,
        drives,
        supervisorId: 'dana',
        createdBy: 'dana',
        now,
    })
}

export function editDrive(
    drive,
    changes,
    { drives = [], newestDrive = drive } = {},
) {
    const initialValues = toDriveFormValues(drive)
    return evaluateDriveForm({
        drive: newestDrive,
        initialValues,
        values: { ...initialValues, ...changes },
        drives,
        now: NOW,
    })
}

export function addDrive(date, startTime, endTime, options = {}) {
    return editDrive(
        createDraft(options),
        { date, startTime, endTime },
        options,
    )
}
