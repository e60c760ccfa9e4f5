import { ActivityIndicator } from 'react-native-paper'

import { AppButton } from '../../components/AppButton'
import { EmptyState } from '../../components/EmptyState'
import { ScreenLayout } from '../../components/ScreenLayout'
import { useActions } from '../../context/StoreProvider'
import { useIsOffline } from '../../store/hooks'

/** Shown from a join until the family's records arrive, so that Home never shows a false zero. */
export function FirstSyncScreen() {
    const { syncNow } = useActions()
    const isOffline = useIsOffline()

    return (
        <ScreenLayout>
            {isOffline ? (
                <EmptyState
                    icon="cloud-off-outline"
                    title="You’ve joined the family"
                    description="The log will load as soon as this phone is back online."
                >
                    <AppButton
                        mode="contained-tonal"
                        label="Try again"
                        onPress={syncNow}
                    />
                </EmptyState>
            ) : (
                <EmptyState
                    icon="account-group"
                    title="You’ve joined the family"
                    description="Getting the log…"
                >
                    <ActivityIndicator aria-label="Loading" />
                </EmptyState>
            )}
        </ScreenLayout>
    )
}
