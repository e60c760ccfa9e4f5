import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, it, onTestFinished, vi } from 'vitest'
import { loadEnv, parseSettings } from './env.ts'

const DATABASE_URL = 'postgres://localhost/rightseat'

it('needs only DATABASE_URL', () => {
    expect(parseSettings({ DATABASE_URL, PORT: '' })).toEqual({
        DATABASE_URL,
        DATABASE_POOL_SIZE: 10,
        PORT: 8787,
        LOG_LEVEL: 'info',
        CORS_ORIGINS: [],
        TRUSTED_PROXIES: [],
        JOIN_FAILURES_PER_HOUR: 10,
        JOIN_SURGE_PER_HOUR: 1000,
        FAMILIES_PER_HOUR: 20,
    })
})

it.each([
    'postgresql://dana:secret@localhost:5432/rightseat?sslmode=verify-full',
    'postgres:///rightseat?host=/var/run/postgresql',
])('accepts the address %s', (url) => {
    expect(parseSettings({ DATABASE_URL: url }).DATABASE_URL).toBe(url)
})

it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://localhost/rightseat'],
    ['PORT', '65536'],
    ['LOG_LEVEL', 'verbose'],
    ['TRUSTED_PROXIES', 'proxy.example.com'],
    ['CORS_ORIGINS', 'https://example.com/'],
    ['JOIN_FAILURES_PER_HOUR', '0'],
])('names %s when it is %s', (name, value) => {
    expect(() => parseSettings({ DATABASE_URL, [name]: value })).toThrow(
        `Invalid configuration. ${name}: `,
    )
})

it('reads the file for what the environment does not set', () => {
    const directory = mkdtempSync(join(tmpdir(), 'rightseat-'))
    const envFile = join(directory, '.env')
    writeFileSync(envFile, `DATABASE_URL=${DATABASE_URL}\nPORT=1000`)
    vi.stubEnv('DATABASE_URL', undefined).stubEnv('PORT', '2000')
    onTestFinished(() => {
        vi.unstubAllEnvs()
        rmSync(directory, { recursive: true })
    })

    expect(loadEnv(envFile)).toMatchObject({ DATABASE_URL, PORT: 2000 })
})
