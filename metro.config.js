const { getSentryExpoConfig } = require('@sentry/react-native/metro')

const config = getSentryExpoConfig(__dirname, {
    includeWebReplay: false,
    includeWebFeedback: false,
})

// Metro caches transformed files with these values inlined, so a change must invalidate the cache.
config.cacheVersion = [
    process.env.EXPO_PUBLIC_API_URL,
    process.env.EXPO_PUBLIC_SENTRY_DSN,
].join()

module.exports = config
