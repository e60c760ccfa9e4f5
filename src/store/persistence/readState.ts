import * as v from 'valibot'

import type { KeyValueStorage } from '../keyValueStorage'
import type { RecordKind, RecordTypes } from '../recordKinds'
import type { RecordState } from '../recordUpdates'
import { DEFAULT_SETTINGS, INITIAL_STATE, type AppState } from '../state'
import { applyStateChange } from '../stateChange'
import {
    createRecordEntrySchema,
    cursorSchema,
    getCursorKey,
    getRecordPrefix,
    KEY_PREFIX,
    ROOT_KEY,
    rootSchema,
    SETTINGS_KEY,
    settingsSchema,
} from './storedFormat'

type Entries = ReadonlyMap<string, string | null>

/** The parsers' own errors quote stored text, which must not reach a crash report. */
function parseEntry<Value>(
    schema: v.GenericSchema<unknown, Value>,
    text: unknown,
    entryName: string,
): Value {
    const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text)
    if (result.success) return result.output
    const field = v.getDotPath(result.issues[0]) ?? 'value'
    throw new Error(`Stored ${entryName} entry has an invalid ${field}`)
}

function parseRecords<Kind extends RecordKind>(
    entries: Entries,
    copyId: string,
    kind: Kind,
): RecordState<RecordTypes[Kind]>[] {
    const prefix = getRecordPrefix(copyId, kind)
    const schema = createRecordEntrySchema(kind)
    return [...entries]
        .filter(([key, text]) => key.startsWith(prefix) && text !== null)
        .map(([key, text]) => ({
            id: key.slice(prefix.length),
            ...parseEntry(schema, text, kind),
        }))
}

async function readEntries(storage: KeyValueStorage): Promise<Entries> {
    const allKeys = await storage.getAllKeys()
    const keys = allKeys.filter((key) => key.startsWith(KEY_PREFIX))
    return new Map(keys.length === 0 ? [] : await storage.multiGet(keys))
}

/** Resolves to null on first launch. Rejects if any entry is unreadable. */
export async function readState(
    storage: KeyValueStorage,
): Promise<AppState | null> {
    const entries = await readEntries(storage)
    if (entries.size === 0) return null

    const { deviceId, session } = parseEntry(
        rootSchema,
        entries.get(ROOT_KEY),
        'root',
    )
    const settings = entries.get(SETTINGS_KEY)
        ? parseEntry(settingsSchema, entries.get(SETTINGS_KEY), 'settings')
        : DEFAULT_SETTINGS
    const state = { ...INITIAL_STATE, deviceId, settings }
    if (!session) return state

    const { copyId } = session
    // iOS lists a key without its value after a kill while that value shrank below
    // 1,024 characters. Without a cursor, the next poll returns the record.
    const isComplete = ![...entries.values()].includes(null)
    const cursorText = isComplete ? entries.get(getCursorKey(copyId)) : null
    return applyStateChange(state, {
        session,
        cursor: parseEntry(cursorSchema, cursorText ?? 'null', 'cursor'),
        records: {
            members: parseRecords(entries, copyId, 'members'),
            teens: parseRecords(entries, copyId, 'teens'),
            drives: parseRecords(entries, copyId, 'drives'),
            skillTicks: parseRecords(entries, copyId, 'skillTicks'),
        },
    })
}
