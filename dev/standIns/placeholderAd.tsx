import { useEffect, type ComponentType } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '../../src/components/AppText'
import type { AdBannerProps } from '../../src/services/types'
import { useAppTheme } from '../../src/theme/theme'

export type AdOutcome = 'load' | 'fail' | 'hang'

function PlaceholderAd() {
    const { colors } = useAppTheme()
    return (
        <View
            style={[styles.banner, { backgroundColor: colors.surfaceVariant }]}
        >
            <AppText variant="bodySmall" tone="muted" numberOfLines={1}>
                Ad slot
            </AppText>
        </View>
    )
}

function FailingAd({ onLoadError }: AdBannerProps) {
    useEffect(onLoadError, [onLoadError])
    return <PlaceholderAd />
}

/** A banner has no height until its ad has loaded. */
function HangingAd() {
    return null
}

export function getPlaceholderAd(
    outcome: AdOutcome = 'load',
): ComponentType<AdBannerProps> {
    return { load: PlaceholderAd, fail: FailingAd, hang: HangingAd }[outcome]
}

const styles = StyleSheet.create({
    banner: { height: 50, alignItems: 'center', justifyContent: 'center' },
})
