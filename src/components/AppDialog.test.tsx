import { act, screen } from '@testing-library/react-native'
import { Dimensions, ScrollView } from 'react-native'

import { buildPhoneSeed } from '../../dev/demoFamily'
import {
    dismissDialogWithSystem,
    reportLayout,
    setKeyboardHeight,
    setSafeAreaInsets,
} from '../../test/fakes/fakeSystemUi'
import { advanceTime, renderApp } from '../../test/renderApp'
import { pressButtons } from '../../test/userSteps'

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 }

async function openNameDialog(services = {}) {
    const view = await renderApp({
        seed: buildPhoneSeed(),
        path: '/family',
        services,
    })
    await pressButtons(view.user, 'Add supervisor')
    return view
}

beforeEach(() => {
    Dimensions.set({ window: PHONE_WINDOW })
    setKeyboardHeight(0)
})

describe('size', () => {
    it('fits between the status bar and the keyboard', async () => {
        setKeyboardHeight(336)
        await openNameDialog()

        await setSafeAreaInsets({ top: 59, bottom: 34 })

        expect(screen.getByTestId('modal-surface')).toHaveStyle({
            maxHeight: 433,
        })
    })

    it('scrolls to its field when the keyboard leaves little room', async () => {
        const scrollToEnd = jest.spyOn(ScrollView.prototype, 'scrollToEnd')
        setKeyboardHeight(336)
        await openNameDialog()

        await reportLayout(screen.getByTestId('dialog-content'))

        expect(scrollToEnd).toHaveBeenCalledTimes(1)
    })

    it('is no wider on a tablet than on a large phone', async () => {
        Dimensions.set({ window: { ...PHONE_WINDOW, width: 1024 } })

        await openNameDialog()

        // On iOS, Paper wraps the surface in a second view, which takes the width.
        const [outerView] = screen.getAllByTestId(/^modal-surface/)
        expect(outerView).toHaveStyle({ width: 340 })
    })
})

describe('screen readers', () => {
    it('start at the title', async () => {
        const moveScreenReaderFocus = jest.fn()
        await openNameDialog({ moveScreenReaderFocus })

        await reportLayout(screen.getByText('Add supervisor'))

        expect(moveScreenReaderFocus.mock.lastCall[0].props.role).toBe(
            'heading',
        )
    })

    it('cannot reach the screen behind it', async () => {
        await openNameDialog()

        expect(screen.queryByRole('button', { name: 'Menu' })).toBeNull()
    })

    it('reach the screen again when it closes', async () => {
        const { user } = await openNameDialog()

        await pressButtons(user, 'Cancel')

        expect(screen.getByRole('button', { name: 'Menu' })).toBeOnTheScreen()
    })
})

describe('Android back and the VoiceOver escape gesture', () => {
    it('close the dialog and keep its screen', async () => {
        const { getPathname } = await openNameDialog()

        await dismissDialogWithSystem()

        expect(screen.queryByLabelText('Supervisor’s name')).toBeNull()
        expect(getPathname()).toBe('/family')
    })

    it('do nothing while its request runs', async () => {
        const { user, server } = await renderApp({
            seed: buildPhoneSeed(),
            path: '/family',
        })
        server.setDelayMs(2000)
        await pressButtons(user, 'Replace code', 'Replace')

        await dismissDialogWithSystem()

        expect(screen.getByText('Replace the code?')).toBeOnTheScreen()
    })
})

describe('a screen opened from outside the app', () => {
    it('closes the dialog of another tab', async () => {
        const { services } = await openNameDialog()

        await act(async () => services.notifier.tap('weekly-reminder'))
        await advanceTime(0)

        expect(screen.queryByLabelText('Supervisor’s name')).toBeNull()
    })

    it('closes the dialog of the screen below it', async () => {
        const { services } = await openNameDialog()

        await act(async () => services.quickAction.trigger())
        await advanceTime(0)

        expect(screen.queryByLabelText('Supervisor’s name')).toBeNull()
    })
})
