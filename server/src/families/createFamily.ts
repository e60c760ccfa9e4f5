import { eq } from 'drizzle-orm'
import type { Orm } from '../database/database.ts'
import { families } from '../database/tables.ts'
import type { Dependencies } from '../dependencies.ts'
import { ApiError } from '../http/apiError.ts'
import { memberQueries, saveMember, toMember } from '../members/rows.ts'
import { familyColumns, requireActive } from './access.ts'
import { retryWithNewCode } from './familyCode.ts'
import type { CreateFamilyInput, Membership } from './schemas.ts'

type CreateRequest = CreateFamilyInput & { deviceHash: string }

/** The reply to a repeat, or undefined if the family does not exist. */
async function findMembership(
    orm: Orm,
    { familyId, deviceHash }: CreateRequest,
) {
    const [family] = await orm
        .select(familyColumns)
        .from(families)
        .where(eq(families.id, familyId))
    if (!family) return undefined

    const familyRows = await memberQueries.listRows(orm, familyId)
    const member = familyRows.find((row) => row.deviceHash === deviceHash)
    if (!member) {
        throw new ApiError(
            'family_exists',
            'familyId is taken, and the device is not a member of that family.',
        )
    }
    return { family, member: toMember(requireActive(member)) }
}

/** Returns undefined if a concurrent request inserted the family first. */
async function insertFamily(orm: Orm, request: CreateRequest, code: string) {
    const { memberId, ...memberFields } = request
    const now = new Date().toISOString()
    const [family] = await orm
        .insert(families)
        .values({ id: request.familyId, code, createdAt: now })
        .onConflictDoNothing({ target: families.id })
        .returning(familyColumns)
    if (!family) return undefined

    const member = await saveMember(orm, {
        ...memberFields,
        id: memberId,
        active: true,
        joinedAt: now,
        updatedAt: now,
    })
    return { family, member }
}

export async function createFamily(
    dependencies: Dependencies,
    request: CreateRequest,
    clientAddress: string,
): Promise<Membership> {
    const { database, rateLimits, generateFamilyCode } = dependencies
    const existing = await database.readSnapshot((orm) =>
        findMembership(orm, request),
    )
    if (existing) return existing

    await rateLimits.countNewFamily(clientAddress)
    const created = await retryWithNewCode(generateFamilyCode, (code) =>
        database.writeFamily(request.familyId, (orm) =>
            insertFamily(orm, request, code),
        ),
    )
    return created ?? createFamily(dependencies, request, clientAddress)
}
