import type { OpenAPIHono } from '@hono/zod-openapi'
import { eq } from 'drizzle-orm'
import { advanceRevision } from '../changes/revisions.ts'
import type { Orm } from '../database/database.ts'
import { families } from '../database/tables.ts'
import type { Dependencies } from '../dependencies.ts'
import { ApiError } from '../http/apiError.ts'
import type { Credentials } from '../http/credentials.ts'
import {
    hasDevice,
    memberQueries,
    saveMember,
    type MemberRow,
} from '../members/rows.ts'
import { teenQueries } from '../teens/rows.ts'
import { lockFamilyAsAdult, lockFamilyForDevice } from './access.ts'
import { createFamily } from './createFamily.ts'
import { retryWithNewCode, updateFamilyCode } from './familyCode.ts'
import { joinFamily } from './joinFamily.ts'
import {
    createFamilyRoute,
    deleteFamilyRoute,
    joinFamilyRoute,
    leaveFamilyRoute,
    replaceFamilyCodeRoute,
} from './routes.ts'

const ACKNOWLEDGEMENT = { isAcknowledged: true } as const

function hasOtherAdultWithDevice(familyRows: MemberRow[], memberId: string) {
    return familyRows.some(
        (row) => row.id !== memberId && row.role === 'adult' && hasDevice(row),
    )
}

async function leaveFamily(orm: Orm, credentials: Credentials) {
    const { familyId } = credentials
    const caller = await lockFamilyForDevice(orm, credentials)
    const familyRows = await memberQueries.listRows(orm, familyId)
    const member = familyRows.find((row) => row.id === caller.id && row.active)
    // Already inactive: the reply to an earlier request was lost.
    if (!member) return

    const teenRows = await teenQueries.listRows(orm, familyId)
    const hasTeen =
        teenRows.some((row) => !row.deleted) ||
        familyRows.some((row) => row.role === 'teen' && row.active)
    const isLastAdult =
        member.role === 'adult' &&
        !hasOtherAdultWithDevice(familyRows, member.id)
    if (isLastAdult && hasTeen) {
        throw new ApiError(
            'last_adult',
            'The last adult with a device cannot leave while the family has a teen.',
        )
    }
    await saveMember(orm, { ...member, active: false })
}

async function replaceFamilyCode(
    orm: Orm,
    credentials: Credentials,
    code: string,
) {
    await lockFamilyAsAdult(orm, credentials)
    await advanceRevision(orm, credentials.familyId)
    return updateFamilyCode(orm, credentials.familyId, code)
}

async function deleteFamily(orm: Orm, credentials: Credentials) {
    const { familyId } = credentials
    const caller = await lockFamilyAsAdult(orm, credentials)
    const familyRows = await memberQueries.listRows(orm, familyId)
    if (hasOtherAdultWithDevice(familyRows, caller.id)) {
        throw new ApiError(
            'other_adults_remain',
            'Only the last adult with a device can delete the family.',
        )
    }
    await orm.delete(families).where(eq(families.id, familyId))
}

export function registerFamilyHandlers(
    app: OpenAPIHono,
    dependencies: Dependencies,
) {
    const { database, rateLimits, getClientAddress, generateFamilyCode } =
        dependencies

    app.openapi(createFamilyRoute, async (c) => {
        const request = {
            ...c.req.valid('json'),
            deviceHash: c.get('deviceHash'),
        }
        const address = getClientAddress(c)
        return c.json(await createFamily(dependencies, request, address), 200)
    })

    app.openapi(joinFamilyRoute, async (c) => {
        const request = {
            ...c.req.valid('json'),
            deviceHash: c.get('deviceHash'),
        }
        const membership = await rateLimits.limitJoin(getClientAddress(c), () =>
            joinFamily(database, request),
        )
        return c.json(membership, 200)
    })

    app.openapi(leaveFamilyRoute, async (c) => {
        const credentials = c.get('credentials')
        await database.writeFamily(credentials.familyId, (orm) =>
            leaveFamily(orm, credentials),
        )
        return c.json(ACKNOWLEDGEMENT, 200)
    })

    app.openapi(replaceFamilyCodeRoute, async (c) => {
        const credentials = c.get('credentials')
        const family = await retryWithNewCode(generateFamilyCode, (code) =>
            database.writeFamily(credentials.familyId, (orm) =>
                replaceFamilyCode(orm, credentials, code),
            ),
        )
        return c.json(family, 200)
    })

    app.openapi(deleteFamilyRoute, async (c) => {
        const credentials = c.get('credentials')
        await database.writeFamily(credentials.familyId, (orm) =>
            deleteFamily(orm, credentials),
        )
        return c.json(ACKNOWLEDGEMENT, 200)
    })
}
