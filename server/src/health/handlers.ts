import type { OpenAPIHono } from '@hono/zod-openapi'
import type { Dependencies } from '../dependencies.ts'
import { ApiError } from '../http/apiError.ts'
import { getHealthRoute } from './routes.ts'

export function registerHealthHandlers(
    app: OpenAPIHono,
    { database, logger }: Dependencies,
) {
    app.openapi(getHealthRoute, async (c) => {
        try {
            await database.pool.query('select 1')
        } catch (error) {
            logger.error({ error }, 'health check failed')
            throw new ApiError(
                'database_unavailable',
                'PostgreSQL did not answer.',
            )
        }
        return c.json({ status: 'ok' } as const, 200)
    })
}
