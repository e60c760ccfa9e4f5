import { Stack } from 'expo-router'

import { useHasAccessEnded, useHasFamily } from '../store/hooks'

// Not a native modal: iOS would draw it above Paper's dialogs and snackbars.
const FULL_SCREEN_OPTIONS = { animation: 'slide_from_bottom' } as const

/** Opens the first screen that the phone's membership allows. */
export function RootStack() {
    const hasFamily = useHasFamily()
    const hasAccessEnded = useHasAccessEnded()
    const isActiveMember = hasFamily && !hasAccessEnded
    const fallbackRoute = hasFamily ? 'access-ended' : 'welcome'

    return (
        <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={isActiveMember} redirectTo={fallbackRoute}>
                <Stack.Screen name="(drawer)" />
                <Stack.Screen
                    name="active-drive"
                    options={FULL_SCREEN_OPTIONS}
                />
                <Stack.Screen name="drive" options={FULL_SCREEN_OPTIONS} />
                <Stack.Screen name="goal" />
                <Stack.Screen name="custom-goal" />
                <Stack.Screen name="earlier-hours" />
                <Stack.Screen name="progress" />
                <Stack.Screen name="form-totals" />
                <Stack.Screen name="recently-deleted" />
                <Stack.Screen name="settings" />
            </Stack.Protected>
            <Stack.Protected guard={!hasFamily} redirectTo="(drawer)">
                <Stack.Screen name="welcome" />
                <Stack.Screen name="create-family" />
            </Stack.Protected>
            <Stack.Protected
                guard={hasAccessEnded}
                redirectTo={hasFamily ? '(drawer)' : 'welcome'}
            >
                <Stack.Screen name="access-ended" />
            </Stack.Protected>
            <Stack.Protected guard={!isActiveMember} redirectTo="(drawer)">
                <Stack.Screen name="join-family" />
            </Stack.Protected>
        </Stack>
    )
}
