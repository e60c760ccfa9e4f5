import { existsSync } from 'node:fs'
import { resolve } from 'node:path'

// From the working directory (the repository root or server/), because Jest
// loads the harness as CommonJS, which has no import.meta.
export const SERVER_DIRECTORY = resolve(
    existsSync('server/package.json') ? 'server' : '.',
)
