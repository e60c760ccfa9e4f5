import {
    configureFonts,
    MD3DarkTheme,
    MD3LightTheme,
    useTheme,
} from 'react-native-paper'

import {
    CATEGORY_COLORS,
    type ColorScheme,
    type MaterialPalette,
} from './palette'

const FONTS = configureFonts({
    config: {
        displayMedium: { fontWeight: '700', fontSize: 42, lineHeight: 50 },
        displaySmall: { fontWeight: '700' },
        headlineLarge: { fontWeight: '700' },
        headlineMedium: { fontWeight: '700', fontSize: 26, lineHeight: 32 },
        titleMedium: { letterSpacing: 0, lineHeight: 22 },
        titleSmall: { letterSpacing: 0 },
        labelLarge: { letterSpacing: 0 },
        labelMedium: { letterSpacing: 0 },
        labelSmall: { letterSpacing: 0 },
        bodyLarge: { letterSpacing: 0 },
        bodyMedium: { letterSpacing: 0 },
        bodySmall: { letterSpacing: 0, fontSize: 13, lineHeight: 18 },
    },
})

export function createTheme(scheme: ColorScheme, palette: MaterialPalette) {
    const isDark = scheme === 'dark'
    const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme
    const { surfaceContainerLowest, surfaceContainer, surfaceContainerHigh } =
        palette
    const card = isDark ? surfaceContainer : surfaceContainerLowest
    const overlay = isDark ? surfaceContainerHigh : surfaceContainerLowest

    return {
        ...baseTheme,
        fonts: FONTS,
        colors: {
            ...baseTheme.colors,
            ...palette,
            ...CATEGORY_COLORS[scheme],
            background: isDark ? surfaceContainerLowest : surfaceContainer,
            onBackground: palette.onSurface,
            surface: card,
            /** The tab bar and the search field. */
            bar: isDark ? surfaceContainer : surfaceContainerHigh,
            surfaceDisabled: isDark ? '#ffffff1f' : '#0000001a',
            onSurfaceDisabled: isDark ? '#ffffff61' : '#00000061',
            backdrop: '#00000080',
            elevation: {
                level0: 'transparent',
                level1: card,
                level2: overlay,
                level3: overlay,
                level4: overlay,
                level5: overlay,
            },
        },
    }
}

export type AppTheme = ReturnType<typeof createTheme>

export function useAppTheme(): AppTheme {
    return useTheme<AppTheme>()
}

/** A color with a meaning: a Material role, or a category of driving time. */
export type Tone =
    'default' | 'muted' | 'primary' | 'error' | 'day' | 'night' | 'weather'

export interface ToneColors {
    /** Text and icons on a card or on the background. */
    text: string
    container: string
    onContainer: string
}

export function useToneColors(tone: Tone): ToneColors {
    const { colors } = useAppTheme()
    switch (tone) {
        case 'default':
            return {
                text: colors.onSurface,
                container: colors.secondaryContainer,
                onContainer: colors.onSecondaryContainer,
            }
        case 'muted':
            return {
                text: colors.onSurfaceVariant,
                container: colors.surfaceVariant,
                onContainer: colors.onSurfaceVariant,
            }
        case 'primary':
            return {
                text: colors.primary,
                container: colors.primaryContainer,
                onContainer: colors.onPrimaryContainer,
            }
        case 'error':
            return {
                text: colors.error,
                container: colors.errorContainer,
                onContainer: colors.onErrorContainer,
            }
        default:
            return {
                text: colors[tone],
                container: colors[`${tone}Container`],
                onContainer: colors[tone],
            }
    }
}
