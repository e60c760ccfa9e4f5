import { StyleSheet, View } from 'react-native'
import { Icon } from 'react-native-paper'

import type { IconName } from '../theme/icons'
import { useToneColors, type Tone } from '../theme/theme'

interface IconAvatarProps {
    icon: IconName
    tone?: Tone
    size?: number
}

export function IconAvatar({
    icon,
    tone = 'default',
    size = 40,
}: IconAvatarProps) {
    const { container, onContainer } = useToneColors(tone)
    return (
        <View
            aria-hidden
            style={[
                styles.circle,
                { width: size, height: size, backgroundColor: container },
            ]}
        >
            <Icon source={icon} size={size * 0.55} color={onContainer} />
        </View>
    )
}

const styles = StyleSheet.create({
    circle: {
        borderRadius: '50%',
        alignItems: 'center',
        justifyContent: 'center',
    },
})
