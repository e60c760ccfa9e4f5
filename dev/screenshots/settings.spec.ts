import { buildDrive } from '../../test/builders'
import { buildDemoSeed, buildPhoneSeed, RILEY, SAM } from '../demoFamily'
import { captureScenario, LONG_NAME, NOW } from './captureScenario'

const path = '/settings'
const seed = buildDemoSeed(NOW)
const settings = {
    reminder: {
        enabled: true,
        weekday: 4,
        time: '17:30',
        notificationId: null,
    },
}
const grantedPermissions = {
    notificationPermission: 'granted',
    locationPermission: 'granted',
} as const

captureScenario(
    'settings-reminder-off',
    { path, seed, locationPermission: 'undetermined' },
    (page) => page.getByText('Not asked yet').waitFor(),
)

captureScenario(
    'settings-reminder-on',
    { path, seed: { ...seed, teens: [SAM], settings }, ...grantedPermissions },
    (page) => page.getByText('hours to go').waitFor(),
)

captureScenario(
    'settings-long-names',
    {
        path,
        seed: {
            ...seed,
            teens: [{ ...SAM, name: LONG_NAME }, RILEY],
            settings,
        },
        ...grantedPermissions,
    },
    (page) => page.getByText('hours to go').waitFor(),
)

captureScenario(
    'settings-refused',
    {
        path,
        seed,
        notificationPermission: 'denied',
        locationPermission: 'denied',
    },
    (page) => page.getByText('Notifications are off').waitFor(),
)

captureScenario(
    'settings-goal-met-offline',
    {
        path,
        seed: buildPhoneSeed({
            teens: [
                {
                    ...SAM,
                    priorMinutes: 3900,
                    priorNightMinutes: 600,
                    priorWeatherMinutes: 300,
                },
            ],
            pending: { drives: [buildDrive()] },
            session: { lastSyncedAtMs: Date.parse('2027-01-07T16:30-05:00') },
            settings,
        }),
        isOffline: true,
        ...grantedPermissions,
    },
    (page) => page.getByText('Offline').waitFor(),
)

captureScenario('settings-day-dialog', { path, seed }, (page) =>
    page.getByRole('button', { name: 'Day, Sunday' }).click(),
)

captureScenario('settings-time-dialog', { path, seed }, (page) =>
    page.getByRole('button', { name: 'Time, 6:00 PM' }).click(),
)

captureScenario('privacy', { path: '/privacy', seed }, (page) =>
    page.getByText('Crash reports').waitFor(),
)

captureScenario('licenses-list', { path: '/licenses', seed }, (page) =>
    page.getByText('@babel/runtime').waitFor(),
)

captureScenario('licenses-text', { path: '/licenses', seed }, (page) =>
    page.getByText('@callstack/react-theme-provider').click(),
)
