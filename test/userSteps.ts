import {
    fireEvent,
    screen,
    type userEvent,
} from '@testing-library/react-native'

import { advanceTime } from './renderApp'

type User = ReturnType<typeof userEvent.setup>

export function getButton(name: string | RegExp) {
    return screen.getByRole('button', { name })
}

/** Presses each button in turn, and lets the requests that it starts finish. */
export async function pressButtons(user: User, ...names: (string | RegExp)[]) {
    for (const name of names) {
        await user.press(getButton(name))
        await advanceTime(0)
    }
}

/** Replaces the text of the field that has this label. */
export async function fillField(user: User, label: string, text: string) {
    await user.paste(screen.getByLabelText(label), text)
}

/** Selects a state on the Goal screen, without saving. */
export async function selectState(user: User, state: string) {
    await fillField(user, 'Search states', state)
    await user.press(
        screen.getByRole('radio', { name: new RegExp(`^${state},`) }),
    )
}

export async function openTab(user: User, name: string) {
    // Paper's bar ignores touches until it is measured, and Jest performs no layout.
    await fireEvent(screen.getByTestId('bottom-navigation-bar'), 'layout', {
        nativeEvent: { layout: { width: 390, height: 80 } },
    })
    // On iOS, Paper gives a tab the role `button`.
    await user.press(screen.getByRole(/^(tab|button)$/, { name }))
}
