import { Searchbar } from 'react-native-paper'

import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../../theme/metrics'
import { useAppTheme } from '../../theme/theme'

interface StateSearchProps {
    query: string
    placeholder: string
    onChangeQuery: (query: string) => void
    onFocus: () => void
}

export function StateSearch({
    query,
    placeholder,
    onChangeQuery,
    onFocus,
}: StateSearchProps) {
    const { colors } = useAppTheme()
    return (
        <Searchbar
            role="searchbox"
            accessibilityRole={undefined}
            aria-label="Search states"
            searchAccessibilityLabel="Show all states"
            clearAccessibilityLabel="Clear search"
            placeholder={placeholder}
            placeholderTextColor={colors.onSurfaceVariant}
            autoCorrect={false}
            maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
            value={query}
            onChangeText={onChangeQuery}
            onFocus={onFocus}
            onIconPress={() => {
                onChangeQuery('')
            }}
            // `right` removes the clear button, which Paper otherwise only makes transparent.
            right={query === '' ? () => null : undefined}
            style={{ backgroundColor: colors.bar }}
            inputStyle={{ color: colors.onSurface }}
        />
    )
}
