import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { Icon, TouchableRipple } from 'react-native-paper'

import { useAppTheme, type Tone } from '../theme/theme'
import { AppText } from './AppText'
import { rowStyles } from './rowStyles'

interface ListRowProps extends Pick<
    ViewProps,
    | 'role'
    | 'aria-label'
    | 'aria-checked'
    | 'accessibilityHint'
    | 'accessibilityActions'
    | 'onAccessibilityAction'
> {
    title: string
    titleTone?: Tone
    /** A string, or elements such as badges. */
    description?: ReactNode
    leading?: ReactNode
    trailing?: ReactNode
    hasChevron?: boolean
    onPress?: () => void
}

export function ListRow({
    title,
    titleTone,
    description,
    leading,
    trailing,
    hasChevron = false,
    onPress,
    ...accessibilityProps
}: ListRowProps) {
    const { colors } = useAppTheme()
    const isDescriptionText = typeof description === 'string'

    const content = (
        <View style={[rowStyles.row, styles.row]}>
            {leading}
            <View style={[rowStyles.text, styles.text]}>
                <AppText variant="titleMedium" tone={titleTone}>
                    {title}
                </AppText>
                {isDescriptionText ? (
                    <AppText variant="bodySmall" tone="muted">
                        {description}
                    </AppText>
                ) : (
                    description
                )}
            </View>
            {trailing}
            {hasChevron && (
                <Icon
                    source="chevron-right"
                    size={24}
                    color={colors.onSurfaceVariant}
                />
            )}
        </View>
    )

    if (!onPress) return content
    return (
        <TouchableRipple
            role="button"
            aria-label={isDescriptionText ? `${title}, ${description}` : title}
            onPress={onPress}
            {...accessibilityProps}
        >
            {content}
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    row: { minHeight: 60 },
    text: { gap: 1 },
})
