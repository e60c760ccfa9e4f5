import { screen } from '@testing-library/react-native'
import { useColorScheme } from 'react-native'

import { buildPhoneSeed } from '../../dev/demoFamily'
import {
    getStatusBarStyle,
    navigateBackWithSystem,
    reportLayout,
    setSafeAreaInsets,
} from '../../test/fakes/fakeSystemUi'
import { advanceTime, renderApp } from '../../test/renderApp'
import { fillField, pressButtons } from '../../test/userSteps'

const INSETS = { top: 59, bottom: 34 }

async function openAddDrive() {
    const view = await renderApp({ seed: buildPhoneSeed() })
    await pressButtons(view.user, 'Add drive')
    return view
}

describe('Android back and the iOS swipe', () => {
    it('close an unchanged form', async () => {
        const { getPathname } = await openAddDrive()

        await navigateBackWithSystem()

        expect(getPathname()).toBe('/')
    })

    it('keep typed text after Keep editing', async () => {
        const { user } = await openAddDrive()
        await fillField(user, 'Note', 'Half typed')

        await navigateBackWithSystem()
        await pressButtons(user, 'Keep editing')

        expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half typed')
    })

    it('close a changed form after Discard', async () => {
        const { user, getPathname } = await openAddDrive()
        await fillField(user, 'Note', 'Half typed')

        await navigateBackWithSystem()
        await pressButtons(user, 'Discard')

        expect(getPathname()).toBe('/')
    })
})

describe('safe areas', () => {
    it('keep the header under the status bar', async () => {
        await openAddDrive()

        await setSafeAreaInsets(INSETS)

        expect(screen.getByTestId('appbar-header-root-layer')).toHaveStyle({
            paddingTop: 59,
        })
    })

    it('keep a screen without a header under the status bar', async () => {
        await renderApp({ seed: buildPhoneSeed(), path: '/missing' })

        await setSafeAreaInsets(INSETS)

        expect(screen.getByTestId('screen')).toHaveStyle({ paddingTop: 59 })
    })

    it('keep Save above the home indicator', async () => {
        await openAddDrive()

        await setSafeAreaInsets(INSETS)

        expect(screen.getByTestId('screen-footer')).toHaveStyle({
            paddingBottom: 34,
        })
    })

    it('keep the end of a screen without a footer above the home indicator', async () => {
        await renderApp({ seed: buildPhoneSeed(), path: '/privacy' })

        await setSafeAreaInsets(INSETS)

        expect(
            screen.getByTestId('screen-content').props.contentContainerStyle,
        ).toContainEqual({ paddingBottom: 50 })
    })
})

describe('the keyboard', () => {
    it('carries Save, without the gap for the home indicator', async () => {
        await openAddDrive()

        await setSafeAreaInsets(INSETS)

        expect(screen.getByTestId('screen-footer').props).toMatchObject({
            enabled: true,
            offset: { opened: 34 },
        })
    })

    it('leaves the focused field above Save', async () => {
        await openAddDrive()

        await reportLayout(screen.getByRole('button', { name: 'Save' }), {
            height: 82,
        })

        expect(screen.getByTestId('screen-content')).toHaveProp(
            'bottomOffset',
            130,
        )
    })

    it('does not swallow the first tap on a state in the Goal search', async () => {
        await renderApp({ seed: buildPhoneSeed(), path: '/goal' })

        expect(screen.getByTestId('screen-content')).toHaveProp(
            'keyboardShouldPersistTaps',
            'handled',
        )
    })

    it('stays open on Next', async () => {
        await renderApp({ path: '/join-family' })

        expect(screen.getByLabelText('Family code')).toHaveProp(
            'submitBehavior',
            'submit',
        )
    })
})

describe('the status bar', () => {
    afterEach(() => {
        jest.mocked(useColorScheme).mockReturnValue('light')
    })

    it.each([
        ['light', 'dark-content'],
        ['dark', 'light-content'],
    ])('contrasts with Home in %s mode', async (scheme, expectedStyle) => {
        jest.mocked(useColorScheme).mockReturnValue(scheme)

        await renderApp({ seed: buildPhoneSeed() })

        expect(getStatusBarStyle()).toBe(expectedStyle)
    })

    it('is light over the Welcome picture', async () => {
        await renderApp()

        expect(getStatusBarStyle()).toBe('light-content')
    })

    it('is light over Active drive', async () => {
        const { user } = await renderApp({ seed: buildPhoneSeed() })

        await pressButtons(user, 'Start drive')

        expect(getStatusBarStyle()).toBe('light-content')
    })

    it('is dark again after Active drive', async () => {
        const { user } = await renderApp({ seed: buildPhoneSeed() })

        await pressButtons(user, 'Start drive', 'Hide the timer')
        await advanceTime(0)

        expect(getStatusBarStyle()).toBe('dark-content')
    })
})
