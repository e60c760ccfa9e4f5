import { spawn } from 'node:child_process'
import { createInterface } from 'node:readline'
import { SERVER_DIRECTORY } from './serverDirectory.ts'

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>

interface ServerProcessOptions {
    databaseUrl: string
    /** A free port by default. Pass the previous port to restart a server. */
    port?: number
    /** Environment variables, as in docs/server.md. */
    settings?: Record<string, string>
    /** Arguments of `node`, relative to server/. */
    nodeArguments?: string[]
}

/** Every setting but the database, so that server/.env cannot affect a test. */
export const TEST_SETTINGS = {
    HOST: '127.0.0.1',
    LOG_LEVEL: 'info',
    CORS_ORIGINS: '',
    TRUSTED_PROXIES: '',
    DATABASE_POOL_SIZE: '',
    JOIN_SURGE_PER_HOUR: '',
    // Every test client has the same address.
    JOIN_FAILURES_PER_HOUR: '1000000',
    FAMILIES_PER_HOUR: '1000000',
}

/** Starts the production entry point on loopback, and waits until it listens. */
export async function startServerProcess({
    databaseUrl,
    port = 0,
    settings = {},
    nodeArguments = ['src/main.ts'],
}: ServerProcessOptions) {
    const child = spawn(process.execPath, nodeArguments, {
        cwd: SERVER_DIRECTORY,
        env: {
            ...process.env,
            ...TEST_SETTINGS,
            DATABASE_URL: databaseUrl,
            PORT: String(port),
            ...settings,
        },
    })
    const killChild = () => child.kill('SIGKILL')
    process.once('exit', killChild)
    const exitCode = new Promise<number | null>((resolve) => {
        child.once('close', (code) => {
            process.off('exit', killChild)
            resolve(code)
        })
    })

    const logLines: string[] = []
    createInterface(child.stderr).on('line', (line) => logLines.push(line))
    const listeningPort = await new Promise<number>((resolve, reject) => {
        createInterface(child.stdout).on('line', (line) => {
            logLines.push(line)
            if (line.includes('"msg":"listening"')) {
                resolve((JSON.parse(line) as { port: number }).port)
            }
        })
        void exitCode.then((code) => {
            const output = logLines.join('\n')
            reject(new Error(`The server exited with code ${code}:\n${output}`))
        })
    })

    return {
        url: `http://127.0.0.1:${listeningPort}`,
        port: listeningPort,
        logLines,
        sendSignal: (signal: NodeJS.Signals) => child.kill(signal),
        /** Resolves with the exit code, or null if the signal ended the process. */
        stop(signal: NodeJS.Signals = 'SIGTERM') {
            child.kill(signal)
            return exitCode
        },
    }
}
