import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Appbar } from 'react-native-paper'

import { useGoBack } from '../hooks/useGoBack'
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../theme/metrics'
import { useAppTheme } from '../theme/theme'
import { AppText } from './AppText'
import { HeaderAction, type HeaderActionProps } from './HeaderAction'

interface AppHeaderProps {
    /** A string, or a control that takes the title's position. */
    title: ReactNode
    /** Overrides parts of the leading button, which is Back by default. Null removes it. */
    leadingAction?: Partial<HeaderActionProps> | null
    /** Trailing HeaderAction buttons. */
    children?: ReactNode
}

export function AppHeader({ title, leadingAction, children }: AppHeaderProps) {
    const { colors } = useAppTheme()
    const goBack = useGoBack()

    return (
        <Appbar.Header
            mode="small"
            style={{ backgroundColor: colors.background }}
        >
            {leadingAction !== null && (
                <HeaderAction
                    icon="arrow-left"
                    label="Back"
                    onPress={goBack}
                    {...leadingAction}
                />
            )}
            <View
                style={[
                    styles.title,
                    leadingAction === null && styles.firstTitle,
                ]}
            >
                {typeof title === 'string' ? (
                    <HeaderTitle title={title} />
                ) : (
                    title
                )}
            </View>
            {children}
        </Appbar.Header>
    )
}

interface HeaderTitleProps {
    title: string
}

export function HeaderTitle({ title }: HeaderTitleProps) {
    return (
        <AppText
            role="heading"
            variant="titleLarge"
            numberOfLines={1}
            maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
            style={styles.titleText}
        >
            {title}
        </AppText>
    )
}

const styles = StyleSheet.create({
    title: { flex: 1, flexDirection: 'row', paddingHorizontal: 8 },
    firstTitle: { paddingLeft: 16 },
    titleText: { flexShrink: 1 },
})
