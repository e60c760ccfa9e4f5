import type { ApiResult } from '../api/sendRequest'
import { getOrCreate } from '../domain/cache'
import type { Family } from '../domain/records'
import {
    createFailure,
    type ActionFailure,
    type ActionResult,
} from '../store/actionResult'
import { requireSession } from '../store/selectors'
import type { Session } from '../store/state'
import { listUnsentRecords, type UnsentRecord } from '../store/unsentRecords'
import {
    ACCESS_ENDED,
    NO_CONNECTION,
    toActionFailure,
    type ServerFailureCode,
} from './actionFailures'
import { joinFamily, type JoinInput } from './joinFamily'
import type { OutboxPusher } from './outboxPusher'
import { pullChanges } from './pullChanges'
import {
    createApi,
    getCurrentSession,
    updateSession,
    type SyncContext,
} from './syncContext'

export type LeaveResult =
    | ActionResult<'last_adult' | ServerFailureCode>
    | (ActionFailure<'unsent_records'> & { records: UnsentRecord[] })

export type DeleteFamilyResult = ActionResult<
    'adults_only' | 'other_adults_remain' | ServerFailureCode
>

const CODE_CHANGE_CODES = [
    'adults_only',
    'cannot_remove_self',
    'member_not_found',
] as const
export type CodeChangeResult = ActionResult<
    (typeof CODE_CHANGE_CODES)[number] | ServerFailureCode
>

interface OnlineActionContext extends SyncContext {
    createRecordId: () => string
    pusher: OutboxPusher
    eraseCopy: () => void
}

/** A call with the same arguments as one under way, as from a double tap, shares its result. */
function shareConcurrentCalls<Arguments extends unknown[], Result>(
    action: (...actionArguments: Arguments) => Promise<Result>,
) {
    const activeCalls = new Map<string, Promise<Result>>()
    return (...actionArguments: Arguments): Promise<Result> => {
        const key = JSON.stringify(actionArguments)
        return getOrCreate(activeCalls, key, () =>
            action(...actionArguments).finally(() => activeCalls.delete(key)),
        )
    }
}

/** The actions that need the server. A failure changes nothing on this phone. */
export function createOnlineActions(context: OnlineActionContext) {
    const { store, pusher } = context
    const getSession = () => requireSession(store.getState())

    /** The server must know the family and its members before it can act on them. */
    async function pushOutbox() {
        const outcome = await pusher.pushOutbox()
        if (outcome === 'access_ended') return ACCESS_ENDED
        return outcome === 'unreachable' || !store.getState().session?.code
            ? NO_CONNECTION
            : null
    }

    async function changeCode(
        send: () => Promise<ApiResult<Family>>,
    ): Promise<CodeChangeResult> {
        const session = getSession()
        const pushFailure = await pushOutbox()
        if (pushFailure) return pushFailure
        const result = await send()
        if (!result.isOk) return toActionFailure(result, CODE_CHANGE_CODES)
        updateSession(store, session, { code: result.data.code })
        await pullChanges(context)
        return { isOk: true }
    }

    async function removeMember(memberId: string) {
        const { code } = getSession()
        const api = createApi(context)
        const result = await api.removeMember(memberId)
        // The server keeps the code for a member who has just left, but that member knows it.
        return result.isOk && result.data.code === code
            ? api.replaceCode()
            : result
    }

    async function endOwnAccess(
        session: Session,
        send: () => Promise<ApiResult<unknown>>,
        canErase: () => boolean,
    ) {
        store.connection.setState({ isLeaving: true })
        const result = await send()
        if (result.isOk && getCurrentSession(store, session)) {
            if (canErase()) context.eraseCopy()
            else updateSession(store, session, { hasAccessEnded: true })
        }
        store.connection.setState({ isLeaving: false })
        return result
    }

    async function leaveFamily(options?: {
        discardsUnsentRecords: boolean
    }): Promise<LeaveResult> {
        const session = getSession()
        const pushFailure = await pushOutbox()
        if (pushFailure) return pushFailure
        const records = listUnsentRecords(store.getState().outbox)
        if (records.length > 0 && !options?.discardsUnsentRecords) {
            const message =
                'Some changes couldn’t be synced and will be lost if you leave.'
            return { ...createFailure('unsent_records', message), records }
        }
        const result = await endOwnAccess(
            session,
            createApi(context).leaveFamily,
            // A record saved during the request is kept, behind the Access ended screen.
            () =>
                listUnsentRecords(store.getState().outbox).length <=
                records.length,
        )
        return result.isOk
            ? { isOk: true }
            : toActionFailure(result, ['last_adult'])
    }

    async function deleteFamily(): Promise<DeleteFamilyResult> {
        const session = getSession()
        const pushFailure = session.code === null ? await pushOutbox() : null
        if (pushFailure) return pushFailure
        const result = await endOwnAccess(
            session,
            createApi(context).deleteFamily,
            () => true,
        )
        if (result.isOk) return { isOk: true }
        return toActionFailure(result, ['adults_only', 'other_adults_remain'])
    }

    return {
        /** Resolves before the records arrive: see `useIsFirstSyncPending`. Also joins again after access ended. */
        joinFamily: shareConcurrentCalls((input: JoinInput) =>
            joinFamily(context, input),
        ),
        /** Sends pending records, then leaves and erases this phone's copy. */
        leaveFamily: shareConcurrentCalls(leaveFamily),
        /** Erases the family from the server and from this phone. */
        deleteFamily: shareConcurrentCalls(deleteFamily),
        /** Also replaces the code. */
        removeMember: shareConcurrentCalls((memberId: string) =>
            changeCode(() => removeMember(memberId)),
        ),
        replaceCode: shareConcurrentCalls(() =>
            changeCode(createApi(context).replaceCode),
        ),
    }
}
