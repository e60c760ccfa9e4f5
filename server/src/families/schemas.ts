import { z } from '@hono/zod-openapi'
import { memberSchema, roleSchema } from '../members/schemas.ts'
import {
    datetimeSchema,
    idSchema,
    nameSchema,
} from '../records/fieldSchemas.ts'

export const familySchema = z
    .object({ id: idSchema, code: z.string(), createdAt: datetimeSchema })
    .openapi('Family')

export const membershipSchema = z
    .object({ family: familySchema, member: memberSchema })
    .openapi('Membership')

const newMemberFields = {
    memberId: idSchema,
    name: nameSchema,
    role: roleSchema,
}

export const createFamilyInputSchema = z
    .object({ familyId: idSchema, ...newMemberFields })
    .openapi('CreateFamilyInput')

export const joinFamilyInputSchema = z
    .object({
        code: z
            .string()
            .max(64)
            .describe('Case, spaces and dashes are ignored.'),
        ...newMemberFields,
        expectedFamilyId: idSchema
            .optional()
            .describe('Refuses the code of any other family.'),
        replacesExistingMember: z
            .boolean()
            .optional()
            .describe(
                'Moves the active member with this name and role to this device.',
            ),
    })
    .openapi('JoinFamilyInput')

export type Membership = z.infer<typeof membershipSchema>
export type CreateFamilyInput = z.infer<typeof createFamilyInputSchema>
export type JoinFamilyInput = z.infer<typeof joinFamilyInputSchema>
