import { z } from '@hono/zod-openapi'
import {
    datetimeSchema,
    idSchema,
    nameSchema,
} from '../records/fieldSchemas.ts'

export const roleSchema = z.enum(['adult', 'teen'])

const memberFields = {
    name: nameSchema,
    role: roleSchema,
    active: z.boolean(),
    joinedAt: datetimeSchema,
    updatedAt: datetimeSchema,
}

export const memberInputSchema = z.object(memberFields).openapi('MemberInput')

export const memberSchema = z
    .object({
        id: idSchema,
        familyId: idSchema,
        ...memberFields,
        hasDevice: z.boolean().describe('A phone has access as this member.'),
    })
    .openapi('Member')

export type Member = z.infer<typeof memberSchema>
export type MemberInput = z.infer<typeof memberInputSchema>
