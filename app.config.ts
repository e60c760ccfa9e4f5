import type { ExpoConfig } from 'expo/config'

import { version } from './package.json'
import { getBrandPalette } from './src/theme/palette.ts'

const APPLICATION_ID = 'app.rightseat'
/** The stores need a higher number for each upload. */
const BUILD_NUMBER = 1

const light = getBrandPalette('light')
const dark = getBrandPalette('dark')

/** Every request carries the device ID, which is the member's only credential. */
function assertHttpsApiUrl(apiUrl = ''): void {
    if (URL.parse(apiUrl)?.protocol !== 'https:')
        throw new Error(
            `EXPO_PUBLIC_API_URL must be the server's https address, such as https://api.example.com. Received "${apiUrl}".`,
        )
}

// Expo sets NODE_ENV to production when it bundles for release.
if (process.env.NODE_ENV === 'production')
    assertHttpsApiUrl(process.env.EXPO_PUBLIC_API_URL)

/** Adds the build step that uploads source maps, which fails without a token. */
const sentryPlugins = process.env.SENTRY_AUTH_TOKEN
    ? ['@sentry/react-native/expo']
    : []

const config: ExpoConfig = {
    name: 'Rightseat',
    slug: 'rightseat',
    scheme: 'rightseat',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    primaryColor: light.primary,
    experiments: { reactCompiler: true },
    ios: {
        bundleIdentifier: APPLICATION_ID,
        buildNumber: String(BUILD_NUMBER),
        supportsTablet: true,
        config: { usesNonExemptEncryption: false },
        // A family with one phone and no saved code has no other way back to its log.
        infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    },
    android: {
        package: APPLICATION_ID,
        versionCode: BUILD_NUMBER,
        allowBackup: true,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-foreground.png',
            backgroundImage: './assets/adaptive-background.png',
            monochromeImage: './assets/adaptive-monochrome.png',
        },
        blockedPermissions: [
            'android.permission.ACCESS_FINE_LOCATION',
            'android.permission.ACCESS_WIFI_STATE',
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            'android.permission.SYSTEM_ALERT_WINDOW',
        ],
    },
    plugins: [
        'expo-router',
        '@react-native-vector-icons/material-design-icons',
        [
            'expo-splash-screen',
            {
                image: './assets/splash-icon.png',
                imageWidth: 160,
                backgroundColor: light.surfaceContainer,
                dark: {
                    image: './assets/splash-icon-dark.png',
                    backgroundColor: dark.surfaceContainerLowest,
                },
            },
        ],
        [
            'expo-location',
            {
                locationWhenInUsePermission:
                    'Rightseat checks your approximate location once, when a drive starts, to work out sunset for night hours. It never tracks your route.',
                isIosReducedAccuracyByDefault: true,
                locationAlwaysAndWhenInUsePermission: false,
                locationAlwaysPermission: false,
                locationFullAccuracyPermission: false,
                motionUsagePermission: false,
            },
        ],
        [
            'expo-notifications',
            {
                icon: './assets/notification-icon.png',
                color: light.primary,
                enableRemoteNotifications: false,
            },
        ],
        [
            'expo-quick-actions',
            {
                androidIcons: {
                    shortcut_start_drive: {
                        foregroundImage: './assets/shortcut-start-drive.png',
                        backgroundColor: light.primaryContainer,
                    },
                },
            },
        ],
        ...sentryPlugins,
        [
            './src/plugins/withAccentColor.ts',
            { light: light.primary, dark: dark.primary },
        ],
        './src/plugins/withBackupRules.ts',
        './src/plugins/withLaunchQuickAction.ts',
        './src/plugins/withStorageLimit.ts',
    ],
}

export default config
