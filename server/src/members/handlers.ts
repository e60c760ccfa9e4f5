import type { OpenAPIHono } from '@hono/zod-openapi'
import type { Orm } from '../database/database.ts'
import type { Dependencies } from '../dependencies.ts'
import { lockFamily, lockFamilyAsAdult } from '../families/access.ts'
import { retryWithNewCode, updateFamilyCode } from '../families/familyCode.ts'
import { readFamilyState } from '../families/familyState.ts'
import { ApiError } from '../http/apiError.ts'
import type { Credentials } from '../http/credentials.ts'
import { rejectClockSkew } from '../records/clockSkew.ts'
import { putMemberRoute, removeMemberRoute } from './routes.ts'
import {
    enforceMemberLimit,
    memberQueries,
    saveMember,
    toMember,
} from './rows.ts'
import type { MemberInput } from './schemas.ts'

async function storeMember(
    orm: Orm,
    credentials: Credentials,
    input: MemberInput & { id: string },
) {
    const { familyId } = credentials
    await lockFamily(orm, credentials)
    rejectClockSkew('updatedAt', input.updatedAt)

    const familyRows = await memberQueries.listRows(orm, familyId)
    const stored = familyRows.find((row) => row.id === input.id)
    if (!stored) {
        enforceMemberLimit(familyRows, input)
        return saveMember(orm, { ...input, familyId, deviceHash: null })
    }
    if (input.updatedAt <= stored.updatedAt) return toMember(stored)
    // role and active decide access, so a record write never changes them.
    const { name, updatedAt } = input
    return saveMember(orm, { ...stored, name, updatedAt })
}

async function removeMember(
    orm: Orm,
    credentials: Credentials,
    { memberId, code }: { memberId: string; code: string },
) {
    const { familyId } = credentials
    const caller = await lockFamilyAsAdult(orm, credentials)
    if (memberId === caller.id) {
        throw new ApiError(
            'cannot_remove_self',
            'Use POST /families/{id}/leave for the calling member.',
        )
    }
    const stored = await memberQueries.findRow(orm, familyId, memberId)
    if (!stored) {
        throw new ApiError('member_not_found', 'No member has this ID.')
    }
    if (!stored.active) return (await readFamilyState(orm, credentials)).family

    await saveMember(orm, { ...stored, active: false })
    return updateFamilyCode(orm, familyId, code)
}

export function registerMemberHandlers(
    app: OpenAPIHono,
    { database, generateFamilyCode }: Dependencies,
) {
    app.openapi(putMemberRoute, async (c) => {
        const credentials = c.get('credentials')
        const input = { ...c.req.valid('json'), ...c.req.valid('param') }
        const member = await database.writeFamily(credentials.familyId, (orm) =>
            storeMember(orm, credentials, input),
        )
        return c.json(member, 200)
    })

    app.openapi(removeMemberRoute, async (c) => {
        const credentials = c.get('credentials')
        const memberId = c.req.valid('param').id
        const family = await retryWithNewCode(generateFamilyCode, (code) =>
            database.writeFamily(credentials.familyId, (orm) =>
                removeMember(orm, credentials, { memberId, code }),
            ),
        )
        return c.json(family, 200)
    })
}
