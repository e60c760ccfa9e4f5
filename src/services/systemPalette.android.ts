import {
    getMaterialColors,
    isDynamicColorAvailable,
} from '@expo/ui/jetpack-compose'

import {
    getBrandPalette,
    type ColorScheme,
    type MaterialPalette,
} from '../theme/palette'

export function getSystemPalette(scheme: ColorScheme): MaterialPalette {
    // Before Android 12, getMaterialColors returns Material's default purple.
    return isDynamicColorAvailable
        ? getMaterialColors({ scheme })
        : getBrandPalette(scheme)
}
