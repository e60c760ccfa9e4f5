declare namespace NodeJS {
    /** Expo inlines these at build time. */
    interface ProcessEnv {
        EXPO_PUBLIC_API_URL?: string
        EXPO_PUBLIC_SENTRY_DSN?: string
    }
}
