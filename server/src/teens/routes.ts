import { createRoute } from '@hono/zod-openapi'
import { memberAccess } from '../http/credentials.ts'
import {
    describeBody,
    describeResponses,
    idParamsSchema,
} from '../http/routeParts.ts'
import { teenInputSchema, teenSchema } from './schemas.ts'

const body = describeBody(teenInputSchema)
const responses = describeResponses(teenSchema, 'The stored teen.', [
    'parent_missing',
    'clock_skew',
    'teen_limit',
])

export const postTeenRoute = createRoute({
    ...memberAccess,
    method: 'post',
    path: '/teens',
    operationId: 'postTeen',
    summary: 'Add a teen; the same as PUT /teens/{id}',
    request: { body },
    responses,
})

export const putTeenRoute = createRoute({
    ...memberAccess,
    method: 'put',
    path: '/teens/{id}',
    operationId: 'putTeen',
    summary: 'Store a teen, if newer than the stored version',
    request: { params: idParamsSchema, body },
    responses,
})
