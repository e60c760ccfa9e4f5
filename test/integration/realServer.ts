import { inject } from 'vitest'

import { openDependencies } from '../../server/src/dependencies.ts'
import { parseSettings } from '../../server/src/env.ts'
import { createLogger } from '../../server/src/logger.ts'
import { startHttpServer } from '../../server/src/server.ts'
import { TEST_SETTINGS } from '../../server/test/serverProcess.ts'

async function listen() {
    const env = parseSettings({
        ...TEST_SETTINGS,
        DATABASE_URL: inject('databaseUrl'),
        PORT: '0',
    })
    const { dependencies, close } = await openDependencies(
        env,
        createLogger('error'),
    )
    const httpServer = await startHttpServer(env, dependencies)
    return {
        port: httpServer.port,
        async stop() {
            await httpServer.stop()
            await close()
        },
    }
}

/** The real server on loopback. `fetch` reaches it on whichever port it has after a restart. */
export async function startRealServer() {
    let instance = await listen()
    return {
        async fetch(request: Request) {
            const { pathname, search } = new URL(request.url)
            const { method, headers, signal } = request
            const body = (await request.text()) || undefined
            const url = `http://127.0.0.1:${instance.port}${pathname}${search}`
            return fetch(url, { method, headers, signal, body })
        },
        async restart() {
            const previous = instance
            instance = await listen()
            await previous.stop()
        },
        stop: () => instance.stop(),
    }
}
