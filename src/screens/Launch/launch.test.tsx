import { screen } from '@testing-library/react-native'

import { buildDemoSeed, buildPhoneSeed } from '../../../dev/demoFamily'
import { advanceTime, NOW, renderApp } from '../../../test/renderApp'
import { pressButtons } from '../../../test/userSteps'

describe('unreadable storage', () => {
    it('shows an error instead of an empty app', async () => {
        await renderApp({ seed: buildPhoneSeed(), storageFault: 'read' })

        expect(screen.getByText('Your log didn’t open')).toBeOnTheScreen()
    })

    it('writes nothing', async () => {
        const { storage } = await renderApp({
            seed: buildPhoneSeed(),
            storageFault: 'read',
        })

        await advanceTime(10_000)

        expect(storage.writtenEntries).toEqual([])
    })

    it('opens the log after Retry', async () => {
        const { user, storage } = await renderApp({
            seed: buildPhoneSeed(),
            storageFault: 'read',
        })
        storage.isReadFailing = false

        await pressButtons(user, 'Retry')

        expect(
            screen.getByRole('button', { name: 'Start drive' }),
        ).toBeOnTheScreen()
    })
})

describe('a full disk', () => {
    const scenario = {
        seed: buildPhoneSeed(),
        storageFault: 'write',
        isOffline: true,
    } as const

    it('says that a saved drive is not on the phone', async () => {
        const { user } = await renderApp(scenario)

        await pressButtons(user, 'Add drive', 'Save')

        expect(screen.getByText('Not saved on this phone')).toBeOnTheScreen()
    })

    it('stores the drive after Retry', async () => {
        const { user, storage, restartApp } = await renderApp(scenario)
        await pressButtons(user, 'Add drive', 'Save')
        storage.isWriteFailing = false

        await pressButtons(user, 'Retry')
        await restartApp()

        expect(
            screen.getByRole('button', { name: /^Today, .*30 minutes/ }),
        ).toBeOnTheScreen()
    })
})

describe('a screen that throws', () => {
    async function renderCrashedApp() {
        // React logs each error that a boundary catches.
        jest.spyOn(console, 'error').mockImplementation(() => undefined)
        const fault = { error: new Error('The banner failed to render') }
        const AdBanner = () => {
            if (fault.error) throw fault.error
            return null
        }
        return {
            fault,
            ...(await renderApp({
                seed: buildPhoneSeed(),
                services: { AdBanner },
            })),
        }
    }

    it('shows the fallback', async () => {
        await renderCrashedApp()

        expect(screen.getByText('Something went wrong')).toBeOnTheScreen()
    })

    it('reports the error', async () => {
        const { services, fault } = await renderCrashedApp()

        expect(services.crashReporter.errors).toEqual([fault.error])
    })

    it('returns to Home after Try again', async () => {
        const { user, fault } = await renderCrashedApp()
        fault.error = null

        await pressButtons(user, 'Try again')

        expect(
            screen.getByRole('button', { name: 'Start drive' }),
        ).toBeOnTheScreen()
    })
})

describe('an idle app', () => {
    it('renders nothing while it polls', async () => {
        const { onRender } = await renderApp({ seed: buildDemoSeed(NOW) })
        await advanceTime(10_000)
        onRender.mockClear()

        await advanceTime(30_000)

        expect(onRender).not.toHaveBeenCalled()
    })
})
