import { z } from '@hono/zod-openapi'
import {
    dateSchema,
    datetimeSchema,
    idSchema,
    nameSchema,
    textSchema,
    timeZoneSchema,
} from '../records/fieldSchemas.ts'

const MAX_HOURS = 10_000

const goalHoursSchema = z.number().min(0).max(MAX_HOURS).nullable()
const priorMinutesSchema = z
    .int()
    .min(0)
    .max(MAX_HOURS * 60)

const teenFields = {
    id: idSchema,
    name: nameSchema,
    memberId: idSchema.nullable(),
    goalType: z.enum(['state', 'custom']).nullable(),
    stateCode: z
        .string()
        .regex(/^[A-Z]{2}$/, 'Expected two capital letters')
        .nullable(),
    stateVariantKey: textSchema.max(200).nullable(),
    customTotalH: goalHoursSchema,
    customNightH: goalHoursSchema,
    customWeatherH: goalHoursSchema,
    timeZone: timeZoneSchema,
    permitDate: dateSchema.nullable(),
    priorMinutes: priorMinutesSchema,
    priorNightMinutes: priorMinutesSchema,
    priorWeatherMinutes: priorMinutesSchema,
    deleted: z.boolean(),
    updatedAt: datetimeSchema,
}

export const teenInputSchema = z
    .object(teenFields)
    .refine((teen) => teen.priorNightMinutes <= teen.priorMinutes, {
        path: ['priorNightMinutes'],
        error: 'Must not exceed priorMinutes',
    })
    .refine((teen) => teen.priorWeatherMinutes <= teen.priorMinutes, {
        path: ['priorWeatherMinutes'],
        error: 'Must not exceed priorMinutes',
    })
    .openapi('TeenInput')

export const teenSchema = z
    .object({ ...teenFields, familyId: idSchema })
    .openapi('Teen')

export type TeenInput = z.infer<typeof teenInputSchema>
export type Teen = z.infer<typeof teenSchema>
