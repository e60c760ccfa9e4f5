import { createContext, use, useState, type ReactNode } from 'react'
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native'
import { Snackbar } from 'react-native-paper'

import {
    FIXED_LAYOUT_MAX_FONT_SCALE,
    MAX_FONT_SCALE,
    MIN_TARGET_SIZE,
} from '../theme/metrics'

interface SnackbarAction {
    label: string
    onPress: () => void
}

type ShowSnackbar = (text: string, action?: SnackbarAction) => void

interface SnackbarMessage {
    sequenceNumber: number
    text: string
    action?: SnackbarAction
}

const MESSAGE_DURATION_MS = 4000
const ACTION_DURATION_MS = 8000

const SnackbarContext = createContext<ShowSnackbar | null>(null)

interface SnackbarProviderProps {
    children: ReactNode
}

/** Holds one snackbar above all screens, so a message outlives the screen that raised it. */
export function SnackbarProvider({ children }: SnackbarProviderProps) {
    const [message, setMessage] = useState<SnackbarMessage | null>(null)

    const showSnackbar: ShowSnackbar = (text, action) => {
        setMessage((previous) => ({
            sequenceNumber: (previous?.sequenceNumber ?? 0) + 1,
            text,
            action,
        }))
        // Snackbar is a live region, which only Android announces.
        if (Platform.OS === 'ios')
            AccessibilityInfo.announceForAccessibility(text)
    }

    return (
        <SnackbarContext value={showSnackbar}>
            {children}
            {message && (
                <Snackbar
                    key={message.sequenceNumber}
                    visible
                    action={
                        message.action && {
                            ...message.action,
                            contentStyle: styles.action,
                            maxFontSizeMultiplier: FIXED_LAYOUT_MAX_FONT_SCALE,
                        }
                    }
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    duration={
                        message.action
                            ? ACTION_DURATION_MS
                            : MESSAGE_DURATION_MS
                    }
                    onDismiss={() => {
                        // An action can show the next message before this one is dismissed.
                        setMessage((current) =>
                            current === message ? null : current,
                        )
                    }}
                    wrapperStyle={styles.wrapper}
                    style={styles.snackbar}
                >
                    {message.text}
                </Snackbar>
            )}
        </SnackbarContext>
    )
}

export function useSnackbar(): ShowSnackbar {
    const showSnackbar = use(SnackbarContext)
    if (!showSnackbar)
        throw new Error('useSnackbar requires a SnackbarProvider')
    return showSnackbar
}

const styles = StyleSheet.create({
    // Clears the tab bar and a screen's footer button.
    wrapper: { bottom: 84 },
    snackbar: { borderRadius: 12, marginHorizontal: 16 },
    action: { minHeight: MIN_TARGET_SIZE },
})
