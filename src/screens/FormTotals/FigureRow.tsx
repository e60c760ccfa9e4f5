import { StyleSheet, View } from 'react-native'
import { Icon, TouchableRipple } from 'react-native-paper'

import { AppText } from '../../components/AppText'
import { rowStyles } from '../../components/rowStyles'
import type { FormTotalsRow } from '../../domain/formTotals'
import { useAppTheme } from '../../theme/theme'

interface FigureRowProps {
    row: FormTotalsRow
    onPress: () => void
}

export function FigureRow({ row, onPress }: FigureRowProps) {
    const { colors } = useAppTheme()
    const loggedText = row.loggedValue && `${row.loggedValue} logged`

    return (
        <TouchableRipple
            role="button"
            aria-label={[row.label, row.value, loggedText]
                .filter(Boolean)
                .join(', ')}
            accessibilityHint="Copies this figure"
            onPress={onPress}
        >
            <View style={rowStyles.row}>
                <View style={rowStyles.text}>
                    <AppText variant="bodySmall" tone="muted">
                        {row.label}
                    </AppText>
                    <View style={styles.values}>
                        <AppText variant="titleLarge" style={styles.value}>
                            {row.value}
                        </AppText>
                        {loggedText !== null && (
                            <AppText variant="bodySmall" tone="muted">
                                {loggedText}
                            </AppText>
                        )}
                    </View>
                </View>
                <Icon source="content-copy" size={22} color={colors.primary} />
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    values: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: 10,
    },
    value: { flexShrink: 1, fontSize: 20, fontWeight: '500' },
})
