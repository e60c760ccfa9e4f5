import {
    test as baseTest,
    expect,
    type BrowserContext,
    type BrowserContextOptions,
    type Page,
} from '@playwright/test'

import {
    startServerProcess,
    type ServerProcess,
} from '../server/test/serverProcess'
import { createTestDatabase } from '../server/test/testDatabase'

/** Opens the app in a browser context with storage of its own: a freshly installed phone. */
export type OpenPhone = (options?: BrowserContextOptions) => Promise<Page>

export const test = baseTest.extend<
    { openPhone: OpenPhone },
    { apiServer: ServerProcess }
>({
    apiServer: [
        // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture dependencies from this pattern
        async ({}, provide) => {
            const database = await createTestDatabase()
            const server = await startServerProcess({
                databaseUrl: database.url,
                settings: { CORS_ORIGINS: '*' },
            })
            await provide(server)
            await server.stop()
            await database.drop()
        },
        { scope: 'worker' },
    ],

    openPhone: async ({ browser, apiServer }, provide) => {
        const contexts: BrowserContext[] = []
        const pageErrors: Error[] = []

        await provide(async (options) => {
            const context = await browser.newContext(options)
            contexts.push(context)
            context.on('weberror', (webError) =>
                pageErrors.push(webError.error()),
            )
            await context.addInitScript(
                (testSetup) => Object.assign(globalThis, { testSetup }),
                { apiBaseUrl: apiServer.url },
            )
            const page = await context.newPage()
            await page.goto('/')
            return page
        })

        await Promise.all(contexts.map((context) => context.close()))
        expect(pageErrors).toEqual([])
    },
})

export { expect }
