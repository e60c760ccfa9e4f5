import { useIsFocused, useRouter } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppButton } from '../../components/AppButton'
import { AppText } from '../../components/AppText'
import { IconAvatar } from '../../components/IconAvatar'
import { ScreenLayout } from '../../components/ScreenLayout'
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../../theme/metrics'
import { SunsetRoad } from './SunsetRoad'

/** The height of the text and the buttons. The picture gets the rest of the window. */
const CONTENT_HEIGHT = 450
const MIN_PICTURE_HEIGHT = 116

const FEATURES = [
    {
        icon: 'account-group',
        tone: 'default',
        title: 'One log for the whole family',
        description: 'No account or password',
    },
    {
        icon: 'weather-night',
        tone: 'night',
        title: 'Night hours worked out for you',
        description: 'From the sunset where you drive',
    },
    {
        icon: 'file-sign',
        tone: 'weather',
        title: 'Ready to print and sign',
        description: 'With your state’s hours built in',
    },
] as const

export function WelcomeScreen() {
    const router = useRouter()
    const isFocused = useIsFocused()
    const { width, height, fontScale } = useWindowDimensions()
    const insets = useSafeAreaInsets()
    const maxPictureHeight = Math.max(
        insets.top + MIN_PICTURE_HEIGHT,
        height - insets.bottom - CONTENT_HEIGHT * fontScale,
    )

    return (
        <ScreenLayout
            header={
                <View aria-hidden>
                    <SunsetRoad width={width} maxHeight={maxPictureHeight} />
                </View>
            }
            footer={
                <>
                    <AppButton
                        size="large"
                        label="Create family"
                        onPress={() => {
                            router.navigate('/create-family')
                        }}
                    />
                    <AppButton
                        size="large"
                        mode="contained-tonal"
                        label="Join with code"
                        onPress={() => {
                            router.navigate('/join-family')
                        }}
                    />
                </>
            }
        >
            {isFocused && <StatusBar style="light" />}
            <View style={styles.content}>
                <View>
                    <AppText
                        role="heading"
                        variant="displaySmall"
                        maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
                    >
                        Rightseat
                    </AppText>
                    <AppText variant="bodyLarge" tone="muted">
                        Every practice hour, from permit to license.
                    </AppText>
                </View>
                {FEATURES.map(({ icon, tone, title, description }) => (
                    <View key={icon} style={styles.feature}>
                        <IconAvatar icon={icon} tone={tone} />
                        <View style={styles.featureText}>
                            <AppText variant="titleMedium">{title}</AppText>
                            <AppText variant="bodySmall" tone="muted">
                                {description}
                            </AppText>
                        </View>
                    </View>
                ))}
            </View>
        </ScreenLayout>
    )
}

const styles = StyleSheet.create({
    content: { gap: 14, paddingTop: 20, paddingLeft: 8 },
    feature: { flexDirection: 'row', alignItems: 'center', gap: 14 },
    featureText: { flex: 1 },
})
