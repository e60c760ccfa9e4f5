import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { DialogProvider } from '../context/DialogProvider'
import { PhoneTimeZoneProvider } from '../context/PhoneTimeZoneProvider'
import { SnackbarProvider } from '../context/SnackbarProvider'
import { StoreProvider } from '../context/StoreProvider'
import { ThemeProvider } from '../context/ThemeProvider'
import { RootStack } from '../navigation/RootStack'
import { BackgroundEffects } from '../notifications/BackgroundEffects'
import { CrashBoundary } from '../screens/Launch/CrashBoundary'
import { StorageGate } from '../screens/Launch/StorageGate'

export default function RootLayout() {
    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
                <KeyboardProvider>
                    {/* Above CrashBoundary, so that a crashed screen stops neither saving nor sync. */}
                    <StoreProvider>
                        <ThemeProvider>
                            <StorageGate>
                                <CrashBoundary>
                                    <AppContent />
                                </CrashBoundary>
                            </StorageGate>
                        </ThemeProvider>
                    </StoreProvider>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    )
}

function AppContent() {
    return (
        <PhoneTimeZoneProvider>
            <SnackbarProvider>
                <DialogProvider>
                    <RootStack />
                    <BackgroundEffects />
                </DialogProvider>
            </SnackbarProvider>
        </PhoneTimeZoneProvider>
    )
}

const styles = StyleSheet.create({
    root: { flex: 1 },
})
