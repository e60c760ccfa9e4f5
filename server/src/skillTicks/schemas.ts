import { z } from '@hono/zod-openapi'
import { datetimeSchema, idSchema } from '../records/fieldSchemas.ts'

export const skillTickIdSchema = z.string().describe('<teenId>:<skillKey>')

const skillTickFields = {
    id: skillTickIdSchema,
    teenId: idSchema,
    skillKey: z
        .string()
        .max(64)
        .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected a kebab-case key'),
    done: z.boolean(),
    byMemberId: idSchema,
    at: datetimeSchema,
}

export const skillTickInputSchema = z
    .object(skillTickFields)
    .refine((tick) => tick.id === `${tick.teenId}:${tick.skillKey}`, {
        path: ['id'],
        error: 'Must equal <teenId>:<skillKey>',
    })
    .openapi('SkillTickInput')

export const skillTickSchema = z.object(skillTickFields).openapi('SkillTick')

export type SkillTick = z.infer<typeof skillTickSchema>
