import { useReducedMotion } from 'react-native-reanimated'

import { useServices } from '../context/ServicesProvider'
import type { ColorScheme } from '../theme/palette'
import { createTheme, type AppTheme } from '../theme/theme'

/** The theme for `scheme`, with this phone's palette and reduced motion setting. */
export function useSchemeTheme(scheme: ColorScheme): AppTheme {
    const { getPalette } = useServices()
    const isMotionReduced = useReducedMotion()
    return {
        ...createTheme(scheme, getPalette(scheme)),
        animation: { scale: isMotionReduced ? 0 : 1 },
    }
}
