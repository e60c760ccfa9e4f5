import { StyleSheet } from 'react-native'

import { GUTTER, MIN_TARGET_SIZE } from '../theme/metrics'

/** The layout of a card's row: text that takes the free width, between optional icons. */
export const rowStyles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 14,
        minHeight: MIN_TARGET_SIZE,
        paddingHorizontal: GUTTER,
        paddingVertical: 10,
    },
    text: { flex: 1 },
})
