import type { Orm } from '../database/database.ts'
import { members } from '../database/tables.ts'
import { ApiError } from '../http/apiError.ts'
import { MAX_ACTIVE_MEMBERS, MAX_MEMBER_ROWS } from '../limits.ts'
import { defineRecordQueries } from '../records/recordQueries.ts'
import type { Member } from './schemas.ts'

export type MemberRow = Omit<typeof members.$inferSelect, 'revision'>

export const memberQueries = defineRecordQueries(members)

export function hasDevice(row: MemberRow) {
    return row.active && row.deviceHash !== null
}

/** Names each field, so that the device hash cannot reach a reply. */
export function toMember(row: MemberRow): Member {
    return {
        id: row.id,
        familyId: row.familyId,
        name: row.name,
        role: row.role,
        active: row.active,
        joinedAt: row.joinedAt,
        updatedAt: row.updatedAt,
        hasDevice: hasDevice(row),
    }
}

export async function saveMember(orm: Orm, row: MemberRow) {
    await memberQueries.saveRow(orm, row)
    return toMember(row)
}

/** Throws if saving `member` would take the family past a limit. */
export function enforceMemberLimit(
    familyRows: MemberRow[],
    member: Pick<MemberRow, 'id' | 'active'>,
) {
    const otherRows = familyRows.filter((row) => row.id !== member.id)
    const activeCount = otherRows.filter((row) => row.active).length
    if (
        otherRows.length >= MAX_MEMBER_ROWS ||
        (member.active && activeCount >= MAX_ACTIVE_MEMBERS)
    ) {
        throw new ApiError(
            'member_limit',
            `A family holds at most ${MAX_ACTIVE_MEMBERS} active members, and ${MAX_MEMBER_ROWS} including inactive ones.`,
        )
    }
}
