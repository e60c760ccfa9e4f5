import type { ChangeSet } from '../../src/api/apiClient'
import type { ApiErrorCode } from '../../src/api/sendRequest'
import type { Family } from '../../src/domain/records'
import type { RecordKind, RecordTypes } from '../../src/store/recordKinds'

export class Refusal extends Error {
    constructor(
        readonly status: number,
        readonly code: ApiErrorCode,
    ) {
        super(`The request was refused with ${status} ${code}`)
    }
}

type Tables = {
    [Kind in RecordKind]: Map<
        string,
        { record: RecordTypes[Kind]; revision: number }
    >
}

/** One family's rows in the in-memory server. */
export class StoredFamily {
    readonly memberIdsByDeviceId = new Map<string, string>()
    private readonly tables: Tables = {
        members: new Map(),
        teens: new Map(),
        drives: new Map(),
        skillTicks: new Map(),
    }
    /** The index of a cursor is its revision. */
    private readonly cursors = [createCursor()]
    private readonly listeners = new Set<() => void>()

    constructor(public family: Family) {}

    getRecord<Kind extends RecordKind>(
        kind: Kind,
        id: string,
    ): RecordTypes[Kind] | undefined {
        return this.tables[kind].get(id)?.record
    }

    listRecords<Kind extends RecordKind>(
        kind: Kind,
        afterRevision = -1,
    ): RecordTypes[Kind][] {
        return [...this.tables[kind].values()]
            .filter((row) => row.revision > afterRevision)
            .map((row) => row.record)
    }

    saveRecord<Kind extends RecordKind>(kind: Kind, record: RecordTypes[Kind]) {
        this.tables[kind].set(record.id, {
            record,
            revision: this.cursors.length,
        })
        this.advanceRevision()
        return record
    }

    advanceRevision() {
        this.cursors.push(createCursor())
        for (const listener of this.listeners) listener()
    }

    getChanges(since: string): ChangeSet {
        const revision = this.cursors.lastIndexOf(since)
        return {
            cursor: this.cursors.at(-1) ?? '',
            isFullSnapshot: revision === -1,
            serverTime: new Date().toISOString(),
            family: this.family,
            members: this.listRecords('members', revision),
            teens: this.listRecords('teens', revision),
            drives: this.listRecords('drives', revision),
            skillTicks: this.listRecords('skillTicks', revision),
        }
    }

    async waitForChange(since: string, timeoutMs: number, signal: AbortSignal) {
        if (since !== this.cursors.at(-1) || timeoutMs === 0 || signal.aborted)
            return
        await new Promise<void>((resolve) => {
            const stopWaiting = () => {
                clearTimeout(timer)
                this.listeners.delete(stopWaiting)
                resolve()
            }
            const timer = setTimeout(stopWaiting, timeoutMs)
            this.listeners.add(stopWaiting)
            signal.addEventListener('abort', stopWaiting)
        })
    }
}

function createCursor() {
    return Math.random().toString(36).slice(2)
}
