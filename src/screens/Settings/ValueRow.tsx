import { AppText } from '../../components/AppText'
import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import type { IconName } from '../../theme/icons'
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../../theme/metrics'

interface ValueRowProps {
    icon: IconName
    label: string
    text: string
    onPress: () => void
}

export function ValueRow({ icon, label, text, onPress }: ValueRowProps) {
    return (
        <ListRow
            title={label}
            aria-label={`${label}, ${text}`}
            leading={<IconAvatar icon={icon} />}
            trailing={
                <AppText
                    variant="titleMedium"
                    tone="primary"
                    maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
                >
                    {text}
                </AppText>
            }
            onPress={onPress}
        />
    )
}
