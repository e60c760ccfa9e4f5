import { useWindowDimensions } from 'react-native'

import { useHasLargeText } from '../../hooks/useHasLargeText'
import { useIsNarrow } from '../common/useIsNarrow'

/** The window height, at the default text size, that fits the tallest cards above the button. */
const MIN_INLINE_BUTTON_HEIGHT = 800

interface HomeLayout {
    /** Whether Start drive stays at the bottom of the screen instead of following the cards. */
    isButtonPinned: boolean
    isNarrow: boolean
    /** Whether text is too large for cards to sit side by side. */
    hasLargeText: boolean
}

export function useHomeLayout(): HomeLayout {
    const { height, fontScale } = useWindowDimensions()
    const isNarrow = useIsNarrow()
    const hasLargeText = useHasLargeText()
    // Smaller text does not shrink the rings.
    const scale = Math.max(1, fontScale)
    return {
        isButtonPinned: height / scale < MIN_INLINE_BUTTON_HEIGHT,
        isNarrow,
        hasLargeText,
    }
}
