import type { Family, Member } from '../../src/domain/records'
import { planWrites } from '../../src/store/persistence/writeState'
import {
    RECORD_KINDS,
    type RecordKind,
    type RecordsByKind,
} from '../../src/store/recordKinds'
import {
    createOutboxEntry,
    getRecordState,
} from '../../src/store/recordUpdates'
import {
    createSession,
    INITIAL_STATE,
    type AppState,
    type Session,
    type Settings,
} from '../../src/store/state'
import { applyStateChange } from '../../src/store/stateChange'

/** Records that both the server and its phones have. */
export interface FamilySeed extends Partial<RecordsByKind> {
    family: Family
    members: Member[]
}

export interface PhoneSeed extends FamilySeed {
    /** The member who uses this phone. */
    memberId: string
    /** New records or newer versions that show "Not synced". */
    pending?: Partial<RecordsByKind>
    /** Records that the server refused with the API error `code`. */
    refused?: Partial<RecordsByKind> & { code: string }
    /**
     * Such as `{ code: null }` or `{ hasAccessEnded: true }`. A poll that succeeds undoes
     * the latter, so seed the server with this member's `hasDevice` false.
     */
    session?: Partial<Session>
    /** Such as the reminder, the selected teen or a break. */
    settings?: Partial<Settings>
}

export function getSeedDeviceId(memberId: string): string {
    return memberId.replaceAll('-', '').repeat(2)
}

function addRecords(
    initialState: AppState,
    kind: RecordKind,
    seed: PhoneSeed,
): AppState {
    const confirmed = (seed[kind] ?? []).map((record) => ({
        id: record.id,
        confirmed: record,
        outboxEntry: null,
    }))
    const state = applyStateChange(initialState, {
        records: { [kind]: confirmed },
    })
    const queued = [
        ...(seed.pending?.[kind] ?? []).map((record) =>
            createOutboxEntry(record),
        ),
        ...(seed.refused?.[kind] ?? []).map((record) =>
            createOutboxEntry(record, 'refused', seed.refused?.code),
        ),
    ].map((outboxEntry) => ({
        ...getRecordState(state, kind, outboxEntry.record.id),
        outboxEntry,
    }))
    return applyStateChange(state, { records: { [kind]: queued } })
}

/** The storage entries of a phone in this family, for `multiSet` or `createMemoryStorage`. */
export function createPhoneEntries(seed: PhoneSeed): [string, string][] {
    const { family, memberId } = seed
    const emptyState = applyStateChange(
        { ...INITIAL_STATE, deviceId: getSeedDeviceId(memberId) },
        {
            session: createSession({
                copyId: family.id,
                familyId: family.id,
                memberId,
                code: family.code,
                ...seed.session,
            }),
            settings: seed.settings,
        },
    )
    const state = RECORD_KINDS.reduce(
        (next, kind) => addRecords(next, kind, seed),
        emptyState,
    )
    return [...new Map(planWrites(INITIAL_STATE, state).flat())]
}
