import { MS_PER_MINUTE } from '../src/domain/localDate'
import { calculateNightMinutes } from '../src/domain/nightMinutes'
import { getDrivePosition } from '../src/domain/position'
import type { Drive, Member, SkillTick, Teen } from '../src/domain/records'
import { getSkillTickId } from '../src/domain/skills'

export const FAMILY_ID = '00000000-0000-4000-8000-00000000f001'
export const MEMBER_ID = '00000000-0000-4000-8000-00000000a001'
export const TEEN_ID = '00000000-0000-4000-8000-00000000b001'

const CREATED_AT = '2026-10-01T12:00:00.000Z'

let driveCount = 0

/** Dana, an adult with a phone. */
export function buildMember(overrides: Partial<Member> = {}): Member {
    return {
        id: MEMBER_ID,
        familyId: FAMILY_ID,
        name: 'Dana',
        role: 'adult',
        joinedAt: CREATED_AT,
        active: true,
        hasDevice: true,
        updatedAt: CREATED_AT,
        ...overrides,
    }
}

/** Sam, in Pennsylvania: 65 hours, 10 at night, 5 in bad weather, and no counting rule. */
export function buildTeen(overrides: Partial<Teen> = {}): Teen {
    return {
        id: TEEN_ID,
        familyId: FAMILY_ID,
        name: 'Sam',
        memberId: null,
        goalType: 'state',
        stateCode: 'PA',
        stateVariantKey: null,
        customTotalH: null,
        customNightH: null,
        customWeatherH: null,
        timeZone: 'America/New_York',
        permitDate: null,
        priorMinutes: 0,
        priorNightMinutes: 0,
        priorWeatherMinutes: 0,
        deleted: false,
        updatedAt: CREATED_AT,
        ...overrides,
    }
}

/**
 * Sam's drive with Dana at Pennsylvania's reference point, with a new ID: by default
 * 10:00 to 10:30 on January 5, 2027. Give `start` (with any offset) and either `end` or
 * `minutes`; the other and `nightMinutes` are derived. `status: 'running'` leaves out the end.
 */
export function buildDrive(overrides: Partial<Drive> = {}): Drive {
    driveCount += 1
    const start = new Date(overrides.start ?? '2027-01-05T10:00-05:00')
    const drive: Drive = {
        id: `00000000-0000-4000-9000-${String(driveCount).padStart(12, '0')}`,
        familyId: FAMILY_ID,
        teenId: TEEN_ID,
        supervisorId: MEMBER_ID,
        end: null,
        status: 'done',
        minutes: 0,
        nightMinutes: 0,
        rain: false,
        snow: false,
        fog: false,
        manual: false,
        note: '',
        lat: 40.44,
        lon: -76.97,
        positionSource: 'state_reference',
        timeZone: 'America/New_York',
        createdBy: MEMBER_ID,
        updatedBy: MEMBER_ID,
        updatedAt: CREATED_AT,
        deleted: false,
        ...overrides,
        start: start.toISOString(),
    }
    if (drive.status === 'running') return drive

    const end = new Date(
        overrides.end ??
            start.getTime() + (overrides.minutes ?? 30) * MS_PER_MINUTE,
    )
    const position = getDrivePosition(drive)
    return {
        ...drive,
        end: end.toISOString(),
        minutes: Math.floor((end.getTime() - start.getTime()) / MS_PER_MINUTE),
        nightMinutes:
            overrides.nightMinutes ??
            calculateNightMinutes({
                start,
                end,
                position,
                timeZone: drive.timeZone,
            }),
    }
}

/** Dana's tick of parallel parking for Sam. The ID follows `teenId` and `skillKey`. */
export function buildSkillTick(overrides: Partial<SkillTick> = {}): SkillTick {
    const { teenId = TEEN_ID, skillKey = 'parallel-parking' } = overrides
    return {
        id: getSkillTickId(teenId, skillKey),
        teenId,
        skillKey,
        done: true,
        byMemberId: MEMBER_ID,
        at: CREATED_AT,
        ...overrides,
    }
}
