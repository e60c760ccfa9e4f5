import { bodyLimit } from 'hono/body-limit'
import { defineMiddleware } from 'hono/handler'
import { MAX_BODY_BYTES } from '../limits.ts'
import { ApiError } from './apiError.ts'

const limitBodyStream = bodyLimit({
    maxSize: MAX_BODY_BYTES,
    onError: () => {
        throw new ApiError(
            'body_too_large',
            `The body must be at most ${MAX_BODY_BYTES} bytes.`,
        )
    },
})

/**
 * hono/body-limit wraps every body in a web stream, which is slow. A body
 * with a Content-Length within the limit does not need it.
 */
export const limitBodySize = defineMiddleware((c, next) =>
    Number(c.req.header('Content-Length')) <= MAX_BODY_BYTES
        ? next()
        : limitBodyStream(c, next),
)
