import {
    attachDevicePosition,
    createRunningDrive,
    endRunningDrive,
    type Conditions,
} from '../../domain/drive'
import type { Position } from '../../domain/position'
import type { Drive } from '../../domain/records'
import { createFailure, type ActionResult } from '../actionResult'
import { getRecord } from '../recordUpdates'
import {
    selectDriveBreak,
    selectEarlierTripDrives,
    selectRunningDrive,
} from '../selectors'
import {
    requireRecord,
    saveLowPriorityChange,
    saveRecord,
    type ActionContext,
} from './actionContext'
import {
    findDriveLimitFailure,
    getNewDriveOptions,
    saveEndedDrive,
} from './driveActions'

export type RunningDriveChanges = Partial<
    Conditions & Pick<Drive, 'supervisorId'>
>

type StartResult = ActionResult<'drive_limit', { driveId: string }>

const TOO_SHORT = createFailure(
    'too_short',
    'A drive must last at least 1 minute',
)
const TOO_LONG = createFailure(
    'too_long',
    'This drive has run for over 12 hours. Set its end time.',
)

export function createTimerActions(context: ActionContext) {
    const { store, createRecordId, getNowMs } = context
    const { getState } = store
    const getDrive = (driveId: string) =>
        requireRecord(getState(), 'drives', driveId)

    function attachPosition(driveId: string, position: Position | null) {
        const drive = getRecord(getState(), 'drives', driveId)
        if (!position || !drive || drive.deleted) return
        saveLowPriorityChange(
            context,
            'drives',
            attachDevicePosition(drive, position),
        )
    }

    function startTimer(
        fields: { id: string; teenId: string; supervisorId: string },
        conditions?: Conditions,
    ): StartResult {
        const runningDrive = selectRunningDrive(getState(), fields.teenId)
        if (runningDrive) return { isOk: true, driveId: runningDrive.id }
        const limitFailure = findDriveLimitFailure(getState())
        if (limitFailure) return limitFailure

        const options = getNewDriveOptions(context, fields)
        saveRecord(
            context,
            'drives',
            createRunningDrive({ ...options, conditions }),
        )
        context
            .requestPosition()
            .then((position) => {
                attachPosition(fields.id, position)
            })
            .catch(context.reportError)
        return { isOk: true, driveId: fields.id }
    }

    /** Also ends a drive that another phone has just discarded: its hours were driven. */
    function stopTimer(drive: Drive) {
        const result = endRunningDrive(drive, new Date(getNowMs()))
        if (result.outcome === 'ended' && drive.status === 'running') {
            saveEndedDrive(context, result.drive)
        }
        return result.outcome
    }

    function finishBreak(): { driveId: string | null } {
        const driveBreak = selectDriveBreak(getState())
        if (!driveBreak) return { driveId: null }
        const drives = selectEarlierTripDrives(
            getState(),
            driveBreak.nextDriveId,
        )
        store.commitChange({ settings: { driveBreak: null } })
        return { driveId: drives.at(-1)?.id ?? null }
    }

    return {
        /** Starts the timer, or returns the drive that already runs for this teen. */
        startDrive: (teenId: string, supervisorId: string): StartResult => {
            const result = startTimer({
                id: createRecordId(),
                teenId,
                supervisorId,
            })
            if (result.isOk) finishBreak()
            return result
        },

        /** Does nothing once the drive has ended or was discarded. */
        updateRunningDrive: (
            driveId: string,
            changes: RunningDriveChanges,
        ): void => {
            const drive = getDrive(driveId)
            if (drive.status !== 'running' || drive.deleted) return
            saveRecord(context, 'drives', { ...drive, ...changes })
        },

        /**
         * Saves the drive at once and returns the ID to review. A last part under a minute
         * after a break is dropped, and the part before it is the one to review.
         */
        endDrive: (
            driveId: string,
        ): ActionResult<'too_short' | 'too_long', { driveId: string }> => {
            const drive = getDrive(driveId)
            const outcome = stopTimer(drive)
            if (outcome === 'ended') return { isOk: true, driveId }
            if (outcome === 'too_long') return TOO_LONG

            const previousPart = selectEarlierTripDrives(
                getState(),
                driveId,
            ).at(-1)
            if (!previousPart) return TOO_SHORT
            saveRecord(context, 'drives', { ...drive, deleted: true })
            return { isOk: true, driveId: previousPart.id }
        },

        /** Drops a running drive. Does nothing if another phone has ended it meanwhile. */
        discardDrive: (driveId: string): void => {
            const drive = getDrive(driveId)
            if (drive.status !== 'running') return
            saveRecord(context, 'drives', { ...drive, deleted: true })
        },

        /** Saves the drive so far, or drops it if under a minute, and begins a break. */
        pauseDrive: (driveId: string): ActionResult<'too_long'> => {
            const drive = getDrive(driveId)
            if (drive.status !== 'running' || drive.deleted)
                return { isOk: true }
            const driveIds = selectEarlierTripDrives(getState(), driveId).map(
                ({ id }) => id,
            )
            const outcome = stopTimer(drive)
            if (outcome === 'too_long') return TOO_LONG
            if (outcome === 'ended') driveIds.push(driveId)
            else saveRecord(context, 'drives', { ...drive, deleted: true })

            const { teenId, supervisorId, rain, snow, fog } = drive
            const driveBreak = {
                nextDriveId: createRecordId(),
                pausedAt: new Date(getNowMs()).toISOString(),
                teenId,
                supervisorId,
                rain,
                snow,
                fog,
                driveIds,
            }
            store.commitChange({ settings: { driveBreak } })
            return { isOk: true }
        },

        /** Changes the supervisor or conditions with which the break resumes. */
        updateBreak: (changes: RunningDriveChanges): void => {
            const driveBreak = selectDriveBreak(getState())
            if (!driveBreak) return
            store.commitChange({
                settings: { driveBreak: { ...driveBreak, ...changes } },
            })
        },

        /** Starts the trip's next drive, or returns the one that another phone has started. */
        resumeDrive: (): StartResult | ActionResult<'no_break', never> => {
            const { driveBreak } = getState().settings
            if (!driveBreak)
                return createFailure('no_break', 'This break has already ended')
            const id = driveBreak.nextDriveId
            if (getRecord(getState(), 'drives', id))
                return { isOk: true, driveId: id }

            const result = startTimer({ ...driveBreak, id }, driveBreak)
            if (result.isOk && result.driveId !== id) finishBreak()
            return result
        },

        /** Ends the trip during a break. Returns its last saved drive, if it has one. */
        finishBreak,
    }
}
