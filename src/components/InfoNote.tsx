import { StyleSheet, View } from 'react-native'
import { Icon } from 'react-native-paper'

import type { IconName } from '../theme/icons'
import { useToneColors, type Tone } from '../theme/theme'
import { AppText } from './AppText'

interface InfoNoteProps {
    text: string
    icon?: IconName
    tone?: Tone
}

/** One quiet sentence of explanation. */
export function InfoNote({
    text,
    icon = 'information-outline',
    tone = 'muted',
}: InfoNoteProps) {
    const colors = useToneColors(tone)
    return (
        <View style={styles.row}>
            <Icon source={icon} size={18} color={colors.text} />
            <AppText variant="bodySmall" tone={tone} style={styles.text}>
                {text}
            </AppText>
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
    text: { flex: 1 },
})
