import { createRoute } from '@hono/zod-openapi'
import { deviceAccess, familyAccess } from '../http/credentials.ts'
import {
    acknowledgementSchema,
    describeBody,
    describeResponses,
} from '../http/routeParts.ts'
import {
    createFamilyInputSchema,
    familySchema,
    joinFamilyInputSchema,
    membershipSchema,
} from './schemas.ts'

export const createFamilyRoute = createRoute({
    ...deviceAccess,
    method: 'post',
    path: '/families',
    operationId: 'createFamily',
    summary: 'Create a family with this device as its first member',
    request: { body: describeBody(createFamilyInputSchema) },
    responses: describeResponses(membershipSchema, 'The family and member.', [
        'family_exists',
        'too_many_families',
    ]),
})

export const joinFamilyRoute = createRoute({
    ...deviceAccess,
    method: 'post',
    path: '/families/join',
    operationId: 'joinFamily',
    summary: 'Join a family with its code',
    request: { body: describeBody(joinFamilyInputSchema) },
    responses: describeResponses(
        membershipSchema,
        'The family and member. The member ID may differ from memberId.',
        [
            'code_not_found',
            'different_family',
            'member_exists',
            'member_limit',
            'too_many_joins',
        ],
    ),
})

export const leaveFamilyRoute = createRoute({
    ...familyAccess,
    method: 'post',
    path: '/families/{id}/leave',
    operationId: 'leaveFamily',
    summary: "End this device's access",
    responses: describeResponses(
        acknowledgementSchema,
        'The member is inactive.',
        ['last_adult'],
    ),
})

export const replaceFamilyCodeRoute = createRoute({
    ...familyAccess,
    method: 'post',
    path: '/families/{id}/code',
    operationId: 'replaceFamilyCode',
    summary: 'Replace the family code',
    responses: describeResponses(familySchema, 'The family with a new code.', [
        'adults_only',
    ]),
})

export const deleteFamilyRoute = createRoute({
    ...familyAccess,
    method: 'delete',
    path: '/families/{id}',
    operationId: 'deleteFamily',
    summary: 'Erase the family and all its records',
    responses: describeResponses(
        acknowledgementSchema,
        'The family is erased.',
        ['adults_only', 'other_adults_remain'],
    ),
})
