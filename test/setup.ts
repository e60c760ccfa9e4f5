import '@shopify/flash-list/jestSetup'

// Native modules have no JavaScript implementation; each mock is the library's own.
jest.mock('react-native-keyboard-controller', () =>
    jest.requireActual('react-native-keyboard-controller/jest'),
)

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
