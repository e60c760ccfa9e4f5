import { act } from '@testing-library/react-native'

import { buildPhoneSeed, DANA, LUIS } from '../dev/demoFamily'
import { createPhoneEntries } from '../dev/server/seeds'
import { buildDrive } from './builders'
import { createFakeNotifier } from './fakes/fakeNotifier'
import { createMemoryStorage } from './memoryStorage'
import { advanceTime, renderApp } from './renderApp'
import { openTestClient } from './testClient'

export const RUNNING_DRIVE = buildDrive({
    status: 'running',
    start: '2027-01-10T17:30-05:00',
})
export const ALERT_ID = `still-driving:${RUNNING_DRIVE.id}`

export function createAllowedNotifier() {
    return Object.assign(createFakeNotifier(), { permissionStatus: 'granted' })
}

/** Opens Dana's phone, with notifications allowed, in a family that includes Luis. */
export async function openApp(seedFields = {}, { services, ...options } = {}) {
    const seed = buildPhoneSeed({ members: [DANA, LUIS], ...seedFields })
    const view = await renderApp({
        seed,
        services: { notifier: createAllowedNotifier(), ...services },
        ...options,
    })

    async function changeOnOtherPhone(change) {
        const storage = createMemoryStorage(
            createPhoneEntries({ ...seed, memberId: LUIS.id }),
        )
        const phone = await openTestClient({
            fetch: view.server.fetch,
            storage,
        })
        change(phone.actions)
        await act(() => phone.pushOutbox())
        await advanceTime(5000)
    }

    return { ...view, notifier: view.services.notifier, changeOnOtherPhone }
}

export async function emitEvent(emit) {
    await act(async () => emit())
    await advanceTime(0)
}
