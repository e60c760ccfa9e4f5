import { createRoute } from '@hono/zod-openapi'
import { familySchema } from '../families/schemas.ts'
import { memberAccess } from '../http/credentials.ts'
import {
    describeBody,
    describeResponses,
    idParamsSchema,
} from '../http/routeParts.ts'
import { memberInputSchema, memberSchema } from './schemas.ts'

export const putMemberRoute = createRoute({
    ...memberAccess,
    method: 'put',
    path: '/members/{id}',
    operationId: 'putMember',
    summary: 'Rename a member, or add one without a phone',
    request: { params: idParamsSchema, body: describeBody(memberInputSchema) },
    responses: describeResponses(memberSchema, 'The stored member.', [
        'clock_skew',
        'member_limit',
    ]),
})

export const removeMemberRoute = createRoute({
    ...memberAccess,
    method: 'delete',
    path: '/members/{id}',
    operationId: 'removeMember',
    summary: 'Remove a member and replace the family code',
    request: { params: idParamsSchema },
    responses: describeResponses(familySchema, 'The family with a new code.', [
        'cannot_remove_self',
        'adults_only',
        'member_not_found',
    ]),
})
