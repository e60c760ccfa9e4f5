import type { OpenAPIHono } from '@hono/zod-openapi'
import { compress } from 'hono/compress'
import type { Dependencies } from '../dependencies.ts'
import { readChanges } from './readChanges.ts'
import { getChangesRoute } from './routes.ts'

// For fewer drives, gzip costs more CPU than the bytes it saves are worth.
const MIN_COMPRESSED_DRIVE_COUNT = 20

const compressResponse = compress()

export function registerChangeHandlers(
    app: OpenAPIHono,
    { database, longPolls }: Dependencies,
) {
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
        const response = c.json(
            { ...changes, serverTime: new Date().toISOString() },
            200,
            { 'Cache-Control': 'no-store' },
        )
        if (changes.drives.length >= MIN_COMPRESSED_DRIVE_COUNT) {
            // Not registered as middleware, which every waiting poll would pay for.
            c.res = response
            await compressResponse(c, () => Promise.resolve())
        }
        // Hono sends c.res instead once that is set.
        return response
    })
}
