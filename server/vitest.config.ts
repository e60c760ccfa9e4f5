import { defineConfig } from 'vitest/config'

export default defineConfig({
    test: {
        include: ['src/**/*.test.ts'],
        globalSetup: 'test/globalSetup.ts',
        // No test mocks a module, so files can share the loaded ones.
        isolate: false,
        testTimeout: 60_000,
        hookTimeout: 60_000,
        expect: { poll: { interval: 10, timeout: 30_000 } },
    },
})
