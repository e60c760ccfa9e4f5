import type { Logger } from 'pino'
import { loadEnv, StartupError, type Env } from './env.ts'
import { createLogger } from './logger.ts'

/** Runs an entry point. A StartupError ends it with one line on stderr. */
export async function runCommand(
    command: (env: Env, logger: Logger) => Promise<void>,
) {
    try {
        const env = loadEnv(new URL('../.env', import.meta.url))
        await command(env, createLogger(env.LOG_LEVEL))
    } catch (error) {
        if (!(error instanceof StartupError)) throw error
        process.stderr.write(`${error.message}\n`)
        process.exit(1)
    }
}
