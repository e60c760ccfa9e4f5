import { existsSync } from 'node:fs'
import path from 'node:path'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser']

function findChromium(): string {
    const directories = (process.env.PATH ?? '').split(path.delimiter)
    const executablePath = directories
        .flatMap((directory) =>
            EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
        )
        .find((candidate) => existsSync(candidate))
    if (executablePath === undefined) {
        throw new Error(
            'Chromium was not found: add chromium to PATH or set CHROMIUM_PATH',
        )
    }
    return executablePath
}

/** The installed Chromium, used instead of a browser that Playwright downloads. */
export const executablePath = process.env.CHROMIUM_PATH ?? findChromium()
