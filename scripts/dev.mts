import concurrently from 'concurrently'

const APP_PORT = 8081
const apiPort = process.env.PORT ?? '8787'

const { result } = concurrently(
    [
        {
            command: 'npm run dev --prefix server',
            env: {
                PORT: apiPort,
                CORS_ORIGINS: `http://localhost:${APP_PORT}`,
            },
        },
        {
            command: `expo start dev --port ${APP_PORT}`,
            env: { EXPO_PUBLIC_API_PORT: apiPort },
        },
    ],
    // Raw mode keeps the terminal attached, which Expo needs for its QR code and keys.
    { raw: true, killOthersOn: ['success', 'failure'] },
)

// Both commands print their own errors.
await result.catch(() => {
    process.exitCode = 1
})
