import { ActivityIndicator, Icon } from 'react-native-paper'

import type { IconName } from '../theme/icons'
import { useToneColors, type Tone } from '../theme/theme'
import { OptionRow } from './OptionRow'

interface ActionRowProps {
    icon: IconName
    label: string
    tone?: Tone
    isBusy?: boolean
    onPress: () => void
}

/** One action in a dialog. Unlike a button's, its label wraps. */
export function ActionRow({
    icon,
    label,
    tone = 'default',
    isBusy = false,
    onPress,
}: ActionRowProps) {
    const { text } = useToneColors(tone)
    return (
        <OptionRow
            role="button"
            aria-busy={isBusy}
            leading={
                isBusy ? (
                    <ActivityIndicator size={24} />
                ) : (
                    <Icon source={icon} size={24} color={text} />
                )
            }
            label={label}
            tone={tone}
            onPress={onPress}
        />
    )
}
