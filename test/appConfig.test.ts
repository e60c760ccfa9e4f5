function loadConfig(environment) {
    jest.replaceProperty(process, 'env', { ...process.env, ...environment })
    jest.resetModules()
    return jest.requireActual('../app.config').default
}

afterEach(() => {
    jest.restoreAllMocks()
})

it.each([undefined, 'http://api.example.com', 'api.example.com', 'https://'])(
    'refuses a release build with the API address %s',
    (apiUrl) => {
        expect(() =>
            loadConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl }),
        ).toThrow("EXPO_PUBLIC_API_URL must be the server's https address")
    },
)

it('accepts a release build with an https address', () => {
    const config = loadConfig({
        NODE_ENV: 'production',
        EXPO_PUBLIC_API_URL: 'https://api.example.com',
    })

    expect(config.name).toBe('Rightseat')
})
