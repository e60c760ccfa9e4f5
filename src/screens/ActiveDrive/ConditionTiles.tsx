import { StyleSheet, View } from 'react-native'
import { Icon, TouchableRipple } from 'react-native-paper'

import { AppText } from '../../components/AppText'
import { CONDITION_ICONS } from '../../components/conditionIcons'
import { CONDITIONS, type Conditions } from '../../domain/drive'
import {
    CARD_RADIUS,
    FIXED_LAYOUT_MAX_FONT_SCALE,
    SECTION_GAP,
} from '../../theme/metrics'
import { useAppTheme } from '../../theme/theme'

interface ConditionTilesProps {
    conditions: Conditions
    onChange: (changes: Partial<Conditions>) => void
}

/** Rain, snow and fog as toggles that are easy to hit in a moving car. */
export function ConditionTiles({ conditions, onChange }: ConditionTilesProps) {
    const { colors } = useAppTheme()
    const checkedTile = {
        backgroundColor: colors.weatherContainer,
        borderColor: colors.weather,
    }
    const uncheckedTile = {
        backgroundColor: colors.surface,
        borderColor: colors.surface,
    }

    return (
        <View style={styles.row}>
            {CONDITIONS.map(({ key, label }) => {
                const isChecked = conditions[key]
                const color = isChecked ? colors.weather : colors.onSurface
                return (
                    <TouchableRipple
                        key={key}
                        borderless
                        role="checkbox"
                        aria-label={label}
                        aria-checked={isChecked}
                        onPress={() => {
                            onChange({ [key]: !isChecked })
                        }}
                        style={[
                            styles.tile,
                            isChecked ? checkedTile : uncheckedTile,
                        ]}
                    >
                        <View style={styles.content}>
                            <Icon
                                source={CONDITION_ICONS[key]}
                                size={32}
                                color={color}
                            />
                            <View style={styles.label}>
                                {isChecked && (
                                    <Icon
                                        source="check"
                                        size={16}
                                        color={color}
                                    />
                                )}
                                <AppText
                                    variant="titleMedium"
                                    maxFontSizeMultiplier={
                                        FIXED_LAYOUT_MAX_FONT_SCALE
                                    }
                                    style={{ color }}
                                >
                                    {label}
                                </AppText>
                            </View>
                        </View>
                    </TouchableRipple>
                )
            })}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SECTION_GAP },
    tile: { flex: 1, borderWidth: 2, borderRadius: CARD_RADIUS },
    content: { alignItems: 'center', gap: 2, paddingVertical: 13 },
    label: { flexDirection: 'row', alignItems: 'center', gap: 2 },
})
