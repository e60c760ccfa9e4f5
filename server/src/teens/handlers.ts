import type { OpenAPIHono } from '@hono/zod-openapi'
import type { Orm } from '../database/database.ts'
import type { Dependencies } from '../dependencies.ts'
import { lockFamily } from '../families/access.ts'
import { ApiError } from '../http/apiError.ts'
import type { Credentials } from '../http/credentials.ts'
import { requireMatchingId } from '../http/routeParts.ts'
import { MAX_ACTIVE_TEENS, MAX_TEEN_ROWS } from '../limits.ts'
import { rejectClockSkew } from '../records/clockSkew.ts'
import { postTeenRoute, putTeenRoute } from './routes.ts'
import { teenQueries, toTeen } from './rows.ts'
import type { Teen, TeenInput } from './schemas.ts'

function enforceTeenLimit(familyTeens: Teen[], input: TeenInput) {
    const otherTeens = familyTeens.filter((teen) => teen.id !== input.id)
    const activeCount = otherTeens.filter((teen) => !teen.deleted).length
    if (
        otherTeens.length >= MAX_TEEN_ROWS ||
        (!input.deleted && activeCount >= MAX_ACTIVE_TEENS)
    ) {
        throw new ApiError(
            'teen_limit',
            `A family holds at most ${MAX_ACTIVE_TEENS} teens, and ${MAX_TEEN_ROWS} including deleted ones.`,
        )
    }
}

async function storeTeen(orm: Orm, credentials: Credentials, input: TeenInput) {
    const { familyId } = credentials
    await lockFamily(orm, credentials)
    rejectClockSkew('updatedAt', input.updatedAt)

    const familyRows = await teenQueries.listRows(orm, familyId)
    const stored = familyRows.find((row) => row.id === input.id)
    if (stored && input.updatedAt <= stored.updatedAt) return toTeen(stored)
    enforceTeenLimit(familyRows, input)

    const teen = { ...input, familyId }
    await teenQueries.saveRow(orm, teen)
    return teen
}

export function registerTeenHandlers(
    app: OpenAPIHono,
    { database }: Dependencies,
) {
    app.openapi(postTeenRoute, async (c) => {
        const credentials = c.get('credentials')
        const teen = await database.writeFamily(credentials.familyId, (orm) =>
            storeTeen(orm, credentials, c.req.valid('json')),
        )
        return c.json(teen, 200)
    })

    app.openapi(putTeenRoute, async (c) => {
        const credentials = c.get('credentials')
        requireMatchingId(c.req.valid('param'), c.req.valid('json'))
        const teen = await database.writeFamily(credentials.familyId, (orm) =>
            storeTeen(orm, credentials, c.req.valid('json')),
        )
        return c.json(teen, 200)
    })
}
