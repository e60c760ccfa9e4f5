import { StyleSheet } from 'react-native'
import { Avatar } from 'react-native-paper'

import { useToneColors, type Tone } from '../theme/theme'

interface NameAvatarProps {
    name: string
    tone?: Tone
}

export function NameAvatar({ name, tone = 'default' }: NameAvatarProps) {
    const { container, onContainer } = useToneColors(tone)
    // Destructuring iterates by code point, so an emoji is not cut in half.
    const [initial = ''] = name
    return (
        <Avatar.Text
            aria-hidden
            size={40}
            label={initial.toUpperCase()}
            color={onContainer}
            maxFontSizeMultiplier={1}
            labelStyle={styles.label}
            style={{ backgroundColor: container }}
        />
    )
}

const styles = StyleSheet.create({
    label: { fontSize: 16, fontWeight: '500' },
})
