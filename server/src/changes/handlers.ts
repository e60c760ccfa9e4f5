import type { OpenAPIHono } from '@hono/zod-openapi'
import { compress } from 'hono/compress'
import type { Dependencies } from '../dependencies.ts'
import { readChanges } from './readChanges.ts'
import { getChangesRoute } from './routes.ts'

// For fewer drives, gzip costs more CPU than the bytes it saves are worth.
const MIN_COMPRESSED_DRIVE_COUNT = 20

export function registerChangeHandlers(
    app: OpenAPIHono,
    { database, longPolls }: Dependencies,
) {
    app.use(getChangesRoute.getRoutingPath(), compress())
    app.openapi(getChangesRoute, async (c) => {
        const credentials = c.get('credentials')
        const { since, timeoutSeconds } = c.req.valid('query')
        const changes = await longPolls.readUntilChanged(
            {
                familyId: credentials.familyId,
                timeoutMs: timeoutSeconds * 1000,
                signal: c.req.raw.signal,
            },
            () => readChanges(database, credentials, since),
            ({ cursor }) => cursor !== since,
        )
        // compress() skips a reply that is marked no-transform.
        const isLarge = changes.drives.length >= MIN_COMPRESSED_DRIVE_COUNT
        return c.json(
            { ...changes, serverTime: new Date().toISOString() },
            200,
            {
                'Cache-Control': isLarge
                    ? 'no-store'
                    : 'no-store, no-transform',
            },
        )
    })
}
