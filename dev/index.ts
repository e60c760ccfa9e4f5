import '@expo/metro-runtime'

import { Dimensions } from 'react-native'

import { registerApp } from '../src/registerApp'
import { buildDemoSeed } from './demoFamily'
import { createDeviceServices, getDevServerUrl } from './deviceServices'
import { createScenarioBackend, type Scenario } from './scenario'
import type { MemoryServer } from './server/memoryServer'

declare global {
    /** Set by Playwright before the page loads. */
    var testSetup:
        | { apiBaseUrl?: string; scenario?: Scenario; fontScale?: number }
        | undefined
    /** For the JavaScript console: `memoryServer.setDelayMs(2000)`, `memoryServer.setIsFailing(true)`. */
    var memoryServer: MemoryServer | undefined
}

const isDemo = process.env.EXPO_PUBLIC_DEMO === 'true'
const scenario = isDemo
    ? { seed: buildDemoSeed(new Date()) }
    : globalThis.testSetup?.scenario
const services = createDeviceServices(
    globalThis.testSetup?.apiBaseUrl ?? getDevServerUrl(),
    scenario,
)

if (globalThis.testSetup) {
    // A browser always reports 1, and screenshots need the layouts for large text.
    Dimensions.addEventListener(
        'change',
        ({ window }: { window: { fontScale: number } }) => {
            window.fontScale = globalThis.testSetup?.fontScale ?? 1
        },
    )
}

if (scenario) {
    const backend = createScenarioBackend(scenario)
    globalThis.memoryServer = backend.server
    registerApp({ ...services, ...backend.services })
} else {
    registerApp(services)
}
