import {
    MS_PER_DAY,
    MS_PER_HOUR,
    MS_PER_MINUTE,
} from '../../../src/domain/localDate'
import { SKILLS } from '../../../src/domain/skills'
import { listRecords } from '../../../src/store/recordUpdates'
import { selectActiveAdults, selectTeens } from '../../../src/store/selectors'

export function pickItem(items, choice: number) {
    return items[choice % items.length]
}

/** Runs `action` while the phone's clock shows `timeMs`, since a schedule cannot wait for a drive. */
function runAtTime(phone, timeMs: number, action) {
    const { clockErrorMs } = phone
    phone.clockErrorMs = timeMs - Date.now()
    const result = action()
    phone.clockErrorMs = clockErrorMs
    return result
}

function createChoices({ phone, choice, stepIndex }) {
    const state = phone.client.getState()
    const drives = listRecords(state, 'drives').sort((a, b) =>
        a.start.localeCompare(b.start),
    )
    return {
        actions: phone.client.actions,
        teenId: pickItem(selectTeens(state), choice).id,
        supervisorId: pickItem(selectActiveAdults(state), choice).id,
        runningDrive: pickItem(state.lists.runningDrives, choice),
        // Among the first few, so that phones often edit the same drive.
        endedDrive: pickItem(
            drives.filter(({ status }) => status === 'done').slice(0, 3),
            choice,
        ),
        // Each step has its own hour, so that drives rarely overlap.
        stepTimeMs: Date.now() - 10 * MS_PER_DAY + stepIndex * MS_PER_HOUR,
    }
}

const USER_ACTIONS = {
    startDrive({ phone }, { actions, teenId, supervisorId, stepTimeMs }) {
        runAtTime(phone, stepTimeMs, () =>
            actions.startDrive(teenId, supervisorId),
        )
    },
    tagRunningDrive(_step, { actions, runningDrive }) {
        if (runningDrive)
            actions.updateRunningDrive(runningDrive.id, {
                rain: !runningDrive.rain,
            })
    },
    endDrive({ phone, choice }, { actions, runningDrive }) {
        if (!runningDrive) return
        const endMs =
            Date.parse(runningDrive.start) + (5 + (choice % 20)) * MS_PER_MINUTE
        runAtTime(phone, endMs, () => actions.endDrive(runningDrive.id))
    },
    discardDrive(_step, { actions, runningDrive }) {
        if (runningDrive) actions.discardDrive(runningDrive.id)
    },
    addDrive({ phone }, { actions, teenId, supervisorId, stepTimeMs }) {
        const draft = runAtTime(phone, stepTimeMs, () =>
            actions.createDriveDraft(teenId, supervisorId),
        )
        phone.client.saveDriveForm(draft)
    },
    editDrive({ phone, stepIndex }, { endedDrive, supervisorId }) {
        if (endedDrive)
            phone.client.saveDriveForm(endedDrive, {
                note: `Step ${stepIndex}`,
                supervisorId,
            })
    },
    deleteOrRestoreDrive(_step, { actions, endedDrive }) {
        if (endedDrive?.deleted) actions.restoreDrive(endedDrive.id)
        else if (endedDrive) actions.deleteDrive(endedDrive.id)
    },
    tickSkill({ choice, stepIndex }, { actions, teenId }) {
        actions.setSkillDone(
            teenId,
            pickItem(SKILLS.slice(0, 3), choice).key,
            stepIndex % 3 > 0,
        )
    },
    changeGoal({ choice }, { actions, teenId }) {
        actions.updateTeen(teenId, {
            goalType: 'state',
            stateCode: pickItem(['TX', 'CA', 'NC', 'AK', 'PA'], choice),
        })
    },
    addSupervisorOrTeen({ choice, stepIndex }, { actions }) {
        // Two names each, which keeps three offline phones within the limits.
        if (choice % 2 === 0) actions.addSupervisor(`Adult ${stepIndex % 2}`)
        else actions.addTeen(`Teen ${stepIndex % 2}`)
    },
}

const DRIVE_ACTION_NAMES = [
    'startDrive',
    'endDrive',
    'addDrive',
    'editDrive',
    'editDrive',
]

/** Actions on drives are listed more than once, which makes them more frequent. */
export const USER_ACTION_NAMES = [
    ...Object.keys(USER_ACTIONS),
    ...DRIVE_ACTION_NAMES,
]

export function runUserAction(step) {
    USER_ACTIONS[step.actionName](step, createChoices(step))
}
