import { z } from '@hono/zod-openapi'

const STATUS_BY_CODE = {
    invalid_request: 400,
    drive_in_future: 400,
    supervisor_not_adult: 400,
    cannot_remove_self: 400,
    unknown_device: 401,
    member_inactive: 403,
    adults_only: 403,
    route_not_found: 404,
    code_not_found: 404,
    member_not_found: 404,
    family_exists: 409,
    different_family: 409,
    member_exists: 409,
    last_adult: 409,
    other_adults_remain: 409,
    parent_missing: 409,
    clock_skew: 409,
    member_limit: 409,
    teen_limit: 409,
    drive_limit: 409,
    skill_tick_limit: 409,
    body_too_large: 413,
    too_many_joins: 429,
    too_many_families: 429,
    internal_error: 500,
    database_unavailable: 503,
} as const

export type ErrorCode = keyof typeof STATUS_BY_CODE

export const apiErrorSchema = z
    .object({
        code: z.enum(Object.keys(STATUS_BY_CODE)),
        message: z.string(),
        serverTime: z.iso
            .datetime()
            .optional()
            .describe('Present with clock_skew.'),
    })
    .openapi('ApiError')

interface ApiErrorDetails {
    serverTime?: string
    retryAfterSeconds?: number
}

/** A refusal that the error handler turns into a `{ code, message }` reply. */
export class ApiError extends Error {
    readonly code: ErrorCode
    readonly details: ApiErrorDetails

    constructor(
        code: ErrorCode,
        message: string,
        details: ApiErrorDetails = {},
    ) {
        super(message)
        this.code = code
        this.details = details
    }

    get status() {
        return STATUS_BY_CODE[this.code]
    }
}

export function describeErrorCode(code: ErrorCode) {
    return `${String(STATUS_BY_CODE[code])} ${code}`
}
