import { findMemberLimitError } from '../../domain/limits'
import type { Role } from '../../domain/records'
import { isSameName } from '../../domain/textInput'
import { createFailure, type ActionResult } from '../actionResult'
import { createUnconfirmedState, listRecords } from '../recordUpdates'
import {
    requireSession,
    selectActiveAdults,
    selectSelectedTeen,
} from '../selectors'
import {
    createSession,
    DEFAULT_SETTINGS,
    type AppState,
    type Settings,
} from '../state'
import { requireRecord, saveRecord, type ActionContext } from './actionContext'
import { createMember, createTeen } from './newRecords'

/** The reminder outlives a family: its notification ID is needed to cancel it. */
export function resetFamilySettings(state: AppState): Settings {
    return { ...DEFAULT_SETTINGS, reminder: state.settings.reminder }
}

/** Every name passed here is the result of `parseName`. */
export function createFamilyActions(context: ActionContext) {
    const { store, createRecordId } = context
    const { getState } = store

    return {
        /** Creates the family with its first teen, who has no goal yet. A teen creator is linked. */
        createFamily: (input: {
            name: string
            role: Role
            teenName: string
        }): { teenId: string } => {
            const existingTeen = selectSelectedTeen(getState())
            if (existingTeen) return { teenId: existingTeen.id }
            if (getState().session) {
                throw new Error('createFamily requires a phone with no family')
            }

            const { name, role, teenName } = input
            const familyId = createRecordId()
            const member = createMember(context, {
                familyId,
                name,
                role,
                hasDevice: true,
            })
            const teen = createTeen(context, {
                familyId,
                name: teenName,
                memberId: role === 'teen' ? member.id : null,
            })
            store.commitChange({
                session: createSession({
                    copyId: createRecordId(),
                    familyId,
                    memberId: member.id,
                }),
                settings: {
                    ...resetFamilySettings(getState()),
                    selectedTeenId: teen.id,
                },
                records: {
                    members: [createUnconfirmedState(member)],
                    teens: [createUnconfirmedState(teen)],
                },
            })
            return { teenId: teen.id }
        },

        /** Adds an adult without a phone, or returns the active adult who has this name. */
        addSupervisor: (
            name: string,
        ): ActionResult<'member_limit', { memberId: string }> => {
            const state = getState()
            const matchingAdult = selectActiveAdults(state).find((adult) =>
                isSameName(adult.name, name),
            )
            if (matchingAdult) return { isOk: true, memberId: matchingAdult.id }
            const limitError = findMemberLimitError(state.lists.members)
            if (limitError) return createFailure('member_limit', limitError)

            const { familyId } = requireSession(state)
            const member = createMember(context, {
                familyId,
                name,
                role: 'adult',
                hasDevice: false,
            })
            saveRecord(context, 'members', member)
            return { isOk: true, memberId: member.id }
        },

        /** A name identifies a member on a new phone, so it must be unique within a role. */
        renameMember: (
            memberId: string,
            name: string,
        ): ActionResult<'duplicate_name'> => {
            const member = requireRecord(getState(), 'members', memberId)
            const isTaken = getState().lists.members.some(
                (other) =>
                    other.id !== memberId &&
                    other.active &&
                    other.role === member.role &&
                    isSameName(other.name, name),
            )
            if (isTaken)
                return createFailure(
                    'duplicate_name',
                    `${name} is already in this family`,
                )
            saveRecord(context, 'members', { ...member, name })
            return { isOk: true }
        },

        /** After access has ended: uploads every record to a new family that has only this phone. */
        startFamilyFromCopy: (): void => {
            const state = getState()
            const { hasAccessEnded, memberId, clockOffsetMs } =
                requireSession(state)
            if (!hasAccessEnded) return

            const familyId = createRecordId()
            const moveRecord = <Value extends { id: string }>(record: Value) =>
                createUnconfirmedState({ ...record, familyId })
            store.commitChange({
                session: createSession({
                    copyId: createRecordId(),
                    familyId,
                    memberId,
                    clockOffsetMs,
                }),
                records: {
                    members: state.lists.members.map((member) =>
                        moveRecord({
                            ...member,
                            active: member.active || member.id === memberId,
                            hasDevice: member.id === memberId,
                        }),
                    ),
                    teens: state.lists.teens.map(moveRecord),
                    drives: listRecords(state, 'drives').map(moveRecord),
                    skillTicks: state.lists.skillTicks.map((tick) =>
                        createUnconfirmedState(tick),
                    ),
                },
                settings: { isShareCodePromptDismissed: false },
            })
        },

        /** Erases the family from this phone only, unsent records included. */
        eraseCopy: (): void => {
            store.commitChange({
                session: null,
                settings: resetFamilySettings(getState()),
            })
        },
    }
}
