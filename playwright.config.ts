import { defineConfig } from '@playwright/test'

import { executablePath } from './e2e/chromium'

const APP_PORT = 8099

export default defineConfig({
    timeout: 90_000,
    expect: { timeout: 10_000 },
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    use: {
        baseURL: `http://localhost:${APP_PORT}`,
        launchOptions: { executablePath },
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        timezoneId: 'America/New_York',
        permissions: ['clipboard-read', 'clipboard-write'],
        actionTimeout: 20_000,
    },
    projects: [
        { name: 'bundle', testDir: 'e2e', testMatch: 'bundle.setup.ts' },
        {
            name: 'bench',
            testDir: 'bench',
            dependencies: ['bundle'],
            timeout: 900_000,
        },
        { name: 'e2e', testDir: 'e2e', dependencies: ['bundle'] },
        {
            name: 'screenshots',
            testDir: 'dev/screenshots',
            dependencies: ['bundle'],
        },
        {
            name: 'store',
            testDir: 'dev/screenshots',
            testMatch: 'storeListing.capture.ts',
            dependencies: ['bundle'],
        },
    ],
    webServer: {
        command: `expo start dev --no-dev --localhost --port ${APP_PORT}`,
        port: APP_PORT,
        reuseExistingServer: !process.env.CI,
        env: {
            EXPO_OFFLINE: '1',
            EXPO_NO_TELEMETRY: '1',
            EXPO_UNSTABLE_HEADLESS: '1',
            BROWSER: 'none',
        },
    },
})
