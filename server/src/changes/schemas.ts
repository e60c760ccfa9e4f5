import { z } from '@hono/zod-openapi'
import { driveSchema } from '../drives/schemas.ts'
import { familySchema } from '../families/schemas.ts'
import { MAX_POLL_TIMEOUT_SECONDS } from '../limits.ts'
import { memberSchema } from '../members/schemas.ts'
import { datetimeSchema } from '../records/fieldSchemas.ts'
import { skillTickSchema } from '../skillTicks/schemas.ts'
import { teenSchema } from '../teens/schemas.ts'

export const changesQuerySchema = z.object({
    since: z
        .string()
        .optional()
        .describe('The cursor of the previous reply. Omit for all records.'),
    timeoutSeconds: z.coerce
        .number()
        .min(0)
        .max(MAX_POLL_TIMEOUT_SECONDS)
        .default(0)
        .openapi({
            type: 'number',
            minimum: 0,
            maximum: MAX_POLL_TIMEOUT_SECONDS,
            description: 'How long to wait for a change when there is none.',
        }),
})

export const changeSetSchema = z
    .object({
        cursor: z.string(),
        isFullSnapshot: z
            .boolean()
            .describe('`since` was absent or unknown: every record follows.'),
        serverTime: datetimeSchema,
        family: familySchema,
        members: z.array(memberSchema),
        teens: z.array(teenSchema),
        drives: z.array(driveSchema),
        skillTicks: z.array(skillTickSchema),
    })
    .openapi('ChangeSet')

export type ChangeSet = z.infer<typeof changeSetSchema>
