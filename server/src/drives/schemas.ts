import { z } from '@hono/zod-openapi'
import { MAX_DRIVE_MINUTES } from '../limits.ts'
import {
    datetimeSchema,
    idSchema,
    textSchema,
    timeZoneSchema,
} from '../records/fieldSchemas.ts'

const minutesSchema = z.int().min(0).max(MAX_DRIVE_MINUTES)

const driveFieldsSchema = z.object({
    id: idSchema,
    teenId: idSchema,
    supervisorId: idSchema,
    start: datetimeSchema,
    end: datetimeSchema.nullable(),
    status: z.enum(['running', 'done']),
    minutes: minutesSchema,
    nightMinutes: minutesSchema,
    rain: z.boolean(),
    snow: z.boolean(),
    fog: z.boolean(),
    manual: z.boolean(),
    note: textSchema.max(200),
    lat: z.number().min(-90).max(90).nullable(),
    lon: z.number().min(-180).max(180).nullable(),
    timeZone: timeZoneSchema,
    positionSource: z.enum([
        'device',
        'most_frequent',
        'state_reference',
        'none',
    ]),
    deleted: z.boolean(),
    updatedAt: datetimeSchema,
})

export type DriveInput = z.infer<typeof driveFieldsSchema>

function validateDuration(drive: DriveInput, context: z.RefinementCtx) {
    if (drive.status !== 'done' || drive.deleted) return
    const addIssue = (field: keyof DriveInput, message: string) => {
        context.addIssue({ code: 'custom', path: [field], message })
    }
    if (drive.end === null) {
        addIssue('end', 'Required when status is done')
        return
    }
    const durationMs = Date.parse(drive.end) - Date.parse(drive.start)
    const expectedMinutes = Math.floor(durationMs / 60_000)
    if (expectedMinutes < 1) {
        addIssue('end', 'Must be at least 1 minute after start')
    } else if (drive.minutes !== expectedMinutes) {
        addIssue('minutes', 'Must equal the whole minutes from start to end')
    }
    if (drive.nightMinutes > drive.minutes) {
        addIssue('nightMinutes', 'Must not exceed minutes')
    }
}

export const driveInputSchema = driveFieldsSchema
    .superRefine(validateDuration)
    .openapi('DriveInput')

export const driveSchema = z
    .object({
        ...driveFieldsSchema.shape,
        familyId: idSchema,
        createdBy: idSchema,
        updatedBy: idSchema,
    })
    .openapi('Drive')

export type Drive = z.infer<typeof driveSchema>
