import { OpenAPIHono, type RouteConfig } from '@hono/zod-openapi'
import * as changeRoutes from './changes/routes.ts'
import * as driveRoutes from './drives/routes.ts'
import * as familyRoutes from './families/routes.ts'
import * as healthRoutes from './health/routes.ts'
import * as memberRoutes from './members/routes.ts'
import * as skillTickRoutes from './skillTicks/routes.ts'
import * as teenRoutes from './teens/routes.ts'

export const apiRoutes: RouteConfig[] = Object.values({
    ...familyRoutes,
    ...changeRoutes,
    ...memberRoutes,
    ...teenRoutes,
    ...driveRoutes,
    ...skillTickRoutes,
    ...healthRoutes,
})

/** Built from the route definitions alone, so it needs no database. */
export function createOpenApiDocument() {
    const app = new OpenAPIHono()
    const registry = app.openAPIRegistry
    registry.registerComponent('securitySchemes', 'deviceId', {
        type: 'http',
        scheme: 'bearer',
        description: 'The device ID: 32 random bytes as hex.',
    })
    registry.registerComponent('securitySchemes', 'familyId', {
        type: 'apiKey',
        in: 'header',
        name: 'X-Family-Id',
    })
    for (const route of apiRoutes) {
        const definition = { ...route }
        delete definition.middleware
        registry.registerPath(definition)
    }
    return app.getOpenAPI31Document({
        openapi: '3.1.0',
        info: {
            title: 'Rightseat API',
            version: '1.0.0',
            description:
                'General errors: 400 invalid_request, 401 unknown_device, 403 member_inactive, 404 route_not_found, 413 body_too_large, 500 internal_error.',
        },
    })
}
