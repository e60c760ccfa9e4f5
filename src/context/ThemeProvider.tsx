import {
    DarkTheme,
    DefaultTheme,
    ThemeProvider as NavigationThemeProvider,
} from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import {
    PaperProvider,
    ThemeProvider as PaperThemeProvider,
} from 'react-native-paper'

import { useSchemeTheme } from '../hooks/useSchemeTheme'

interface ThemeProviderProps {
    children: ReactNode
}

/** Follows the system's light or dark setting. */
export function ThemeProvider({ children }: ThemeProviderProps) {
    const theme = useSchemeTheme(useColorScheme() === 'dark' ? 'dark' : 'light')
    const baseNavigationTheme = theme.dark ? DarkTheme : DefaultTheme
    const navigationTheme = {
        ...baseNavigationTheme,
        colors: {
            ...baseNavigationTheme.colors,
            background: theme.colors.background,
            card: theme.colors.background,
        },
    }

    return (
        <PaperProvider theme={theme}>
            {/* PaperProvider resets the `animation.scale` of a custom theme to 1. */}
            <PaperThemeProvider theme={theme}>
                <NavigationThemeProvider value={navigationTheme}>
                    <StatusBar style="auto" />
                    {children}
                </NavigationThemeProvider>
            </PaperThemeProvider>
        </PaperProvider>
    )
}
