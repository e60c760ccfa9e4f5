import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'
import { preventAutoHideAsync } from 'expo-splash-screen'

import { ServicesProvider } from './context/ServicesProvider'
import type { Services } from './services/types'

const routes = require.context('./app')

/** Mounts the routes with the entry point's implementations of `services`. */
export function registerApp(services: Services): void {
    // The root layout hides the splash screen once storage has loaded.
    preventAutoHideAsync().catch(services.crashReporter.reportError)

    registerRootComponent(function App() {
        return (
            <ServicesProvider services={services}>
                <ExpoRoot context={routes} />
            </ServicesProvider>
        )
    })
}
