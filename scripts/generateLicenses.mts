// Writes the data of the Licenses screen from the production dependency tree.
import {
    existsSync,
    readdirSync,
    readFileSync,
    realpathSync,
    writeFileSync,
} from 'node:fs'
import path from 'node:path'

interface Manifest {
    name: string
    license?: string
    author?: string | { name: string }
    dependencies?: Record<string, string>
}

const OUTPUT_PATH = 'src/screens/Licenses/licenses.json'

/** Dependencies that run at build time or in a browser only. checkBundle.mts fails if one of them ships. */
const UNSHIPPED_PACKAGE_PATTERNS = [
    /babel(?!\/runtime)/,
    /^@(types|jridgewell)\//,
    /^@sentry\/(cli|bundler|expo-upload|replay|feedback)/,
    /^@expo\/(config|devtools|env|fingerprint|image-utils|local-build|plist|prebuild|require-utils|schema)/,
    /^@expo\/metro(-config)?$/,
    /^@react-native\/(codegen|community-cli|gradle)/,
    /^@radix-ui\/react-tabs$/,
    /^expo-modules-(autolinking|cli)$/,
    /^(css-select|css-tree|find-up|flow-parser|hermes-compiler|metro-source-map|plist|pretty-format)$/,
    /^(react-devtools-core|schema-utils|tinyglobby|vaul|ws|yargs)$/,
]
/** Build tools that also contribute runtime files, with the only dependencies of theirs that ship. */
const SHIPPED_DEPENDENCIES: Record<string, string[]> = {
    '@expo/cli': ['@react-native/js-polyfills'],
}

/** For packages whose manifest has no `license` field; read from their LICENSE file. */
const UNDECLARED_LICENSES: Record<string, string> = { suncalc: 'BSD-2-Clause' }

const COPYRIGHT_LINE = /^[ \t]*Copyright (?:\(c\)|©|\d{4}).*$/gim
const MIT_TITLE_LINE = /^\(?(?:The )?MIT License(?: \(MIT\))?\)?$/im

function readManifest(directory: string): Manifest {
    return JSON.parse(
        readFileSync(path.join(directory, 'package.json'), 'utf8'),
    ) as Manifest
}

function resolvePackageDirectory(name: string, fromDirectory: string): string {
    const directory = path.join(fromDirectory, 'node_modules', name)
    if (existsSync(directory)) return realpathSync(directory)
    if (fromDirectory === process.cwd())
        throw new Error(`Package ${name} is not installed`)
    return resolvePackageDirectory(name, path.dirname(fromDirectory))
}

function listPackageDirectories(): string[] {
    const directories = new Set([process.cwd()])
    // A Set's iterator also visits the entries that are added during the loop.
    for (const directory of directories) {
        const { name, dependencies = {} } = readManifest(directory)
        for (const dependency of SHIPPED_DEPENDENCIES[name] ??
            Object.keys(dependencies))
            if (
                !UNSHIPPED_PACKAGE_PATTERNS.some((pattern) =>
                    pattern.test(dependency),
                )
            )
                directories.add(resolvePackageDirectory(dependency, directory))
    }
    return [...directories].slice(1)
}

function readPackage(directory: string) {
    const { name, author, ...manifest } = readManifest(directory)
    const license = manifest.license ?? UNDECLARED_LICENSES[name]
    if (!license) throw new Error(`Package ${name} declares no license`)
    const fileName = readdirSync(directory).find((entry) =>
        /^licen[cs]e/i.test(entry),
    )
    const fileText = fileName
        ? readFileSync(path.join(directory, fileName), 'utf8')
        : ''
    const authorName = typeof author === 'string' ? author : author?.name
    return {
        name,
        license,
        copyright:
            fileText
                .match(COPYRIGHT_LINE)
                ?.map((line) => line.trim())
                .join('\n') ?? (authorName ? `Copyright ${authorName}` : ''),
        terms: fileText
            .replace(COPYRIGHT_LINE, '')
            .replace(MIT_TITLE_LINE, '')
            .split(/\n\s*\n/)
            .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
            .filter(Boolean)
            .join('\n\n'),
    }
}

type PackageLicense = ReturnType<typeof readPackage>

/** For a package without a license file: the most frequent text of its license. */
function findStandardTerms(
    license: string,
    packages: PackageLicense[],
): string {
    const copies = packages.filter(
        (entry) => entry.license === license && entry.terms,
    )
    const countCopies = ({ terms }: PackageLicense) =>
        copies.filter((copy) => copy.terms === terms).length
    const [mostFrequent] = copies.toSorted(
        (a, b) => countCopies(b) - countCopies(a),
    )
    if (!mostFrequent)
        throw new Error(`No package has the text of license ${license}`)
    return mostFrequent.terms
}

const packagesByName = new Map(
    listPackageDirectories()
        .map(readPackage)
        .map((entry) => [entry.name, entry]),
)
const packages = [...packagesByName.values()].sort((a, b) =>
    a.name.localeCompare(b.name, 'en'),
)
const getTerms = ({ terms, license }: PackageLicense) =>
    terms || findStandardTerms(license, packages)
// Most packages share their terms word for word, so each text is stored once.
const distinctTerms = [...new Set(packages.map(getTerms))]

const output = {
    packages: packages.map((entry) => ({
        name: entry.name,
        license: entry.license,
        copyright: entry.copyright,
        termsIndex: distinctTerms.indexOf(getTerms(entry)),
    })),
    terms: distinctTerms,
}
writeFileSync(OUTPUT_PATH, `${JSON.stringify(output, null, 4)}\n`)
