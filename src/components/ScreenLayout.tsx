import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import {
    KeyboardAwareScrollView,
    KeyboardStickyView,
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { GUTTER, MAX_CONTENT_WIDTH, SECTION_GAP } from '../theme/metrics'
import { useAppTheme } from '../theme/theme'

/** Room under the caret for the rest of a field and its error. */
const FOCUSED_FIELD_MARGIN = 48

interface ScreenLayoutProps {
    header?: ReactNode
    /** The screen's main buttons. They stay above the keyboard. */
    footer?: ReactNode
    /** True under the tab bar, which already clears the home indicator. */
    isTab?: boolean
    /** False when `children` is a list that scrolls itself and applies `contentStyles.column`. */
    isScrollable?: boolean
    /** Another value scrolls back to the top, for content that is replaced. */
    scrollKey?: string
    children: ReactNode
}

export function ScreenLayout({
    header,
    footer,
    isTab = false,
    isScrollable = true,
    scrollKey,
    children,
}: ScreenLayoutProps) {
    const { colors } = useAppTheme()
    const insets = useSafeAreaInsets()
    const [footerHeight, setFooterHeight] = useState(0)
    const [viewportHeight, setViewportHeight] = useState(0)
    const [contentHeight, setContentHeight] = useState(0)
    const topInset = header ? 0 : insets.top
    const bottomInset = isTab ? 0 : insets.bottom
    const background = { backgroundColor: colors.background }
    const visibleFooterHeight = footer ? footerHeight : 0

    // Marks where overflowing content scrolls out of view.
    const borderColor =
        Math.round(contentHeight - viewportHeight) > 0
            ? colors.outlineVariant
            : colors.background

    return (
        <View
            testID="screen"
            style={[styles.screen, background, { paddingTop: topInset }]}
        >
            {header}
            {isScrollable ? (
                <KeyboardAwareScrollView
                    key={scrollKey}
                    testID="screen-content"
                    bottomOffset={visibleFooterHeight + FOCUSED_FIELD_MARGIN}
                    keyboardShouldPersistTaps="handled"
                    onLayout={(event) => {
                        setViewportHeight(event.nativeEvent.layout.height)
                    }}
                    onContentSizeChange={(_width, height) => {
                        setContentHeight(height)
                    }}
                    contentContainerStyle={[
                        contentStyles.column,
                        styles.content,
                        { paddingBottom: GUTTER + (footer ? 0 : bottomInset) },
                    ]}
                >
                    {children}
                </KeyboardAwareScrollView>
            ) : (
                children
            )}
            {footer ? (
                <KeyboardStickyView
                    testID="screen-footer"
                    // On a tab, only a dialog opens the keyboard.
                    enabled={!isTab}
                    offset={{ opened: bottomInset }}
                    style={[
                        styles.footerBar,
                        background,
                        { borderColor, paddingBottom: bottomInset },
                    ]}
                >
                    <View
                        onLayout={(event) => {
                            setFooterHeight(event.nativeEvent.layout.height)
                        }}
                        style={[contentStyles.column, styles.footer]}
                    >
                        {footer}
                    </View>
                </KeyboardStickyView>
            ) : null}
        </View>
    )
}

export const contentStyles = StyleSheet.create({
    column: {
        width: '100%',
        maxWidth: MAX_CONTENT_WIDTH,
        alignSelf: 'center',
        paddingHorizontal: GUTTER,
    },
})

const styles = StyleSheet.create({
    screen: { flex: 1 },
    content: { flexGrow: 1, gap: SECTION_GAP },
    footerBar: { borderTopWidth: 1 },
    footer: { gap: 8, paddingTop: 8, paddingBottom: GUTTER },
})
