import { useWindowDimensions } from 'react-native'

/** The window width, at the default text size, below which rows need a compact layout. */
const MIN_REGULAR_WIDTH = 372

export function useIsNarrow(): boolean {
    const { width, fontScale } = useWindowDimensions()
    // Smaller text does not shrink rings and avatars.
    return width / Math.max(1, fontScale) < MIN_REGULAR_WIDTH
}
