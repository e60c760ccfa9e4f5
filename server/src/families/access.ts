import { and, eq, sql } from 'drizzle-orm'
import { memoize, type Orm } from '../database/database.ts'
import { families, members } from '../database/tables.ts'
import { ApiError } from '../http/apiError.ts'
import type { Credentials } from '../http/credentials.ts'

export const familyColumns = {
    id: families.id,
    code: families.code,
    createdAt: families.createdAt,
}

// Locks both rows: after waiting for a lock, PostgreSQL re-reads only locked
// rows, and an unlocked member row would miss a removal made in the meantime.
const getLockQuery = memoize((orm: Orm) =>
    orm
        .select({ id: members.id, role: members.role, active: members.active })
        .from(families)
        .innerJoin(members, eq(members.familyId, families.id))
        .where(
            and(
                eq(families.id, sql.placeholder('familyId')),
                eq(members.deviceHash, sql.placeholder('deviceHash')),
            ),
        )
        .for('no key update')
        .prepare('lock_family'),
)

export function requireKnownDevice<Row>(row: Row | undefined) {
    if (!row) {
        throw new ApiError(
            'unknown_device',
            'The device is not a member of this family.',
        )
    }
    return row
}

export function requireActive<Row extends { active: boolean }>(member: Row) {
    if (!member.active) {
        throw new ApiError('member_inactive', 'The member left or was removed.')
    }
    return member
}

/** Locks the family until commit. The caller returned may be inactive. */
export async function lockFamilyForDevice(orm: Orm, credentials: Credentials) {
    const [caller] = await getLockQuery(orm).execute({ ...credentials })
    return requireKnownDevice(caller)
}

/** The first step of a write. Locks the family and returns the caller. */
export async function lockFamily(orm: Orm, credentials: Credentials) {
    return requireActive(await lockFamilyForDevice(orm, credentials))
}

export async function lockFamilyAsAdult(orm: Orm, credentials: Credentials) {
    const caller = await lockFamily(orm, credentials)
    if (caller.role !== 'adult') {
        throw new ApiError('adults_only', 'The member must have role adult.')
    }
    return caller
}
