import { RECORD_KINDS, type RecordKind, type RecordTypes } from './recordKinds'
import type { AppState } from './state'
import { describeError } from './errorMessages'

export type UnsentRecord<Kinds extends RecordKind = RecordKind> = {
    [Kind in Kinds]: {
        kind: Kind
        record: RecordTypes[Kind]
        /** Why the server refused it, or null while it is pending. */
        reason: string | null
    }
}[Kinds]

function listUnsentOfKind<Kind extends RecordKind>(
    outbox: AppState['outbox'],
    kind: Kind,
): UnsentRecord<Kind>[] {
    return [...outbox[kind].values()]
        .filter(({ status }) => status !== 'acknowledged')
        .map(({ record, refusalCode }) => ({
            kind,
            record,
            reason: refusalCode === null ? null : describeError(refusalCode),
        }))
}

/** The changes that exist only on this phone. */
export function listUnsentRecords(outbox: AppState['outbox']): UnsentRecord[] {
    return RECORD_KINDS.flatMap((kind) => listUnsentOfKind(outbox, kind))
}
