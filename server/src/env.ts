import { existsSync, readFileSync } from 'node:fs'
import { parseEnv } from 'node:util'
import proxyAddr from 'proxy-addr'
import { z } from 'zod'

const listSchema = z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter((item) => item !== ''))
    .default([])

const countSchema = z.coerce.number().int().positive()

function isAddressList(addresses: string[]) {
    try {
        proxyAddr.compile(addresses)
        return true
    } catch (error) {
        if (error instanceof TypeError) return false
        throw error
    }
}

function isOrigin(text: string) {
    return text === '*' || URL.parse(text)?.origin === text
}

const envSchema = z.object({
    DATABASE_URL: z.url({
        protocol: /^postgres(ql)?$/,
        error: 'Expected postgres://user:password@host:5432/database, in the environment or in server/.env',
    }),
    DATABASE_POOL_SIZE: countSchema.default(10),
    HOST: z.string().optional(),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
    CORS_ORIGINS: listSchema.refine(
        (origins) => origins.every(isOrigin),
        'Expected * or origins such as https://example.com, with no path',
    ),
    TRUSTED_PROXIES: listSchema.refine(
        isAddressList,
        'Expected IP addresses or CIDR ranges, separated by commas',
    ),
    JOIN_FAILURES_PER_HOUR: countSchema.default(10),
    JOIN_SURGE_PER_HOUR: countSchema.default(1000),
    FAMILIES_PER_HOUR: countSchema.default(20),
})

export type Env = z.infer<typeof envSchema>

/** A failure that the operator can fix. Its message is safe to log. */
export class StartupError extends Error {}

/** An empty variable counts as unset. */
export function parseSettings(variables: NodeJS.Dict<string>): Env {
    const entries = Object.entries(variables).filter(([, value]) => value)
    const result = envSchema.safeParse(Object.fromEntries(entries))
    if (result.success) return result.data
    const problems = result.error.issues.map(
        (issue) => `${issue.path.join('.')}: ${issue.message}`,
    )
    throw new StartupError(`Invalid configuration. ${problems.join('. ')}.`)
}

/** The environment takes precedence over the file, which is optional. */
export function loadEnv(envFile: string | URL) {
    const fileVariables = existsSync(envFile)
        ? parseEnv(readFileSync(envFile, 'utf8'))
        : {}
    return parseSettings({ ...fileVariables, ...process.env })
}
