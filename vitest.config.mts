import { defineConfig } from 'vitest/config'

// The app's data layer against the real server, in plain Node. Jest runs everything else.
export default defineConfig({
    test: {
        include: ['test/integration/**/*.test.ts'],
        globalSetup: 'server/test/globalSetup.ts',
        maxConcurrency: 3,
        testTimeout: 120_000,
        hookTimeout: 60_000,
        expect: { poll: { interval: 10, timeout: 30_000 } },
    },
})
