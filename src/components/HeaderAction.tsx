import { StyleSheet } from 'react-native'
import { IconButton } from 'react-native-paper'

import type { IconName } from '../theme/icons'
import { MIN_TARGET_SIZE } from '../theme/metrics'
import { useAppTheme } from '../theme/theme'

export interface HeaderActionProps {
    icon: IconName
    label: string
    onPress: () => void
}

export function HeaderAction({ icon, label, onPress }: HeaderActionProps) {
    const { colors } = useAppTheme()
    return (
        <IconButton
            icon={icon}
            accessibilityLabel={label}
            iconColor={colors.onSurface}
            onPress={onPress}
            style={styles.button}
        />
    )
}

const styles = StyleSheet.create({
    button: {
        width: MIN_TARGET_SIZE,
        height: MIN_TARGET_SIZE,
        borderRadius: MIN_TARGET_SIZE / 2,
        margin: 0,
    },
})
