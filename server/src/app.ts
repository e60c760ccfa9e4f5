import { OpenAPIHono } from '@hono/zod-openapi'
import { cors } from 'hono/cors'
import { secureHeaders } from 'hono/secure-headers'
import { registerChangeHandlers } from './changes/handlers.ts'
import type { Dependencies } from './dependencies.ts'
import { registerDriveHandlers } from './drives/handlers.ts'
import { registerFamilyHandlers } from './families/handlers.ts'
import { registerHealthHandlers } from './health/handlers.ts'
import { ApiError } from './http/apiError.ts'
import { limitBodySize } from './http/bodyLimit.ts'
import { createErrorHandler, toValidationError } from './http/errorHandler.ts'
import { logRequests } from './http/requestLog.ts'
import { registerMemberHandlers } from './members/handlers.ts'
import { registerSkillTickHandlers } from './skillTicks/handlers.ts'
import { registerTeenHandlers } from './teens/handlers.ts'

export function createApp(dependencies: Dependencies) {
    const { logger, corsOrigins } = dependencies
    const app = new OpenAPIHono({
        defaultHook: (result) => {
            if (!result.success) throw toValidationError(result.error)
        },
    })

    app.use(logRequests(logger))
    app.use(secureHeaders())
    if (corsOrigins.length > 0) {
        const origin = corsOrigins.includes('*') ? '*' : corsOrigins
        app.use(cors({ origin, maxAge: 3600 }))
    }
    app.on(['POST', 'PUT'], '*', limitBodySize)

    registerFamilyHandlers(app, dependencies)
    registerChangeHandlers(app, dependencies)
    registerMemberHandlers(app, dependencies)
    registerTeenHandlers(app, dependencies)
    registerDriveHandlers(app, dependencies)
    registerSkillTickHandlers(app, dependencies)
    registerHealthHandlers(app, dependencies)

    const handleError = createErrorHandler(logger)
    app.onError(handleError)
    app.notFound((c) =>
        handleError(
            new ApiError(
                'route_not_found',
                'No route has this method and path.',
            ),
            c,
        ),
    )
    return app
}
