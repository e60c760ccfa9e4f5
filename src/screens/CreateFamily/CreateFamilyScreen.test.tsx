import { screen } from '@testing-library/react-native'
import { router } from 'expo-router'

import { advanceTime, renderApp } from '../../../test/renderApp'
import {
    fillField,
    openTab,
    pressButtons,
    selectState,
} from '../../../test/userSteps'

async function submitFamily(user) {
    await pressButtons(user, 'Create family')
    await fillField(user, 'Your name', 'Dana')
    await fillField(user, 'Teen’s name', 'Sam')
    await pressButtons(user, 'Continue')
}

describe('Create family', () => {
    it('acceptance check 1: a new Texas family sees 30 hours, 10 at night, and none logged', async () => {
        const { user } = await renderApp()
        await submitFamily(user)

        await selectState(user, 'Texas')
        await pressButtons(user, 'Use this goal')

        expect(
            screen.getByRole('button', { name: /^0\.0 of 30 hours/ }),
        ).toBeOnTheScreen()
        expect(
            screen.getByLabelText(/^Night: 0\.0 of 10 hours/),
        ).toBeOnTheScreen()
    })

    it('asks for both names', async () => {
        const { user } = await renderApp()

        await pressButtons(user, 'Create family', 'Continue')

        expect(screen.getAllByText('Enter a name')).toHaveLength(2)
    })

    it('refuses a name of 41 characters and keeps it in the field', async () => {
        const { user } = await renderApp({ path: '/create-family' })
        await fillField(user, 'Your name', 'a'.repeat(41))

        await pressButtons(user, 'Continue')

        expect(screen.getByText('Use 40 characters or fewer')).toBeOnTheScreen()
        expect(screen.getByLabelText('Your name')).toHaveDisplayValue(
            'a'.repeat(41),
        )
    })

    it('names the log after a teen who creates the family', async () => {
        const { user } = await renderApp({ path: '/create-family' })
        await user.press(screen.getByRole('radio', { name: /^Teen/ }))
        await fillField(user, 'Your name', '  Riley ')

        await pressButtons(user, 'Continue')

        expect(
            screen.getByRole('heading', { name: 'Riley’s goal' }),
        ).toBeOnTheScreen()
    })

    it('goes back from the goal to Home, not to the form', async () => {
        const { user, getPathname } = await renderApp()
        await submitFamily(user)

        await pressButtons(user, 'Back')

        expect(getPathname()).toBe('/')
        expect(router.canGoBack()).toBe(false)
    })

    it('asks before dropping a typed name', async () => {
        const { user } = await renderApp()
        await pressButtons(user, 'Create family')
        await fillField(user, 'Your name', 'Dana')

        await pressButtons(user, 'Back')

        expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
    })
})

describe('Create family offline', () => {
    async function createOfflineFamily() {
        const view = await renderApp({ isOffline: true })
        await submitFamily(view.user)
        await pressButtons(view.user, 'Back')
        await openTab(view.user, 'Family')
        return view
    }

    it('says that the code is still to come', async () => {
        await createOfflineFamily()

        expect(screen.getByText(/^Your code will appear/)).toBeOnTheScreen()
        expect(screen.queryByRole('button', { name: 'Share code' })).toBeNull()
    })

    it('shows the code once the phone is online', async () => {
        const { server } = await createOfflineFamily()

        server.setIsFailing(false)
        await advanceTime(60_000)

        expect(screen.getByText('RSTAAA')).toBeOnTheScreen()
    })
})
