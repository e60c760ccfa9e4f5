function isAppSource(path) {
    return !path.includes('node_modules') && !path.includes('.test.')
}

module.exports = {
    presets: ['babel-preset-expo'],
    env: {
        // Metro enables the React Compiler from app.config.ts; Jest does not read that file.
        test: {
            plugins: [
                ['babel-plugin-react-compiler', { sources: isAppSource }],
            ],
        },
    },
}
