import { createManualDrive, type NewDriveOptions } from '../../domain/drive'
import {
    evaluateDriveForm,
    type DriveFormErrors,
    type DriveFormValues,
} from '../../domain/driveForm'
import { findDriveLimitError } from '../../domain/limits'
import { findOverlappingDrive, OVERLAP_MESSAGE } from '../../domain/overlap'
import type { Drive } from '../../domain/records'
import {
    createFailure,
    type ActionFailure,
    type ActionResult,
} from '../actionResult'
import { getRecord, listRecords } from '../recordUpdates'
import {
    requireSession,
    selectDrives,
    selectOccupyingDrives,
} from '../selectors'
import type { AppState } from '../state'
import {
    requireRecord,
    saveLowPriorityChange,
    saveRecord,
    type ActionContext,
} from './actionContext'

export interface SaveDriveInput {
    /** The drive that the form opened with: a stored one or the result of `createDriveDraft`. */
    drive: Drive
    initialValues: DriveFormValues
    values: DriveFormValues
    /** Saves even though the drive was deleted meanwhile, which restores it. */
    restoresDeletedDrive?: boolean
}

export type SaveDriveResult =
    | ActionResult<'drive_deleted' | 'drive_limit', { drive: Drive }>
    | (ActionFailure<'invalid_values'> & { errors: DriveFormErrors })

export function findDriveLimitFailure(state: AppState) {
    const message = findDriveLimitError(listRecords(state, 'drives'))
    return message === null ? null : createFailure('drive_limit', message)
}

export function getNewDriveOptions(
    { store, getNowMs }: ActionContext,
    fields: { id: string; teenId: string; supervisorId: string },
): NewDriveOptions {
    const state = store.getState()
    return {
        id: fields.id,
        supervisorId: fields.supervisorId,
        teen: requireRecord(state, 'teens', fields.teenId),
        drives: selectDrives(state, fields.teenId),
        createdBy: requireSession(state).memberId,
        now: new Date(getNowMs()),
    }
}

/**
 * Saves `drive` as ended and not deleted. A phone that missed the starter's End still shows the
 * timer running, so ending another member's drive must not replace that End with a later one.
 */
export function saveEndedDrive(context: ActionContext, drive: Drive): void {
    const state = context.store.getState()
    const isEndingForOtherMember =
        getRecord(state, 'drives', drive.id)?.status === 'running' &&
        drive.createdBy !== requireSession(state).memberId
    const saveDrive = isEndingForOtherMember
        ? saveLowPriorityChange
        : saveRecord
    saveDrive(context, 'drives', { ...drive, deleted: false })
}

export function createDriveActions(context: ActionContext) {
    const { store, createRecordId, getNowMs } = context
    const { getState } = store

    return {
        /** The unsaved drive that Add drive opens with. An empty `supervisorId` leaves the choice open. */
        createDriveDraft: (teenId: string, supervisorId: string): Drive =>
            createManualDrive(
                getNewDriveOptions(context, {
                    id: createRecordId(),
                    teenId,
                    supervisorId,
                }),
            ),

        /**
         * Saves the drive form: adds a draft, edits or moves a drive, or ends a running one.
         * Only the changed fields are applied, onto the newest version.
         */
        saveDrive: (input: SaveDriveInput): SaveDriveResult => {
            const state = getState()
            const stored = getRecord(state, 'drives', input.drive.id)
            if (stored?.deleted && !input.restoresDeletedDrive) {
                return createFailure(
                    'drive_deleted',
                    'This drive was deleted on another phone',
                )
            }
            const limitFailure = stored ? null : findDriveLimitFailure(state)
            if (limitFailure) return limitFailure

            const { initialValues, values } = input
            const newest = stored ?? input.drive
            const teenId =
                values.teenId === initialValues.teenId
                    ? newest.teenId
                    : values.teenId
            const { drive, errors } = evaluateDriveForm({
                drive: newest,
                initialValues,
                values,
                drives: selectOccupyingDrives(state, teenId),
                now: new Date(getNowMs()),
            })
            if (!drive) {
                const [message = ''] = Object.values<string>({ ...errors })
                return { ...createFailure('invalid_values', message), errors }
            }
            saveEndedDrive(context, drive)
            return {
                isOk: true,
                drive: requireRecord(getState(), 'drives', drive.id),
            }
        },

        /** An ended drive moves to Recently deleted. A running one is discarded for good. */
        deleteDrive: (driveId: string): void => {
            const drive = requireRecord(getState(), 'drives', driveId)
            saveRecord(context, 'drives', { ...drive, deleted: true })
        },

        restoreDrive: (
            driveId: string,
        ): ActionResult<'overlap' | 'not_ended'> => {
            const drive = requireRecord(getState(), 'drives', driveId)
            if (!drive.deleted) return { isOk: true }
            if (drive.status === 'running') {
                return createFailure(
                    'not_ended',
                    'A discarded drive can’t be restored',
                )
            }
            const drives = selectOccupyingDrives(getState(), drive.teenId)
            if (findOverlappingDrive(drive, drives, new Date(getNowMs()))) {
                return createFailure('overlap', OVERLAP_MESSAGE)
            }
            saveRecord(context, 'drives', { ...drive, deleted: false })
            return { isOk: true }
        },
    }
}
