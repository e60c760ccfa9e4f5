import { defineMiddleware } from 'hono/handler'
import { routePath } from 'hono/route'
import type { Logger } from 'pino'
import { ApiError } from './apiError.ts'

/**
 * Logs the route pattern, never the URL, headers or body. Successful reads
 * (polls and health checks) are too frequent for the default level.
 */
export function logRequests(logger: Logger) {
    return defineMiddleware(async (c, next) => {
        const startMs = performance.now()
        await next()
        const { method } = c.req
        const { status } = c.res
        const level = method === 'GET' && status === 200 ? 'debug' : 'info'
        if (!logger.isLevelEnabled(level)) return
        logger[level](
            {
                method,
                route: routePath(c, -1),
                status,
                errorCode:
                    c.error instanceof ApiError ? c.error.code : undefined,
                durationMs: Math.round(performance.now() - startMs),
            },
            'request',
        )
    })
}
