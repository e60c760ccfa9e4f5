import type { OpenAPIHono } from '@hono/zod-openapi'
import type { Context, Env } from 'hono'
import { compress } from 'hono/compress'
import type { Dependencies } from '../dependencies.ts'
import { parsePathCredentials } from '../http/credentials.ts'
import { toValidationError } from '../http/errorHandler.ts'
import { readChanges } from './readChanges.ts'
import { getChangesRoute } from './routes.ts'
import { changesQuerySchema, type ChangeSet } from './schemas.ts'

// For fewer drives, gzip costs more CPU than the bytes it saves are worth.
const MIN_COMPRESSED_DRIVE_COUNT = 20

const compressResponse = compress()

function parseQuery(c: Context) {
    const result = changesQuerySchema.safeParse(c.req.query())
    if (!result.success) throw toValidationError(result.error)
    return result.data
}

async function sendChangeSet(c: Context<Env, string>, changeSet: ChangeSet) {
    c.res = c.json(changeSet, 200, { 'Cache-Control': 'no-store' })
    if (changeSet.drives.length >= MIN_COMPRESSED_DRIVE_COUNT) {
        await compressResponse(c, () => Promise.resolve())
    }
    return c.res
}

/**
 * Unlike the other routes, this one authenticates, validates and compresses in
 * its handler: each middleware layer holds memory for as long as a poll waits.
 */
export function registerChangeHandlers(
    app: OpenAPIHono,
    { database, longPolls }: Dependencies,
) {
    app.openAPIRegistry.registerPath(getChangesRoute)
    app.get(getChangesRoute.getRoutingPath(), async (c) => {
        const credentials = parsePathCredentials(c)
        const { since, timeoutSeconds } = parseQuery(c)
        const changes = await longPolls.readUntilChanged(
            {
                familyId: credentials.familyId,
                timeoutMs: timeoutSeconds * 1000,
                signal: c.req.raw.signal,
            },
            () => readChanges(database, credentials, since),
            ({ cursor }) => cursor !== since,
        )
        return sendChangeSet(c, {
            ...changes,
            serverTime: new Date().toISOString(),
        })
    })
}
