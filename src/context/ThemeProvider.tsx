import {
    DarkTheme,
    DefaultTheme,
    ThemeProvider as NavigationThemeProvider,
} from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'

import { createTheme } from '../theme/theme'
import { useServices } from './ServicesProvider'

interface ThemeProviderProps {
    children: ReactNode
}

/** Follows the system's light or dark setting. */
export function ThemeProvider({ children }: ThemeProviderProps) {
    const { getPalette } = useServices()
    const scheme = useColorScheme() === 'dark' ? 'dark' : 'light'
    const theme = createTheme(scheme, getPalette(scheme))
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
            <NavigationThemeProvider value={navigationTheme}>
                <StatusBar style="auto" />
                {children}
            </NavigationThemeProvider>
        </PaperProvider>
    )
}
