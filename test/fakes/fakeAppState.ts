import { act } from '@testing-library/react-native'
import { AppState, type AppStateStatus } from 'react-native'

/** Calls the `change` listeners that are subscribed to the Jest preset's AppState mock. */
export async function setAppStatus(status: AppStateStatus) {
    const { calls, results } = jest.mocked(AppState.addEventListener).mock
    const listeners = calls
        .filter(
            ([type], index) =>
                type === 'change' &&
                results[index].value.remove.mock.calls.length === 0,
        )
        .map(([, listener]) => listener)
    await act(async () => {
        for (const listener of listeners) listener(status)
    })
}
