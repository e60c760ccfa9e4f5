import { StyleSheet, View } from 'react-native'
import { Icon, TouchableRipple } from 'react-native-paper'

import { MIN_TARGET_SIZE } from '../theme/metrics'
import { useAppTheme } from '../theme/theme'
import { AppText } from './AppText'

interface ChoiceRowProps {
    label: string
    description?: string
    isSelected: boolean
    onPress: () => void
}

/** One option of a single choice, in a dialog or a card. */
export function ChoiceRow({
    label,
    description,
    isSelected,
    onPress,
}: ChoiceRowProps) {
    const { colors } = useAppTheme()
    return (
        <TouchableRipple
            role="radio"
            aria-label={description ? `${label}, ${description}` : label}
            aria-checked={isSelected}
            onPress={onPress}
        >
            <View style={styles.row}>
                <Icon
                    source={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                    size={24}
                    color={isSelected ? colors.primary : colors.outline}
                />
                <View style={styles.text}>
                    <AppText variant="bodyLarge">{label}</AppText>
                    {description ? (
                        <AppText variant="bodySmall" tone="muted">
                            {description}
                        </AppText>
                    ) : null}
                </View>
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 14,
        minHeight: MIN_TARGET_SIZE,
        paddingVertical: 6,
    },
    text: { flex: 1 },
})
