import type { Context } from 'hono'
import { HTTPException } from 'hono/http-exception'
import type { Logger } from 'pino'
import type { ZodError } from 'zod'
import { FOREIGN_KEY_VIOLATION, getDatabaseError } from '../database/errors.ts'
import { ApiError } from './apiError.ts'

export function toValidationError({ issues }: ZodError) {
    const problems = issues.map(
        ({ path, message }) => `${path.join('.') || 'body'}: ${message}`,
    )
    return new ApiError('invalid_request', problems.join('; '))
}

function toApiError(error: Error, logger: Logger) {
    if (error instanceof ApiError) return error
    // Malformed JSON and a wrong Content-Type fail before schema validation.
    if (error instanceof HTTPException && error.status < 500) {
        return new ApiError(
            'invalid_request',
            'The body must be valid JSON, sent as application/json.',
        )
    }
    const databaseError = getDatabaseError(error)
    if (databaseError?.code === FOREIGN_KEY_VIOLATION) {
        return new ApiError(
            'parent_missing',
            `The record names a teen or member that the family does not have (${String(databaseError.constraint)}).`,
        )
    }
    logger.error({ error }, 'request failed')
    return new ApiError('internal_error', 'The request failed. Retry it.')
}

export function createErrorHandler(logger: Logger) {
    return (error: Error, c: Context) => {
        const { code, message, status, details } = toApiError(error, logger)
        if (details.retryAfterSeconds !== undefined) {
            c.header('Retry-After', String(details.retryAfterSeconds))
        }
        return c.json({ code, message, serverTime: details.serverTime }, status)
    }
}
