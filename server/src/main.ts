import { migrateDatabase } from './database/migrate.ts'
import { openDependencies } from './dependencies.ts'
import { runCommand } from './runCommand.ts'
import { startHttpServer } from './server.ts'

function waitForStopSignal() {
    return new Promise<NodeJS.Signals>((resolve) => {
        process.on('SIGTERM', resolve).on('SIGINT', resolve)
    })
}

await runCommand(async (env, logger) => {
    await migrateDatabase(env.DATABASE_URL)
    const { dependencies, close } = await openDependencies(env, logger)
    const server = await startHttpServer(env, dependencies)
    const stopSignal = waitForStopSignal()
    logger.info({ port: server.port }, 'listening')

    logger.info({ signal: await stopSignal }, 'stopping')
    await server.stop()
    await close()
    logger.info('stopped')
})
