// Checks the bundles that `npm run build` exported, through the file lists in their source maps.
import { globSync, readFileSync, statSync } from 'node:fs'

import licenses from '../src/screens/Licenses/licenses.json' with { type: 'json' }

const PLATFORMS = ['ios', 'android']
const DEVELOPMENT_FILE = /^\/?(dev|test|e2e|bench|server)\/|\.test\.tsx?$/
const licensedPackages = new Set(licenses.packages.map(({ name }) => name))

function getPackageName(sourcePath: string): string | undefined {
    const matches = [
        ...sourcePath.matchAll(/node_modules\/((?:@[^/]+\/)?[^/]+)/g),
    ]
    return matches.at(-1)?.[1]
}

function findProblems(sourcePaths: string[]): string[] {
    // Without this, a change of path format would pass every other check.
    if (!sourcePaths.includes('/index.ts'))
        return ['the source map does not list /index.ts']
    const problems = sourcePaths.flatMap((sourcePath) => {
        const packageName = getPackageName(sourcePath)
        if (packageName === undefined)
            return DEVELOPMENT_FILE.test(sourcePath)
                ? [`${sourcePath} is development code`]
                : []
        return licensedPackages.has(packageName)
            ? []
            : [
                  `${packageName} is not on the Licenses screen; run npm run generate:licenses`,
              ]
    })
    return [...new Set(problems)]
}

for (const platform of PLATFORMS) {
    const [bundlePath] = globSync(`dist/_expo/static/js/${platform}/*.hbc`)
    if (!bundlePath)
        throw new Error(`dist has no ${platform} bundle; run npm run build`)

    const { sources } = JSON.parse(
        readFileSync(`${bundlePath}.map`, 'utf8'),
    ) as { sources: string[] }
    const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(2)
    console.log(`${platform}: ${sizeMb} MB from ${sources.length} files`)

    for (const problem of findProblems(sources)) {
        console.error(`${platform}: ${problem}`)
        process.exitCode = 1
    }
}
