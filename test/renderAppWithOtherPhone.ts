import { act } from '@testing-library/react-native'

import { buildPhoneSeed, DANA, LUIS } from '../dev/demoFamily'
import { createPhoneEntries, type PhoneSeed } from '../dev/server/seeds'
import { FAMILY_ID } from './builders'
import { createMemoryStorage } from './memoryStorage'
import { advanceTime, renderApp } from './renderApp'
import { openTestClient } from './testClient'

type RenderOptions = Omit<
    NonNullable<Parameters<typeof renderApp>[0]>,
    'seed'
> & {
    seed?: Partial<PhoneSeed>
}
type TestClient = Awaited<ReturnType<typeof openTestClient>>

/** `renderApp` on Dana's phone, in a family where Luis has a phone too. */
export async function renderAppWithOtherPhone({
    seed: overrides,
    ...options
}: RenderOptions = {}) {
    const seed = buildPhoneSeed({ members: [DANA, LUIS], ...overrides })
    const app = await renderApp({ ...options, seed })

    return {
        ...app,

        /** The drives that the server has and that are not deleted, oldest first. */
        listSyncedDrives: async () => {
            await advanceTime(0)
            return app.server
                .getSnapshot(FAMILY_ID)
                .drives.filter((drive) => !drive.deleted)
                .sort((a, b) => a.start.localeCompare(b.start))
        },

        /** Runs `change` on Luis's phone and lets it reach the screen. */
        changeOnOtherPhone: async (change: (phone: TestClient) => unknown) => {
            await act(async () => {
                const phone = await openTestClient({
                    fetch: app.server.fetch,
                    storage: createMemoryStorage(
                        createPhoneEntries({ ...seed, memberId: LUIS.id }),
                    ),
                })
                await phone.syncOnce()
                await change(phone)
                await phone.syncOnce()
            })
            await advanceTime(1000)
        },
    }
}
