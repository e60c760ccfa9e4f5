import type { OpenAPIHono } from '@hono/zod-openapi'
import type { Orm } from '../database/database.ts'
import type { Dependencies } from '../dependencies.ts'
import { lockFamily } from '../families/access.ts'
import { ApiError } from '../http/apiError.ts'
import type { Credentials } from '../http/credentials.ts'
import { requireMatchingId } from '../http/routeParts.ts'
import { MAX_SKILL_TICK_ROWS } from '../limits.ts'
import { rejectClockSkew } from '../records/clockSkew.ts'
import { putSkillTickRoute } from './routes.ts'
import { skillTickQueries, toSkillTick } from './rows.ts'
import type { SkillTick } from './schemas.ts'

async function enforceSkillTickLimit(orm: Orm, familyId: string) {
    const rowCount = await skillTickQueries.countRows(orm, familyId)
    if (rowCount >= MAX_SKILL_TICK_ROWS) {
        throw new ApiError(
            'skill_tick_limit',
            `A family holds at most ${MAX_SKILL_TICK_ROWS} skill ticks.`,
        )
    }
}

async function storeSkillTick(
    orm: Orm,
    credentials: Credentials,
    input: SkillTick,
) {
    const { familyId } = credentials
    await lockFamily(orm, credentials)
    rejectClockSkew('at', input.at)

    const stored = await skillTickQueries.findRow(orm, familyId, input.id)
    if (stored && input.at <= stored.at) return toSkillTick(stored)
    if (!stored) await enforceSkillTickLimit(orm, familyId)

    await skillTickQueries.saveRow(orm, { ...input, familyId })
    return input
}

export function registerSkillTickHandlers(
    app: OpenAPIHono,
    { database }: Dependencies,
) {
    app.openapi(putSkillTickRoute, async (c) => {
        const credentials = c.get('credentials')
        requireMatchingId(c.req.valid('param'), c.req.valid('json'))
        const tick = await database.writeFamily(credentials.familyId, (orm) =>
            storeSkillTick(orm, credentials, c.req.valid('json')),
        )
        return c.json(tick, 200)
    })
}
