import { StyleSheet, View } from 'react-native'
import { Icon } from 'react-native-paper'

import type { IconName } from '../../theme/icons'
import type { Tone } from '../../theme/theme'
import { ChartLabel } from './ChartLabel'

interface LegendItemProps {
    icon: IconName
    iconColor: string
    text: string
    tone?: Tone
}

export function LegendItem({ icon, iconColor, text, tone }: LegendItemProps) {
    return (
        <View style={styles.item}>
            <Icon source={icon} size={16} color={iconColor} />
            <ChartLabel text={text} tone={tone} />
        </View>
    )
}

const styles = StyleSheet.create({
    item: { flexDirection: 'row', alignItems: 'center', gap: 4 },
})
