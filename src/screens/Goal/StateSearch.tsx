import { StyleSheet, TextInput, View } from 'react-native'
import { Icon } from 'react-native-paper'

import { HeaderAction } from '../../components/HeaderAction'
import { FIXED_LAYOUT_MAX_FONT_SCALE, GUTTER } from '../../theme/metrics'
import { useAppTheme } from '../../theme/theme'

const HEIGHT = 56

interface StateSearchProps {
    query: string
    placeholder: string
    onChangeQuery: (query: string) => void
    onFocus: () => void
}

/** Not Paper's Searchbar, whose two buttons are 40 dp and cannot be resized. */
export function StateSearch({
    query,
    placeholder,
    onChangeQuery,
    onFocus,
}: StateSearchProps) {
    const { colors } = useAppTheme()
    return (
        <View style={[styles.bar, { backgroundColor: colors.bar }]}>
            <Icon source="magnify" size={24} color={colors.onSurfaceVariant} />
            <TextInput
                role="searchbox"
                aria-label="Search states"
                placeholder={placeholder}
                placeholderTextColor={colors.onSurfaceVariant}
                selectionColor={colors.primary}
                autoCorrect={false}
                returnKeyType="search"
                maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
                value={query}
                onChangeText={onChangeQuery}
                onFocus={onFocus}
                style={[styles.input, { color: colors.onSurface }]}
            />
            {query !== '' && (
                <HeaderAction
                    icon="close"
                    label="Clear search"
                    onPress={() => {
                        onChangeQuery('')
                    }}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        borderRadius: HEIGHT / 2,
        paddingLeft: GUTTER,
        paddingRight: 4,
    },
    input: {
        flex: 1,
        minWidth: 0,
        height: HEIGHT,
        fontSize: 16,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
})
