import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { Dialog, Portal, ThemeProvider } from 'react-native-paper'

import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../theme/metrics'
import { useAppTheme } from '../theme/theme'
import { AppButton } from './AppButton'
import { AppText } from './AppText'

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

/** Open while it is mounted. Its content scrolls, and it stays above the keyboard. */
export function AppDialog({
    title,
    message,
    dismissLabel = 'Cancel',
    onDismiss,
    actions = [],
    children,
}: AppDialogProps) {
    const theme = useAppTheme()
    const keyboardHeight = useKeyboardState((keyboard) => keyboard.height)
    // Dismissing would not cancel the request, and would hide its result.
    const isBusy = actions.some((action) => action.isLoading)
    // Fields paint `background` behind their floating labels.
    const contentTheme = {
        ...theme,
        colors: { ...theme.colors, background: theme.colors.elevation.level3 },
    }

    return (
        <Portal>
            <View style={[styles.viewport, { bottom: keyboardHeight }]}>
                <Dialog
                    visible
                    dismissable={!isBusy}
                    dismissableBackButton={!isBusy}
                    onDismiss={onDismiss}
                    style={styles.dialog}
                >
                    <Dialog.Title
                        maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
                    >
                        {title}
                    </Dialog.Title>
                    <ScrollView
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
    dialog: {
        alignSelf: 'center',
        width: '90%',
        maxWidth: 400,
        maxHeight: '92%',
        marginHorizontal: 0,
        marginVertical: 0,
    },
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
