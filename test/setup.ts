import '@shopify/flash-list/jestSetup'

// The library's own mock of its native module.
jest.mock('react-native-keyboard-controller', () =>
    jest.requireActual('react-native-keyboard-controller/jest'),
)

// expo-router's test library installs this mock, whose shared values lack the listeners that gestures add.
jest.mock('react-native-reanimated/mock', () => {
    const mock = jest.requireActual('react-native-reanimated/mock')
    const listenerMethods = {
        addListener: { value: () => undefined },
        removeListener: { value: () => undefined },
    }
    return {
        ...mock,
        useSharedValue: (initialValue) =>
            Object.create(mock.useSharedValue(initialValue), listenerMethods),
    }
})

// Console output is a warning from React or a library, so it fails the test that caused it.
const consoleMessages: unknown[][] = []

beforeEach(() => {
    for (const method of ['error', 'warn', 'log'] as const) {
        jest.spyOn(console, method).mockImplementation((...values) => {
            consoleMessages.push(values)
        })
    }
})

afterEach(() => {
    expect(consoleMessages.splice(0)).toEqual([])
})
