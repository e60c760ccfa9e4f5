import '@shopify/flash-list/jestSetup'

// Native modules have no JavaScript implementation; each mock is the library's own.
jest.mock('react-native-keyboard-controller', () =>
    jest.requireActual('react-native-keyboard-controller/jest'),
)
