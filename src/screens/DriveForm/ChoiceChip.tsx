import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, TouchableRipple } from 'react-native-paper'

import { AppText } from '../../components/AppText'
import type { IconName } from '../../theme/icons'
import { MIN_TARGET_SIZE } from '../../theme/metrics'
import { useAppTheme, useToneColors, type Tone } from '../../theme/theme'

const CHIP_HEIGHT = 38
const CHIP_HIT_SLOP = (MIN_TARGET_SIZE - CHIP_HEIGHT) / 2

interface ChoiceChipProps {
    role: 'radio' | 'checkbox'
    label: string
    /** Replaced by a check mark while the chip is selected. */
    icon?: IconName
    tone?: Tone
    isSelected: boolean
    onPress: () => void
}

/** Paper's Chip cuts a long name off and has no checked state for screen readers. */
export function ChoiceChip({
    role,
    label,
    icon,
    tone = 'default',
    isSelected,
    onPress,
}: ChoiceChipProps) {
    const { colors } = useAppTheme()
    const { container, onContainer } = useToneColors(tone)
    const color = isSelected ? onContainer : colors.onSurface
    const visibleIcon = isSelected ? 'check' : icon

    return (
        <TouchableRipple
            borderless
            role={role}
            aria-label={label}
            aria-checked={isSelected}
            hitSlop={{ top: CHIP_HIT_SLOP, bottom: CHIP_HIT_SLOP }}
            onPress={onPress}
            style={[
                styles.chip,
                isSelected
                    ? { backgroundColor: container, borderColor: container }
                    : { borderColor: colors.outline },
            ]}
        >
            <View style={styles.content}>
                {visibleIcon && (
                    <Icon source={visibleIcon} size={18} color={color} />
                )}
                <AppText variant="labelLarge" style={[styles.label, { color }]}>
                    {label}
                </AppText>
            </View>
        </TouchableRipple>
    )
}

interface ChipGroupProps {
    children: ReactNode
}

export function ChipGroup({ children }: ChipGroupProps) {
    return <View style={styles.group}>{children}</View>
}

const styles = StyleSheet.create({
    chip: {
        justifyContent: 'center',
        minHeight: CHIP_HEIGHT,
        minWidth: MIN_TARGET_SIZE,
        maxWidth: '100%',
        borderWidth: 1,
        borderRadius: 10,
    },
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: 14,
        paddingVertical: 4,
    },
    label: { flexShrink: 1 },
    // The padding keeps the hit slop inside the parent, which clips touches.
    group: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: 8,
        rowGap: 2 * CHIP_HIT_SLOP,
        paddingVertical: CHIP_HIT_SLOP,
        marginTop: -CHIP_HIT_SLOP,
    },
})
