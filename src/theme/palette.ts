export type ColorScheme = 'light' | 'dark'

const LIGHT_PALETTE = {
    primary: '#006c4d',
    onPrimary: '#ffffff',
    primaryContainer: '#bdffde',
    onPrimaryContainer: '#005139',
    inversePrimary: '#6bdbad',
    secondary: '#4c6357',
    onSecondary: '#ffffff',
    secondaryContainer: '#cfe9d9',
    onSecondaryContainer: '#092016',
    tertiary: '#3e6374',
    onTertiary: '#ffffff',
    tertiaryContainer: '#c1e9fc',
    onTertiaryContainer: '#001f29',
    error: '#ba1a1a',
    onError: '#ffffff',
    errorContainer: '#ffdad6',
    onErrorContainer: '#410002',
    onSurface: '#191c1a',
    surfaceVariant: '#dbe5dd',
    onSurfaceVariant: '#57605b',
    inverseSurface: '#2e312f',
    inverseOnSurface: '#eff1ed',
    outline: '#707973',
    outlineVariant: '#dbe5dd',
    surfaceContainerLowest: '#ffffff',
    surfaceContainer: '#f2f4f0',
    surfaceContainerHigh: '#e7ebe5',
}

/** The Material 3 roles that the theme is built from. */
export type MaterialPalette = typeof LIGHT_PALETTE

const DARK_PALETTE: MaterialPalette = {
    primary: '#6bdbad',
    onPrimary: '#003826',
    primaryContainer: '#005139',
    onPrimaryContainer: '#89f8c8',
    inversePrimary: '#006c4d',
    secondary: '#b3ccbe',
    onSecondary: '#1f352a',
    secondaryContainer: '#354b40',
    onSecondaryContainer: '#cfe9d9',
    tertiary: '#a6ccdf',
    onTertiary: '#083543',
    tertiaryContainer: '#254b5b',
    onTertiaryContainer: '#c1e9fc',
    error: '#ffb4ab',
    onError: '#690005',
    errorContainer: '#5c1210',
    onErrorContainer: '#ffdad6',
    onSurface: '#e1e3df',
    surfaceVariant: '#2e3732',
    onSurfaceVariant: '#a4ada7',
    inverseSurface: '#e1e3df',
    inverseOnSurface: '#2e312f',
    outline: '#8a938c',
    outlineVariant: '#2e3732',
    surfaceContainerLowest: '#0c0f0d',
    surfaceContainer: '#1d201e',
    surfaceContainerHigh: '#272b28',
}

export function getBrandPalette(scheme: ColorScheme): MaterialPalette {
    return scheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE
}

/** These colors carry meaning, so Material You never replaces them. */
export const CATEGORY_COLORS = {
    light: {
        dayBar: '#c58300',
        day: '#825500',
        dayContainer: '#ffeedc',
        night: '#5152ba',
        nightContainer: '#e8e6ff',
        weather: '#00658e',
        weatherContainer: '#dff0ff',
    },
    dark: {
        dayBar: '#ffb94f',
        day: '#ffb94f',
        dayContainer: '#3c2500',
        night: '#c1c1ff',
        nightContainer: '#25228e',
        weather: '#85cfff',
        weatherContainer: '#003952',
    },
}
