import { chooseTeenTimeZone } from '../../domain/goal'
import { findTeenLimitError } from '../../domain/limits'
import type { Teen } from '../../domain/records'
import { getSkillTickId } from '../../domain/skills'
import { isSameName } from '../../domain/textInput'
import { createFailure, type ActionResult } from '../actionResult'
import { getRecord } from '../recordUpdates'
import { requireSession, selectRunningDrive, selectTeens } from '../selectors'
import {
    requireRecord,
    saveLowPriorityChange,
    saveRecord,
    type ActionContext,
} from './actionContext'
import { createTeen } from './newRecords'

/** The goal, the permit date and the earlier hours. */
export type TeenChanges = Partial<
    Omit<
        Teen,
        | 'id'
        | 'familyId'
        | 'name'
        | 'memberId'
        | 'timeZone'
        | 'deleted'
        | 'updatedAt'
    >
>

/** Every name passed here is the result of `parseName`. */
export function createTeenActions(context: ActionContext) {
    const { store } = context
    const { getState } = store
    const getTeen = (teenId: string) =>
        requireRecord(getState(), 'teens', teenId)

    function findNameFailure(name: string, ownTeenId?: string) {
        const isTaken = selectTeens(getState()).some(
            (teen) => teen.id !== ownTeenId && isSameName(teen.name, name),
        )
        return isTaken
            ? createFailure('duplicate_name', `${name} already has a log`)
            : null
    }

    function findLimitFailure() {
        const message = findTeenLimitError(getState().lists.teens)
        return message === null ? null : createFailure('teen_limit', message)
    }

    return {
        /** Adds a teen with no goal and selects them. */
        addTeen: (
            name: string,
        ): ActionResult<
            'duplicate_name' | 'teen_limit',
            { teenId: string }
        > => {
            const failure = findNameFailure(name) ?? findLimitFailure()
            if (failure) return failure
            const { familyId } = requireSession(getState())
            const teen = createTeen(context, { familyId, name, memberId: null })
            saveRecord(context, 'teens', teen)
            store.commitChange({ settings: { selectedTeenId: teen.id } })
            return { isOk: true, teenId: teen.id }
        },

        renameTeen: (
            teenId: string,
            name: string,
        ): ActionResult<'duplicate_name'> => {
            const failure = findNameFailure(name, teenId)
            if (failure) return failure
            saveRecord(context, 'teens', { ...getTeen(teenId), name })
            return { isOk: true }
        },

        /** Applies `changes` onto the newest version. Another goal also chooses the time zone. */
        updateTeen: (teenId: string, changes: TeenChanges): void => {
            const previous = getTeen(teenId)
            const teen = { ...previous, ...changes }
            if (
                teen.goalType !== previous.goalType ||
                teen.stateCode !== previous.stateCode
            ) {
                teen.timeZone = chooseTeenTimeZone(teen, context.getTimeZone())
            }
            saveRecord(context, 'teens', teen)
        },

        /**
         * Makes this log the member's only one. Null unlinks it. A goal or earlier hours saved
         * offline on another phone matter more than a link, which is asked for again.
         */
        linkTeen: (teenId: string, memberId: string | null): void => {
            for (const teen of getState().lists.teens) {
                if (teen.id === teenId) {
                    saveLowPriorityChange(context, 'teens', {
                        ...teen,
                        memberId,
                    })
                } else if (teen.memberId === memberId) {
                    saveLowPriorityChange(context, 'teens', {
                        ...teen,
                        memberId: null,
                    })
                }
            }
            if (memberId === requireSession(getState()).memberId) {
                store.commitChange({ settings: { selectedTeenId: teenId } })
            }
        },

        /** Hides the teen. Their drives and ticks return with `restoreTeen`. */
        removeTeen: (teenId: string): ActionResult<'drive_running'> => {
            const teen = getTeen(teenId)
            if (selectRunningDrive(getState(), teenId)) {
                return createFailure(
                    'drive_running',
                    `End ${teen.name}’s drive first`,
                )
            }
            saveRecord(context, 'teens', { ...teen, deleted: true })
            return { isOk: true }
        },

        restoreTeen: (teenId: string): ActionResult<'teen_limit'> => {
            const teen = getTeen(teenId)
            const failure = teen.deleted ? findLimitFailure() : null
            if (failure) return failure
            saveRecord(context, 'teens', { ...teen, deleted: false })
            return { isOk: true }
        },

        /** Records this phone's member and the time, unless the skill already has this state. */
        setSkillDone: (
            teenId: string,
            skillKey: string,
            isDone: boolean,
        ): void => {
            const id = getSkillTickId(teenId, skillKey)
            const wasDone =
                getRecord(getState(), 'skillTicks', id)?.done ?? false
            if (wasDone === isDone) return
            saveRecord(context, 'skillTicks', {
                id,
                teenId,
                skillKey,
                done: isDone,
                byMemberId: requireSession(getState()).memberId,
                at: new Date(context.getNowMs()).toISOString(),
            })
        },
    }
}
