import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useEffect, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import {
    SafeAreaInsetsContext,
    useSafeAreaInsets,
} from 'react-native-safe-area-context'

import { Notice } from '../../components/Notice'
import { contentStyles } from '../../components/ScreenLayout'
import { useActions } from '../../context/StoreProvider'
import { useHasWriteFailed, useLoadStatus } from '../../store/hooks'
import { useAppTheme } from '../../theme/theme'
import { MessageScreen } from './MessageScreen'

interface StorageGateProps {
    children: ReactNode
}

/** Renders `children` only once storage has loaded, under a notice while a write is failing. */
export function StorageGate({ children }: StorageGateProps) {
    const { colors } = useAppTheme()
    const insets = useSafeAreaInsets()
    const { loadState, retryWrite } = useActions()
    const loadStatus = useLoadStatus()
    const hasWriteFailed = useHasWriteFailed()
    const background = { backgroundColor: colors.background }

    useEffect(() => {
        if (loadStatus !== 'loading') hideSplashScreen()
    }, [loadStatus])

    if (loadStatus === 'loading') {
        return (
            <View style={[styles.loading, background]}>
                <ActivityIndicator size="large" aria-label="Opening your log" />
            </View>
        )
    }

    if (loadStatus === 'failed') {
        return (
            <MessageScreen
                icon="database-alert-outline"
                title="Your log didn’t open"
                description="Nothing was changed or erased. If Retry doesn’t help, restart this phone and update Rightseat. Don’t delete the app."
                actionLabel="Retry"
                onAction={() => void loadState()}
            />
        )
    }

    return (
        <View style={[styles.app, background]}>
            {hasWriteFailed && (
                <View
                    style={[
                        contentStyles.column,
                        { paddingTop: insets.top + 8 },
                    ]}
                >
                    <Notice
                        tone="error"
                        icon="content-save-alert-outline"
                        title="Not saved on this phone"
                        description="Keep Rightseat open and free up some storage."
                        actions={[
                            {
                                label: 'Retry',
                                onPress: () => void retryWrite(),
                            },
                        ]}
                    />
                </View>
            )}
            <SafeAreaInsetsContext
                value={hasWriteFailed ? { ...insets, top: 0 } : insets}
            >
                {children}
            </SafeAreaInsetsContext>
        </View>
    )
}

const styles = StyleSheet.create({
    loading: { flex: 1, justifyContent: 'center' },
    app: { flex: 1 },
})
