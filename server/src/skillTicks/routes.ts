import { createRoute, z } from '@hono/zod-openapi'
import { memberAccess } from '../http/credentials.ts'
import { describeBody, describeResponses } from '../http/routeParts.ts'
import {
    skillTickIdSchema,
    skillTickInputSchema,
    skillTickSchema,
} from './schemas.ts'

export const putSkillTickRoute = createRoute({
    ...memberAccess,
    method: 'put',
    path: '/skillticks/{id}',
    operationId: 'putSkillTick',
    summary: 'Store a skill tick, if newer than the stored version',
    request: {
        params: z.object({ id: skillTickIdSchema }),
        body: describeBody(skillTickInputSchema),
    },
    responses: describeResponses(skillTickSchema, 'The stored skill tick.', [
        'parent_missing',
        'clock_skew',
        'skill_tick_limit',
    ]),
})
