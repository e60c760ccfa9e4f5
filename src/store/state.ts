import type { Conditions } from '../domain/drive'
import type { Drive, Member, SkillTick, Teen } from '../domain/records'
import type { RecordKind, RecordTypes } from './recordKinds'

/** This phone's membership in a family. */
export interface Session {
    /** Names this phone's copy of the records in storage. */
    copyId: string
    familyId: string
    memberId: string
    /** Null until the server has created the family. */
    code: string | null
    /** True from a join until the family's records have arrived. */
    isFirstSyncPending: boolean
    hasAccessEnded: boolean
    /** Server time minus phone time. */
    clockOffsetMs: number
    lastSyncedAtMs: number | null
}

export interface Reminder {
    enabled: boolean
    /** 1 is Sunday. */
    weekday: number
    /** HH:mm */
    time: string
    notificationId: string | null
}

/** A pause between two drives that this phone times as one trip. */
export interface DriveBreak extends Conditions {
    /** The ID of the drive that Resume starts. The break lasts until that drive exists. */
    nextDriveId: string
    teenId: string
    supervisorId: string
    pausedAt: string
    /** The trip's saved drives, oldest first. */
    driveIds: string[]
}

/** Never leaves this phone. */
export interface Settings {
    reminder: Reminder
    selectedTeenId: string | null
    isShareCodePromptDismissed: boolean
    /** The `joinedAt` of the latest join whose notice was dismissed. */
    acknowledgedJoinedAt: string | null
    driveBreak: DriveBreak | null
}

/** A local version that is newer than the confirmed one. */
export interface OutboxEntry<Value> {
    record: Value
    /** `acknowledged`: the server answered 200, and no poll has returned it yet. */
    status: 'pending' | 'acknowledged' | 'refused'
    refusalCode: string | null
}

type ConfirmedRecords = {
    [Kind in RecordKind]: ReadonlyMap<string, RecordTypes[Kind]>
}

export type Outbox = {
    [Kind in RecordKind]: ReadonlyMap<string, OutboxEntry<RecordTypes[Kind]>>
}

/** The visible records in display order. A list keeps its identity until one of its records changes. */
export interface RecordLists {
    members: readonly Member[]
    teens: readonly Teen[]
    /** Ended and not deleted, newest first. */
    drivesByTeenId: ReadonlyMap<string, readonly Drive[]>
    runningDrives: readonly Drive[]
    deletedDrives: readonly Drive[]
    skillTicks: readonly SkillTick[]
}

export interface AppState {
    loadStatus: 'loading' | 'loaded' | 'failed'
    hasWriteFailed: boolean
    /** The only credential. Empty until storage has loaded. */
    deviceId: string
    session: Session | null
    settings: Settings
    /** The server's position that `confirmed` reflects. */
    cursor: string | null
    confirmed: ConfirmedRecords
    outbox: Outbox
    lists: RecordLists
}

/** Changes with every poll, so it is kept apart from `AppState` and is not stored. */
export interface ConnectionState {
    isOffline: boolean
    lastSyncedAtMs: number | null
    /** The error code with which the server is refusing to create the family. */
    creationErrorCode: string | null
    /** True while this phone ends its own access, which a poll can report first. */
    isLeaving: boolean
}

export const DEFAULT_SETTINGS: Settings = {
    reminder: {
        enabled: false,
        weekday: 1,
        time: '18:00',
        notificationId: null,
    },
    selectedTeenId: null,
    isShareCodePromptDismissed: false,
    acknowledgedJoinedAt: null,
    driveBreak: null,
}

const NO_RECORDS = {
    members: new Map<string, never>(),
    teens: new Map<string, never>(),
    drives: new Map<string, never>(),
    skillTicks: new Map<string, never>(),
}

export const EMPTY_COPY = {
    cursor: null,
    confirmed: NO_RECORDS,
    outbox: NO_RECORDS,
    lists: {
        members: [],
        teens: [],
        drivesByTeenId: new Map(),
        runningDrives: [],
        deletedDrives: [],
        skillTicks: [],
    },
} satisfies Partial<AppState>

export const INITIAL_STATE: AppState = {
    loadStatus: 'loading',
    hasWriteFailed: false,
    deviceId: '',
    session: null,
    settings: DEFAULT_SETTINGS,
    ...EMPTY_COPY,
}

export function createSession(
    fields: Pick<Session, 'copyId' | 'familyId' | 'memberId'> &
        Partial<Session>,
): Session {
    return {
        code: null,
        isFirstSyncPending: false,
        hasAccessEnded: false,
        clockOffsetMs: 0,
        lastSyncedAtMs: null,
        ...fields,
    }
}
