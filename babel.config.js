module.exports = {
    presets: ['babel-preset-expo'],
    env: {
        // Metro enables the React Compiler from app.config.ts; Jest does not read that file.
        test: {
            plugins: [
                [
                    'babel-plugin-react-compiler',
                    {
                        sources: (path) =>
                            /(?<!node_modules.*)\/src\/.*(?<!\.test)\.tsx?$/.test(
                                path,
                            ),
                    },
                ],
            ],
        },
    },
}
