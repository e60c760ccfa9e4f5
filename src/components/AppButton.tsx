import { StyleSheet } from 'react-native'
import { Button, Icon, type ButtonProps } from 'react-native-paper'

import type { IconName } from '../theme/icons'
import { FIXED_LAYOUT_MAX_FONT_SCALE, MIN_TARGET_SIZE } from '../theme/metrics'
import { useAppTheme } from '../theme/theme'

const ICON_SIZES = { medium: 20, large: 26 }

interface AppButtonProps extends Omit<ButtonProps, 'children' | 'icon'> {
    label: string
    icon?: IconName
    /** `large` is for a screen's main action. */
    size?: 'medium' | 'large'
    isDestructive?: boolean
}

export function AppButton({
    label,
    icon,
    mode = 'contained',
    size = 'medium',
    isDestructive = false,
    style,
    ...buttonProps
}: AppButtonProps) {
    const { colors } = useAppTheme()
    const destructiveTheme = {
        colors: { primary: colors.error, onPrimary: colors.onError },
    }

    return (
        <Button
            mode={mode}
            icon={
                icon &&
                (({ color }) => (
                    <Icon source={icon} size={ICON_SIZES[size]} color={color} />
                ))
            }
            // Without it, the accessible name includes the icon's glyph.
            accessibilityLabel={label}
            maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
            theme={isDestructive ? destructiveTheme : undefined}
            style={[styles.button, style]}
            contentStyle={
                size === 'large' ? styles.largeContent : styles.mediumContent
            }
            labelStyle={
                size === 'large' ? styles.largeLabel : styles.mediumLabel
            }
            {...buttonProps}
        >
            {label}
        </Button>
    )
}

const styles = StyleSheet.create({
    button: { borderRadius: 32 },
    mediumContent: { minHeight: MIN_TARGET_SIZE },
    mediumLabel: { fontSize: 15 },
    largeContent: { minHeight: 58 },
    largeLabel: { fontSize: 18, lineHeight: 24 },
})
