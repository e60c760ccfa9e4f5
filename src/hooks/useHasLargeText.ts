import { useWindowDimensions } from 'react-native'

import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../theme/metrics'

/** True when the system's text is so large that columns should stack. */
export function useHasLargeText(): boolean {
    return useWindowDimensions().fontScale >= FIXED_LAYOUT_MAX_FONT_SCALE
}
