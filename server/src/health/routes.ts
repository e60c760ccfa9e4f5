import { createRoute, z } from '@hono/zod-openapi'
import { describeResponses } from '../http/routeParts.ts'

const healthSchema = z.object({ status: z.literal('ok') }).openapi('Health')

export const getHealthRoute = createRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the server can reach PostgreSQL',
    security: [],
    responses: describeResponses(healthSchema, 'PostgreSQL answered.', [
        'database_unavailable',
    ]),
})
