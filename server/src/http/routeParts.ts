import { z } from '@hono/zod-openapi'
import { idSchema } from '../records/fieldSchemas.ts'
import {
    ApiError,
    apiErrorSchema,
    describeErrorCode,
    type ErrorCode,
} from './apiError.ts'

export const idParamsSchema = z.object({ id: idSchema })

export const acknowledgementSchema = z
    .object({ isAcknowledged: z.literal(true) })
    .openapi('Acknowledgement')

export function describeBody<Schema extends z.ZodType>(schema: Schema) {
    return { required: true, content: { 'application/json': { schema } } }
}

/** The 200 reply, and the error codes that are particular to the route. */
export function describeResponses<Schema extends z.ZodType>(
    schema: Schema,
    description: string,
    errorCodes: ErrorCode[] = [],
) {
    return {
        200: { description, content: { 'application/json': { schema } } },
        default: {
            description: [
                ...errorCodes.map(describeErrorCode),
                'any general error',
            ].join(', '),
            content: { 'application/json': { schema: apiErrorSchema } },
        },
    }
}

export function requireMatchingId(
    params: { id: string },
    body: { id: string },
) {
    if (params.id !== body.id) {
        throw new ApiError(
            'invalid_request',
            'id: Must equal the ID in the path',
        )
    }
}
