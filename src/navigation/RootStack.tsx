import { Stack } from 'expo-router'
import { useReducedMotion } from 'react-native-reanimated'

import {
    useHasAccessEnded,
    useHasFamily,
    useIsFirstSyncPending,
} from '../store/hooks'

/** The first screen that the phone's membership allows. */
function useEntryRoute() {
    const hasFamily = useHasFamily()
    const hasAccessEnded = useHasAccessEnded()
    const isFirstSyncPending = useIsFirstSyncPending()
    if (!hasFamily) return 'welcome'
    if (hasAccessEnded) return 'access-ended'
    return isFirstSyncPending ? 'first-sync' : '(drawer)'
}

/** Closes the screens that the phone's membership does not allow, whenever it changes. */
export function RootStack() {
    const entryRoute = useEntryRoute()
    const isMotionReduced = useReducedMotion()
    // Not a native modal: iOS would draw it above Paper's dialogs and snackbars.
    const fullScreenOptions = {
        animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
    } as const
    const allowFor = (...entryRoutes: (typeof entryRoute)[]) => ({
        guard: entryRoutes.includes(entryRoute),
        redirectTo: entryRoute,
    })

    return (
        <Stack
            screenOptions={{
                headerShown: false,
                animation: isMotionReduced ? 'fade' : 'default',
            }}
        >
            <Stack.Protected {...allowFor('(drawer)')}>
                <Stack.Screen name="(drawer)" />
                <Stack.Screen name="active-drive" options={fullScreenOptions} />
                <Stack.Screen name="drive" options={fullScreenOptions} />
                <Stack.Screen name="goal" />
                <Stack.Screen name="custom-goal" />
                <Stack.Screen name="earlier-hours" />
                <Stack.Screen name="progress" />
                <Stack.Screen name="form-totals" />
                <Stack.Screen name="recently-deleted" />
                <Stack.Screen name="settings" />
            </Stack.Protected>
            <Stack.Protected {...allowFor('welcome')}>
                <Stack.Screen name="welcome" />
                <Stack.Screen name="create-family" />
            </Stack.Protected>
            <Stack.Protected {...allowFor('access-ended')}>
                <Stack.Screen name="access-ended" />
            </Stack.Protected>
            <Stack.Protected {...allowFor('welcome', 'access-ended')}>
                <Stack.Screen name="join-family" />
            </Stack.Protected>
            <Stack.Protected {...allowFor('first-sync')}>
                <Stack.Screen name="first-sync" />
            </Stack.Protected>
        </Stack>
    )
}
