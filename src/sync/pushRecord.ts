import type { ApiClient } from '../api/apiClient'
import type { ApiFailure, ApiResult } from '../api/sendRequest'
import { queueRecord, requireRecord } from '../store/actions/actionContext'
import type { Store } from '../store/createStore'
import type { RecordKind, RecordTypes } from '../store/recordKinds'
import { createOutboxEntry, getRecordState } from '../store/recordUpdates'
import { requireSession } from '../store/selectors'
import type { Session } from '../store/state'
import { createTimestamp, getTimestamp, withTimestamp } from '../store/versions'
import type { OutboxItem } from './outboxOrder'
import { pullChanges } from './pullChanges'
import {
    createApi,
    getCurrentSession,
    updateSession,
    type SyncContext,
} from './syncContext'

/** `settled`: the version that was sent needs no further push. */
export type PushOutcome = 'settled' | Exclude<ApiFailure['type'], 'refused'>

function sendRecord<Kind extends RecordKind>(
    api: ApiClient,
    kind: Kind,
    record: RecordTypes[Kind],
) {
    const senders: {
        [Key in RecordKind]: (
            value: RecordTypes[Key],
        ) => Promise<ApiResult<unknown>>
    } = {
        members: api.putMember,
        teens: api.putTeen,
        drives: api.putDrive,
        skillTicks: api.putSkillTick,
    }
    return senders[kind](record)
}

/** Returns the item's entry, unless it was edited, confirmed or erased during the request. */
function findSentEntry(
    store: Store,
    session: Session,
    { kind, record }: OutboxItem,
) {
    const entry = store.getState().outbox[kind].get(record.id)
    const isSameVersion =
        entry && getTimestamp(entry.record) === getTimestamp(record)
    return isSameVersion && getCurrentSession(store, session)
        ? entry
        : undefined
}

function settleEntry(
    store: Store,
    session: Session,
    item: OutboxItem,
    refusalCode: string | null,
) {
    const entry = findSentEntry(store, session, item)
    if (!entry) return
    const status = refusalCode === null ? 'acknowledged' : 'refused'
    const update = {
        ...getRecordState(store.getState(), item.kind, item.record.id),
        outboxEntry: createOutboxEntry(entry.record, status, refusalCode),
    }
    store.commitChange({ records: { [item.kind]: [update] } })
}

/** Gives the entry a timestamp that the server accepts, and pushes it once more. */
async function correctClockSkew(
    context: SyncContext,
    session: Session,
    item: OutboxItem,
): Promise<PushOutcome> {
    const { store } = context
    // The poll corrects the clock offset and confirms this phone's earlier versions,
    // which the new timestamp must follow.
    const pullOutcome = await pullChanges(context)
    if (pullOutcome === 'failed') return 'unreachable'
    if (pullOutcome === 'access_ended') return pullOutcome
    const entry = findSentEntry(store, session, item)
    if (!entry) return 'settled'

    const state = store.getState()
    const timestamp = createTimestamp(
        context.getNowMs() + requireSession(state).clockOffsetMs,
        state.confirmed[item.kind].get(item.record.id),
    )
    const record = withTimestamp(entry.record, timestamp)
    queueRecord(store, item.kind, record)
    // After a kill, the old timestamp would be corrected again, over any edit made since.
    await store.flushWrites()
    if (!findSentEntry(store, session, { ...item, record })) return 'settled'
    return pushRecord(context, session, { ...item, record }, false)
}

export async function pushRecord(
    context: SyncContext,
    session: Session,
    item: OutboxItem,
    canCorrectClockSkew = true,
): Promise<PushOutcome> {
    const { store } = context
    const result = await sendRecord(createApi(context), item.kind, item.record)
    if (!result.isOk && result.code === 'clock_skew') {
        return canCorrectClockSkew
            ? correctClockSkew(context, session, item)
            : 'temporary'
    }
    if (result.isOk || result.type === 'refused') {
        settleEntry(store, session, item, result.isOk ? null : result.code)
        return 'settled'
    }
    if (result.type === 'access_ended')
        updateSession(store, session, { hasAccessEnded: true })
    return result.type
}

export async function pushFamily(
    context: SyncContext,
    session: Session,
): Promise<PushOutcome> {
    const { store } = context
    const { familyId, memberId } = session
    const { name, role } = requireRecord(store.getState(), 'members', memberId)
    const result = await createApi(context).createFamily({
        familyId,
        memberId,
        name,
        role,
    })
    const isUnreachable = !result.isOk && result.type === 'unreachable'
    store.connection.setState({
        isOffline: isUnreachable,
        creationErrorCode: result.isOk || isUnreachable ? null : result.code,
    })
    if (result.isOk) {
        updateSession(store, session, { code: result.data.family.code })
        return 'settled'
    }
    if (result.type === 'access_ended' || result.code === 'family_exists') {
        updateSession(store, session, { hasAccessEnded: true })
        return 'access_ended'
    }
    return isUnreachable ? 'unreachable' : 'temporary'
}
