import { Icon } from 'react-native-paper'

import { useAppTheme } from '../theme/theme'
import { OptionRow } from './OptionRow'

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
        <OptionRow
            role="radio"
            aria-checked={isSelected}
            leading={
                <Icon
                    source={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                    size={24}
                    color={isSelected ? colors.primary : colors.outline}
                />
            }
            label={label}
            description={description}
            onPress={onPress}
        />
    )
}
