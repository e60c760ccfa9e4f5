import { createRoute } from '@hono/zod-openapi'
import { familyAccess } from '../http/credentials.ts'
import { describeResponses } from '../http/routeParts.ts'
import { changeSetSchema, changesQuerySchema } from './schemas.ts'

export const getChangesRoute = createRoute({
    security: familyAccess.security,
    parameters: familyAccess.parameters,
    method: 'get',
    path: '/families/{id}/changes',
    operationId: 'getChanges',
    summary: 'Get the records that changed after a cursor, as a long poll',
    request: { query: changesQuerySchema },
    responses: describeResponses(
        changeSetSchema,
        'The changed records; none when the timeout passed.',
    ),
})
