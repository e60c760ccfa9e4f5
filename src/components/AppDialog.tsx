import { useNavigation } from 'expo-router'
import {
    useEffect,
    useEffectEvent,
    useRef,
    type ComponentRef,
    type ReactNode,
} from 'react'
import {
    ScrollView,
    StyleSheet,
    useWindowDimensions,
    View,
    type HostInstance,
} from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { Dialog, Portal, ThemeProvider } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useDialogRegistration } from '../context/DialogProvider'
import { useServices } from '../context/ServicesProvider'
import { FIXED_LAYOUT_MAX_FONT_SCALE, GUTTER } from '../theme/metrics'
import { useAppTheme } from '../theme/theme'
import { AppButton } from './AppButton'
import { AppText } from './AppText'

/** Narrower than the cards behind it, and wide enough for the iOS calendar. */
const MAX_WIDTH = 340
const SIDE_MARGIN = 20

export interface DialogAction {
    label: string
    onPress: () => void
    isDestructive?: boolean
    isDisabled?: boolean
    isLoading?: boolean
}

interface AppDialogProps {
    title: string
    message?: string
    /** The label of the button that calls `onDismiss`. */
    dismissLabel?: string
    onDismiss: () => void
    actions?: DialogAction[]
    children?: ReactNode
}

/** The space that the safe area and the keyboard leave for a dialog. */
function useDialogBounds() {
    const { width, height } = useWindowDimensions()
    const insets = useSafeAreaInsets()
    const keyboardHeight = useKeyboardState((keyboard) => keyboard.height)
    // Paper adds the bottom inset, which the keyboard's height includes.
    const bottomOffset = Math.max(0, keyboardHeight - insets.bottom)

    return {
        bottomOffset,
        // Not percentages: on iOS, Paper puts `width` on an outer view and `maxHeight` on an inner one.
        size: {
            width: Math.min(MAX_WIDTH, width - 2 * SIDE_MARGIN),
            maxHeight:
                height - insets.top - insets.bottom - bottomOffset - GUTTER,
        },
    }
}

/** A notification or the quick action can open another screen under the dialog. */
function useScreenBlurListener(onBlur: () => void) {
    const navigation = useNavigation()
    const handleBlur = useEffectEvent(onBlur)
    useEffect(
        () =>
            navigation.addListener('blur', () => {
                handleBlur()
            }),
        [navigation],
    )
}

/** Open while it is mounted. Its content scrolls, and it stays above the keyboard. Put a text field last. */
export function AppDialog({
    title,
    message,
    dismissLabel = 'Cancel',
    onDismiss,
    actions = [],
    children,
}: AppDialogProps) {
    const theme = useAppTheme()
    const { moveScreenReaderFocus } = useServices()
    const { bottomOffset, size } = useDialogBounds()
    const titleRef = useRef<HostInstance>(null)
    const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null)
    // Dismissing would not cancel the request, and would hide its result.
    const isBusy = actions.some((action) => action.isLoading)
    const dismissUnlessBusy = () => {
        if (!isBusy) onDismiss()
    }
    useDialogRegistration()
    useScreenBlurListener(dismissUnlessBusy)

    const focusTitle = () => {
        if (titleRef.current) moveScreenReaderFocus(titleRef.current)
    }
    const scrollToField = () => {
        if (bottomOffset > 0) scrollViewRef.current?.scrollToEnd()
    }
    // Fields paint `background` behind their floating labels.
    const contentTheme = {
        ...theme,
        colors: { ...theme.colors, background: theme.colors.elevation.level3 },
    }

    return (
        <Portal>
            <View style={[styles.viewport, { bottom: bottomOffset }]}>
                <Dialog
                    visible
                    dismissable={!isBusy}
                    // The VoiceOver escape gesture calls this even when `dismissable` is false.
                    onDismiss={dismissUnlessBusy}
                    style={[styles.dialog, size]}
                >
                    {/* The ref of Paper's Dialog.Title is not a native view. */}
                    <View
                        ref={titleRef}
                        accessible
                        role="heading"
                        onLayout={focusTitle}
                        style={styles.title}
                    >
                        <AppText
                            variant="headlineSmall"
                            maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
                        >
                            {title}
                        </AppText>
                    </View>
                    <ScrollView
                        ref={scrollViewRef}
                        testID="dialog-content"
                        onLayout={scrollToField}
                        onContentSizeChange={scrollToField}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={styles.content}
                    >
                        {message ? (
                            <AppText tone="muted" style={styles.message}>
                                {message}
                            </AppText>
                        ) : null}
                        <ThemeProvider theme={contentTheme}>
                            {children}
                        </ThemeProvider>
                    </ScrollView>
                    <View style={styles.actions}>
                        <AppButton
                            mode="text"
                            label={dismissLabel}
                            disabled={isBusy}
                            onPress={onDismiss}
                        />
                        {actions.map((action) => (
                            <AppButton
                                key={action.label}
                                mode="text"
                                label={action.label}
                                isDestructive={action.isDestructive}
                                disabled={
                                    action.isDisabled === true ||
                                    action.isLoading
                                }
                                loading={action.isLoading}
                                onPress={action.onPress}
                            />
                        ))}
                    </View>
                </Dialog>
            </View>
        </Portal>
    )
}

const styles = StyleSheet.create({
    viewport: { position: 'absolute', top: 0, left: 0, right: 0 },
    dialog: { alignSelf: 'center', marginHorizontal: 0, marginVertical: 0 },
    title: { marginHorizontal: 24, marginBottom: 16 },
    content: { gap: 12, paddingHorizontal: 24, paddingVertical: 4 },
    message: { fontSize: 15, lineHeight: 22 },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        columnGap: 4,
        padding: 12,
    },
})
