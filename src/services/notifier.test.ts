import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { createNotifier } from './notifier'

jest.mock('expo-notifications', () => ({
    PermissionStatus: { GRANTED: 'granted' },
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { WEEKLY: 'weekly', DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    getAllScheduledNotificationsAsync: jest.fn(),
    getPresentedNotificationsAsync: jest.fn(),
    cancelScheduledNotificationAsync: jest.fn(),
    dismissNotificationAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(),
}))

const native = jest.mocked(Notifications)

function createResponse(identifier) {
    return { notification: { request: { identifier } } }
}

beforeEach(() => {
    jest.resetAllMocks()
})

it('shows a notification while the app is open', async () => {
    createNotifier()

    const [handler] = native.setNotificationHandler.mock.lastCall
    expect(await handler.handleNotification()).toMatchObject({
        shouldShowBanner: true,
        shouldShowList: true,
    })
})

it('schedules the reminder weekly under a fixed ID', async () => {
    await createNotifier().schedule(7, '09:05', '12.5 hours to go')

    expect(native.scheduleNotificationAsync).toHaveBeenCalledWith({
        identifier: 'weekly-reminder',
        content: expect.objectContaining({ body: '12.5 hours to go' }),
        trigger: {
            type: 'weekly',
            channelId: 'weekly-reminder',
            weekday: 7,
            hour: 9,
            minute: 5,
        },
    })
})

it('creates a named channel on Android only', async () => {
    await createNotifier().schedule(1, '18:00', '12.5 hours to go')

    expect(native.setNotificationChannelAsync.mock.calls).toEqual(
        Platform.select({
            android: [
                ['weekly-reminder', { name: 'Weekly reminder', importance: 6 }],
            ],
            ios: [],
        }),
    )
})

it('schedules a one-time notification on its own channel', async () => {
    const date = new Date('2027-01-10T20:00:00Z')

    await createNotifier().scheduleOnce({
        id: 'alert',
        date,
        title: 'Title',
        body: 'Body',
    })

    expect(native.scheduleNotificationAsync).toHaveBeenCalledWith({
        identifier: 'alert',
        content: { title: 'Title', body: 'Body', sound: true },
        trigger: { type: 'date', channelId: 'running-drive', date },
    })
})

it.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', true, 'undetermined'],
    ['denied', false, 'denied'],
])(
    'reads status %s with canAskAgain %s as %s',
    async (status, canAskAgain, expected) => {
        native.getPermissionsAsync.mockResolvedValue({ status, canAskAgain })

        expect(await createNotifier().getPermissionStatus()).toBe(expected)
    },
)

it('reports a refused request as denied although the system could ask again', async () => {
    native.requestPermissionsAsync.mockResolvedValue({
        status: 'denied',
        canAskAgain: true,
    })

    expect(await createNotifier().requestPermission()).toBe('denied')
})

it('lists scheduled and delivered notifications as active', async () => {
    native.getAllScheduledNotificationsAsync.mockResolvedValue([
        { identifier: 'scheduled' },
    ])
    native.getPresentedNotificationsAsync.mockResolvedValue([
        { request: { identifier: 'delivered' } },
    ])

    expect(await createNotifier().getActiveIds()).toEqual([
        'scheduled',
        'delivered',
    ])
})

it('cancels a notification whether it is scheduled or delivered', async () => {
    await createNotifier().cancel('alert')

    expect(native.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
        'alert',
    )
    expect(native.dismissNotificationAsync).toHaveBeenCalledWith('alert')
})

it('reports the tap that launched the app once', () => {
    native.getLastNotificationResponse.mockReturnValue(createResponse('alert'))
    native.clearLastNotificationResponse.mockImplementation(() =>
        native.getLastNotificationResponse.mockReturnValue(null),
    )
    const notifier = createNotifier()
    const listener = jest.fn()

    notifier.subscribeToTaps(listener)
    notifier.subscribeToTaps(listener)

    expect(listener.mock.calls).toEqual([['alert']])
})

it('reports a tap while the app runs', () => {
    const listener = jest.fn()
    createNotifier().subscribeToTaps(listener)

    const [emitResponse] =
        native.addNotificationResponseReceivedListener.mock.lastCall
    emitResponse(createResponse('alert'))

    expect(listener.mock.calls).toEqual([['alert']])
})
