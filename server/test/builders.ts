import { randomUUID } from 'node:crypto'
import type { DriveInput } from '../src/drives/schemas.ts'
import type { MemberInput } from '../src/members/schemas.ts'
import type { SkillTick } from '../src/skillTicks/schemas.ts'
import type { TeenInput } from '../src/teens/schemas.ts'

export const OLDER_TIME = '2025-06-01T10:00:00.000Z'
export const BASE_TIME = '2025-06-01T11:00:00.000Z'
export const NEWER_TIME = '2025-06-01T12:00:00.000Z'

export function getTimeFromNow(offsetSeconds: number) {
    return new Date(Date.now() + offsetSeconds * 1000).toISOString()
}

export function buildMember(
    fields: Partial<MemberInput & { id: string }> = {},
) {
    return {
        id: randomUUID(),
        name: 'Grandpa Joe',
        role: 'adult' as const,
        active: true,
        joinedAt: BASE_TIME,
        updatedAt: BASE_TIME,
        ...fields,
    }
}

export function buildTeen(fields: Partial<TeenInput> = {}): TeenInput {
    return {
        id: randomUUID(),
        name: 'Sam',
        memberId: null,
        goalType: 'state',
        stateCode: 'TX',
        stateVariantKey: null,
        customTotalH: null,
        customNightH: null,
        customWeatherH: null,
        timeZone: 'America/Chicago',
        permitDate: null,
        priorMinutes: 0,
        priorNightMinutes: 0,
        priorWeatherMinutes: 0,
        deleted: false,
        updatedAt: BASE_TIME,
        ...fields,
    }
}

export interface ParentIds {
    teenId: string
    memberId: string
}

export function buildDrive(
    { teenId, memberId }: ParentIds,
    fields: Partial<DriveInput> = {},
): DriveInput {
    return {
        id: randomUUID(),
        teenId,
        supervisorId: memberId,
        start: '2025-06-01T09:00:00.000Z',
        end: '2025-06-01T09:30:00.000Z',
        status: 'done',
        minutes: 30,
        nightMinutes: 0,
        rain: false,
        snow: false,
        fog: false,
        manual: false,
        note: '',
        lat: 30.3,
        lon: -97.7,
        timeZone: 'America/Chicago',
        positionSource: 'device',
        deleted: false,
        updatedAt: BASE_TIME,
        ...fields,
    }
}

export function buildSkillTick(
    { teenId, memberId }: ParentIds,
    fields: Partial<SkillTick> = {},
): SkillTick {
    const skillKey = fields.skillKey ?? 'parallel-parking'
    return {
        id: `${teenId}:${skillKey}`,
        teenId,
        skillKey,
        done: true,
        byMemberId: memberId,
        at: BASE_TIME,
        ...fields,
    }
}
