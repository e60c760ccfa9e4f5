// The keys and values in storage. A change here needs a new FORMAT_VERSION and
// a migration: test/fixtures holds a sample of each version that must open.
import * as v from 'valibot'

import {
    RECORD_SCHEMAS,
    type RecordKind,
    type RecordTypes,
} from '../recordKinds'
import type { Session, Settings } from '../state'

export const FORMAT_VERSION = 1

export const KEY_PREFIX = 'rightseat/'
/** Writing this entry is what switches from one copy to another. */
export const ROOT_KEY = `${KEY_PREFIX}root`
export const SETTINGS_KEY = `${KEY_PREFIX}settings`
const COPIES_PREFIX = `${KEY_PREFIX}copies/`

function getCopyPrefix(copyId: string) {
    return `${COPIES_PREFIX}${copyId}/`
}

export function getCursorKey(copyId: string) {
    return `${getCopyPrefix(copyId)}cursor`
}

/** A record's key is this prefix and its ID. */
export function getRecordPrefix(copyId: string, kind: RecordKind) {
    return `${getCopyPrefix(copyId)}${kind}/`
}

/** True for the keys of an erased, replaced or partly written copy. */
export function isObsoleteKey(key: string, session: Session | null) {
    if (!key.startsWith(COPIES_PREFIX)) return false
    return !session || !key.startsWith(getCopyPrefix(session.copyId))
}

const sessionSchema: v.GenericSchema<Session> = v.object({
    copyId: v.string(),
    familyId: v.string(),
    memberId: v.string(),
    code: v.nullable(v.string()),
    isFirstSyncPending: v.boolean(),
    hasAccessEnded: v.boolean(),
    clockOffsetMs: v.number(),
    lastSyncedAtMs: v.nullable(v.number()),
})

export const rootSchema = v.object({
    formatVersion: v.literal(FORMAT_VERSION),
    deviceId: v.string(),
    session: v.nullable(sessionSchema),
})

export const cursorSchema = v.nullable(v.string())

export const settingsSchema: v.GenericSchema<Settings> = v.object({
    reminder: v.object({
        enabled: v.boolean(),
        weekday: v.number(),
        time: v.string(),
        notificationId: v.nullable(v.string()),
    }),
    selectedTeenId: v.nullable(v.string()),
    isShareCodePromptDismissed: v.boolean(),
    acknowledgedJoinedAt: v.nullable(v.string()),
    driveBreak: v.nullable(
        v.object({
            nextDriveId: v.string(),
            teenId: v.string(),
            supervisorId: v.string(),
            rain: v.boolean(),
            snow: v.boolean(),
            fog: v.boolean(),
            pausedAt: v.string(),
            driveIds: v.array(v.string()),
        }),
    ),
})

/** Both versions share an entry, so a record leaves the outbox and is confirmed in one write. */
export function createRecordEntrySchema<Kind extends RecordKind>(kind: Kind) {
    const recordSchema: v.GenericSchema<RecordTypes[Kind]> =
        RECORD_SCHEMAS[kind]
    return v.object({
        confirmed: v.nullable(recordSchema),
        outboxEntry: v.nullable(
            v.object({
                record: recordSchema,
                status: v.picklist(['pending', 'acknowledged', 'refused']),
                refusalCode: v.nullable(v.string()),
            }),
        ),
    })
}
