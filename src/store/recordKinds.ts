import type { GenericSchema } from 'valibot'

import {
    driveSchema,
    memberSchema,
    skillTickSchema,
    teenSchema,
} from '../api/recordSchemas'
import type { Drive, Member, SkillTick, Teen } from '../domain/records'

export interface RecordTypes {
    members: Member
    teens: Teen
    drives: Drive
    skillTicks: SkillTick
}

export type RecordKind = keyof RecordTypes
export type SyncedRecord = RecordTypes[RecordKind]
export type RecordsByKind = { [Kind in RecordKind]: RecordTypes[Kind][] }

/** A record refers only to kinds that precede its own. */
export const RECORD_KINDS = [
    'members',
    'teens',
    'drives',
    'skillTicks',
] as const

export const RECORD_SCHEMAS: {
    [Kind in RecordKind]: GenericSchema<RecordTypes[Kind]>
} = {
    members: memberSchema,
    teens: teenSchema,
    drives: driveSchema,
    skillTicks: skillTickSchema,
}
