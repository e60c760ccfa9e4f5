import { act, screen, userEvent, waitFor } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'
import { Profiler } from 'react'

import { createScenarioBackend, type Scenario } from '../dev/scenario'
import { ServicesProvider } from '../src/context/ServicesProvider'
import type { Services } from '../src/services/types'
import { createFakeServices } from './fakes/fakeServices'

/** A Sunday, 6 PM in the phone's time zone (America/New_York). */
export const NOW = new Date('2027-01-10T18:00-05:00')

interface RenderAppOptions<Overrides> extends Scenario {
    path?: string
    now?: Date
    services?: Overrides
}

/** Moves the clock and runs the timers that are due, such as polls and retries. */
export async function advanceTime(durationMs: number) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

async function mountRoutes(
    services: Services,
    path: string,
    onRender: () => void,
) {
    const nowMs = Date.now()
    const rendering = renderRouter('./src/app', {
        initialUrl: path,
        wrapper: ({ children }) => (
            <Profiler id="app" onRender={onRender}>
                <ServicesProvider services={services}>
                    {children}
                </ServicesProvider>
            </Profiler>
        ),
    })
    // renderRouter installs new fake timers, which resets the clock.
    jest.setSystemTime(nowMs)
    const router = await rendering
    await waitFor(() => {
        expect(screen.queryByLabelText('Opening your log')).toBeNull()
    })
    await advanceTime(0)
    return router
}

/** Mounts the whole app on fakes, in-memory storage and the in-memory server, under fake timers. */
export async function renderApp<Overrides extends Partial<Services>>({
    path = '/',
    now = NOW,
    services: overrides,
    ...scenario
}: RenderAppOptions<Overrides> = {}) {
    jest.useFakeTimers({ now })
    const backend = createScenarioBackend(scenario)
    const services = createFakeServices({ ...backend.services, ...overrides })
    const onRender = jest.fn()
    let router = await mountRoutes(services, path, onRender)

    return {
        user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),
        services,
        server: backend.server,
        storage: backend.storage,
        /** Called each time React commits any part of the app. */
        onRender,
        getPathname: () => router.getPathname(),
        /** Kills the app and opens it again, at `restartTime`, on the same storage and server. */
        restartApp: async (restartTime = new Date()) => {
            await router.unmount()
            jest.setSystemTime(restartTime)
            router = await mountRoutes(services, '/', onRender)
        },
    }
}
