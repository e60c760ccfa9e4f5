import { randomUUID } from 'node:crypto'
import { eq } from 'drizzle-orm'
import type { Database, Orm } from '../database/database.ts'
import { families } from '../database/tables.ts'
import { ApiError } from '../http/apiError.ts'
import {
    enforceMemberLimit,
    hasDevice,
    memberQueries,
    saveMember,
    toMember,
    type MemberRow,
} from '../members/rows.ts'
import { familyColumns } from './access.ts'
import { normalizeFamilyCode } from './familyCode.ts'
import type { JoinFamilyInput } from './schemas.ts'

type JoinRequest = JoinFamilyInput & { deviceHash: string }

function normalizeName(name: string) {
    return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase()
}

/** The member that the request names, so that a return makes no duplicate. */
function findMatchingMember(familyRows: MemberRow[], request: JoinRequest) {
    const name = normalizeName(request.name)
    const matches = familyRows.filter(
        (row) => row.role === request.role && normalizeName(row.name) === name,
    )
    return (
        matches.find((row) => row.active && !hasDevice(row)) ??
        matches.find((row) => row.active) ??
        matches.find((row) => row.deviceHash === request.deviceHash) ??
        matches[0]
    )
}

async function addMember(orm: Orm, familyId: string, request: JoinRequest) {
    const { deviceHash, memberId, name, role } = request
    const familyRows = await memberQueries.listRows(orm, familyId)
    const deviceRow = familyRows.find((row) => row.deviceHash === deviceHash)
    if (deviceRow?.active) return toMember(deviceRow)

    const matchingRow = findMatchingMember(familyRows, request)
    if (matchingRow?.active && !request.replacesExistingMember) {
        throw new ApiError(
            'member_exists',
            'An active member has this name and role. Set replacesExistingMember to move that member to this device.',
        )
    }

    const now = new Date().toISOString()
    const isIdTaken = familyRows.some((row) => row.id === memberId)
    const id = isIdTaken ? randomUUID() : memberId
    const member = {
        ...(matchingRow ?? { familyId, id, name, role, updatedAt: now }),
        deviceHash,
        active: true,
        joinedAt: now,
    }
    enforceMemberLimit(familyRows, member)

    // A device hash identifies one row of the family.
    if (deviceRow) {
        await saveMember(orm, { ...deviceRow, deviceHash: null })
    }
    return saveMember(orm, member)
}

/** In a transaction, the row lock keeps the code from being replaced. */
async function selectFamilyByCode(orm: Orm, code: string) {
    const [family] = await orm
        .select(familyColumns)
        .from(families)
        .where(eq(families.code, normalizeFamilyCode(code)))
        .for('no key update')
    if (!family) {
        throw new ApiError('code_not_found', 'No family has this code.')
    }
    return family
}

export async function joinFamily(database: Database, request: JoinRequest) {
    const familyId =
        request.expectedFamilyId ??
        (await selectFamilyByCode(database.orm, request.code)).id
    return database.writeFamily(familyId, async (orm) => {
        const family = await selectFamilyByCode(orm, request.code)
        if (family.id !== familyId) {
            throw new ApiError(
                'different_family',
                'The code belongs to a family other than expectedFamilyId.',
            )
        }
        return { family, member: await addMember(orm, familyId, request) }
    })
}
