import { createRoute } from '@hono/zod-openapi'
import { memberAccess } from '../http/credentials.ts'
import {
    describeBody,
    describeResponses,
    idParamsSchema,
} from '../http/routeParts.ts'
import { driveInputSchema, driveSchema } from './schemas.ts'

export const putDriveRoute = createRoute({
    ...memberAccess,
    method: 'put',
    path: '/drives/{id}',
    operationId: 'putDrive',
    summary: 'Store a drive, if newer than the stored version',
    request: { params: idParamsSchema, body: describeBody(driveInputSchema) },
    responses: describeResponses(driveSchema, 'The stored drive.', [
        'drive_in_future',
        'supervisor_not_adult',
        'parent_missing',
        'clock_skew',
        'drive_limit',
    ]),
})
