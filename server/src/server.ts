import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { getRequestListener, type HttpBindings } from '@hono/node-server'
import { createApp } from './app.ts'
import type { Dependencies } from './dependencies.ts'
import { StartupError, type Env } from './env.ts'

const SHUTDOWN_TIMEOUT_MS = 10_000

// After a restart, every open app reconnects within seconds.
const ACCEPT_BACKLOG = 4096

const HTTP_OPTIONS = {
    // Longer than a proxy's usual 60 s, so that the proxy closes first.
    keepAliveTimeout: 75_000,
    headersTimeout: 20_000,
    requestTimeout: 30_000,
}

export async function startHttpServer(env: Env, dependencies: Dependencies) {
    const app = createApp(dependencies)
    let isStopping = false

    const handleRequest = getRequestListener(async (request, bindings) => {
        const response = await app.fetch(request, bindings)
        // Otherwise a phone would poll again on the same connection.
        if (isStopping)
            (bindings as HttpBindings).outgoing.shouldKeepAlive = false
        return response
    })
    const server = createServer(HTTP_OPTIONS, (incoming, outgoing) => {
        void handleRequest(incoming, outgoing)
    })

    try {
        await once(
            server.listen({
                port: env.PORT,
                host: env.HOST,
                backlog: ACCEPT_BACKLOG,
            }),
            'listening',
        )
    } catch (error) {
        throw new StartupError(
            `Cannot listen on PORT ${env.PORT}. ${String(error)}`,
        )
    }

    /** Answers the long polls, and resolves when every request has ended. */
    async function stop() {
        isStopping = true
        server.close()
        dependencies.longPolls.close()
        const timer = setTimeout(() => {
            server.closeAllConnections()
        }, SHUTDOWN_TIMEOUT_MS)
        await once(server, 'close')
        clearTimeout(timer)
    }

    return { port: (server.address() as AddressInfo).port, stop }
}
