import type { RecordKind } from '../recordKinds'
import { selectNewlyJoinedMembers } from '../selectors'
import type { Reminder } from '../state'
import { queueRecord, type ActionContext } from './actionContext'
import { createDriveActions } from './driveActions'
import { createFamilyActions } from './familyActions'
import { createTeenActions } from './teenActions'
import { createTimerActions } from './timerActions'

/** The actions that work offline. Each changes the state before it returns. */
export function createLocalActions(context: ActionContext) {
    const { store } = context
    const { getState, commitChange } = store

    return {
        ...createFamilyActions(context),
        ...createTeenActions(context),
        ...createDriveActions(context),
        ...createTimerActions(context),

        loadState: store.loadState,
        retryWrite: store.flushWrites,

        /** Queues a refused record again. */
        retryRecord: (kind: RecordKind, id: string): void => {
            const entry = getState().outbox[kind].get(id)
            if (entry?.status === 'refused')
                queueRecord(store, kind, entry.record)
        },

        selectTeen: (teenId: string): void => {
            commitChange({ settings: { selectedTeenId: teenId } })
        },

        updateReminder: (changes: Partial<Reminder>): void => {
            const reminder = { ...getState().settings.reminder, ...changes }
            commitChange({ settings: { reminder } })
        },

        dismissShareCodePrompt: (): void => {
            commitChange({ settings: { isShareCodePromptDismissed: true } })
        },

        /** Empties `useNewlyJoinedMembers`. */
        acknowledgeJoins: (): void => {
            const latestMember = selectNewlyJoinedMembers(getState()).at(-1)
            if (!latestMember) return
            commitChange({
                settings: { acknowledgedJoinedAt: latestMember.joinedAt },
            })
        },
    }
}
