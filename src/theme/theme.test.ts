import { getBrandPalette } from './palette'
import { createTheme } from './theme'

const TEXT_ROLES = [
    'onSurface',
    'onSurfaceVariant',
    'primary',
    'error',
    'day',
    'night',
    'weather',
]
const SURFACE_ROLES = ['background', 'surface', 'dialog', 'bar']

const TEXT_PAIRS = [
    ...TEXT_ROLES.flatMap((textRole) =>
        SURFACE_ROLES.map((surfaceRole) => [textRole, surfaceRole]),
    ),
    ['onPrimary', 'primary'],
    ['onError', 'error'],
    ['onPrimaryContainer', 'primaryContainer'],
    ['onSurface', 'primaryContainer'],
    ['onSecondaryContainer', 'secondaryContainer'],
    ['onErrorContainer', 'errorContainer'],
    ['onSurfaceVariant', 'surfaceVariant'],
    ['day', 'dayContainer'],
    ['night', 'nightContainer'],
    ['weather', 'weatherContainer'],
    ['inverseOnSurface', 'inverseSurface'],
    ['inversePrimary', 'inverseSurface'],
]

/** Field outlines, radio buttons and the day bar. */
const GRAPHIC_PAIRS = [
    ['outline', 'background'],
    ['outline', 'surface'],
    ['outline', 'dialog'],
    ['dayBar', 'surface'],
]

/** The relative luminance of `#rrggbb`, as WCAG 2 defines it. */
function calculateLuminance(color) {
    const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
        const value = parseInt(hex, 16) / 255
        return value <= 0.04045
            ? value / 12.92
            : ((value + 0.055) / 1.055) ** 2.4
    })
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function calculateContrast(...colors) {
    const luminances = colors.map(calculateLuminance)
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

it('measures the contrast of the lightest gray that passes on white', () => {
    expect(calculateContrast('#767676', '#ffffff')).toBeCloseTo(4.54)
})

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
    const theme = createTheme(scheme, getBrandPalette(scheme))
    const colors = { ...theme.colors, dialog: theme.colors.elevation.level3 }

    it.each(TEXT_PAIRS)(
        'has AA contrast for %s text on %s',
        (role, surfaceRole) => {
            expect(
                calculateContrast(colors[role], colors[surfaceRole]),
            ).toBeGreaterThanOrEqual(4.5)
        },
    )

    it.each(GRAPHIC_PAIRS)(
        'has AA contrast for %s graphics on %s',
        (role, surfaceRole) => {
            expect(
                calculateContrast(colors[role], colors[surfaceRole]),
            ).toBeGreaterThanOrEqual(3)
        },
    )
})
