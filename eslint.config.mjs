import eslint from '@eslint/js'
import prettier from 'eslint-config-prettier/flat'
import jest from 'eslint-plugin-jest'
import reactHooks from 'eslint-plugin-react-hooks'
import sonarjs from 'eslint-plugin-sonarjs'
import testingLibrary from 'eslint-plugin-testing-library'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', '**/bench/**', 'e2e/**']
const TOOL_FILES = [
    '**/*.{js,mjs,mts}',
    '**/{drizzle,playwright*,vitest}.config.ts',
]

/** For each directory of src/, the sibling directories that it must not import. */
const FORBIDDEN_IMPORTS = {
    app: ['api', 'sync'],
    screens: ['app', 'api'],
    components: ['app', 'screens', 'api'],
    hooks: ['app', 'screens', 'api'],
    context: ['app', 'screens'],
    services: ['app', 'screens', 'api', 'sync'],
    theme: ['app', 'screens', 'components', 'store', 'sync', 'api'],
    sync: ['app', 'screens', 'components'],
    store: ['app', 'screens', 'components', 'sync'],
    api: ['app', 'screens', 'components', 'store', 'sync'],
    pdf: ['app', 'screens', 'components', 'store', 'sync', 'api'],
    domain: [
        'app',
        'screens',
        'components',
        'context',
        'hooks',
        'services',
        'store',
        'sync',
    ],
}

function restrictImports(files, directories) {
    const names = [...directories, 'dev', 'test', 'server'].join('|')
    const patterns = [
        {
            regex: `^(\\.\\.?/)+(${names})/`,
            message:
                'This import points against the layer order in docs/architecture.md.',
        },
        {
            regex: '^date-fns$',
            message: 'Import by subpath: Metro bundles the whole index.',
        },
    ]
    return {
        files,
        ignores: TEST_FILES,
        rules: { 'no-restricted-imports': ['error', { patterns }] },
    }
}

export default defineConfig(
    globalIgnores([
        '**/dist/',
        '**/.expo/',
        'android/',
        'ios/',
        'test-results/',
        'src/api/schema.d.ts',
    ]),
    eslint.configs.recommended,
    typescript.configs.strictTypeChecked,
    sonarjs.configs.recommended,
    {
        languageOptions: { parserOptions: { projectService: true } },
        rules: {
            '@typescript-eslint/restrict-template-expressions': [
                'error',
                { allowNumber: true },
            ],
            '@typescript-eslint/no-unused-vars': [
                'error',
                { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
            ],
            // These repeat typescript-eslint's rules of the same purpose.
            'sonarjs/no-unused-vars': 'off',
            'sonarjs/deprecation': 'off',
            // The React Compiler's lint rules already reject a mutated prop.
            'sonarjs/prefer-read-only-props': 'off',
        },
    },
    {
        files: ['{src,dev}/**/*.{ts,tsx}'],
        extends: [reactHooks.configs.flat.recommended],
    },
    restrictImports(['index.ts', 'src/**'], []),
    Object.entries(FORBIDDEN_IMPORTS).map(([directory, forbiddenDirectories]) =>
        restrictImports([`src/${directory}/**`], forbiddenDirectories),
    ),
    {
        files: [...TEST_FILES, ...TOOL_FILES],
        extends: [typescript.configs.disableTypeChecked],
        languageOptions: { globals: globals.node },
    },
    {
        files: ['**/*.js'],
        // Babel, Jest and Metro load their configuration as CommonJS.
        rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
    {
        files: ['{src,dev,test}/**/*.test.{ts,tsx}'],
        ignores: ['test/integration/**'],
        extends: [jest.configs['flat/recommended']],
    },
    {
        files: ['**/*.test.tsx'],
        extends: [testingLibrary.configs['flat/react']],
    },
    {
        files: ['bench/**', 'dev/screenshots/**'],
        // These use the test runner to measure and to capture, after animations have settled.
        rules: {
            'sonarjs/assertions-in-tests': 'off',
            'sonarjs/no-fixed-wait-in-tests': 'off',
        },
    },
    prettier,
)
