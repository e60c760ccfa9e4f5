import {
    isHiddenFromAccessibility,
    screen,
} from '@testing-library/react-native'
import { useTheme } from 'react-native-paper'

import { buildDemoSeed, buildPhoneSeed } from '../../dev/demoFamily'
import { buildDrive } from '../../test/builders'
import { getTopScreen } from '../../test/fakes/fakeSystemUi'
import { NOW, renderApp } from '../../test/renderApp'
import { pressButtons } from '../../test/userSteps'

/** Icon fonts use Unicode's private use areas, which a screen reader cannot pronounce. */
const ICON_GLYPH = /\p{Co}/u

const RUNNING_DRIVE = buildDrive({
    status: 'running',
    start: '2027-01-10T17:30-05:00',
})
const DELETED_DRIVE = buildDrive({
    start: '2027-01-09T05:00-05:00',
    deleted: true,
})
const DEMO_SEED = buildDemoSeed(NOW)
const SEED = {
    ...DEMO_SEED,
    drives: [...DEMO_SEED.drives.slice(0, 3), RUNNING_DRIVE, DELETED_DRIVE],
}

const SCREENS = [
    ['Welcome', { path: '/welcome' }],
    ['Create family', { path: '/create-family' }],
    ['Join family', { path: '/join-family' }],
    ['Home', { seed: SEED }],
    ['the menu', { seed: SEED }, ['Menu']],
    ['Log', { seed: SEED, path: '/log' }],
    ['Skills', { seed: SEED, path: '/skills' }],
    ['Family', { seed: SEED, path: '/family' }],
    ['a dialog', { seed: SEED, path: '/family' }, [/^Sam, /]],
    [
        'Active drive',
        { seed: SEED, path: `/active-drive?driveId=${RUNNING_DRIVE.id}` },
    ],
    ['Add drive', { seed: SEED, path: '/drive' }],
    ['Goal', { seed: SEED, path: '/goal' }],
    ['Progress', { seed: SEED, path: '/progress' }],
    ['Form totals', { seed: SEED, path: '/form-totals' }],
    ['Recently deleted', { seed: SEED, path: '/recently-deleted' }],
    ['Settings', { seed: SEED, path: '/settings' }],
]

function getText(view) {
    return typeof view === 'string' ? view : view.children.map(getText).join('')
}

function getName(view) {
    return (
        view.props['aria-label'] ??
        view.props.accessibilityLabel ??
        getText(view)
    )
}

/** VoiceOver treats an `accessible` view as one element, and skips the controls inside it. */
function hasAccessibleAncestor({ parent }) {
    return (
        parent !== null &&
        (parent.props.accessible === true || hasAccessibleAncestor(parent))
    )
}

function findControlFault(view) {
    const name = getName(view)
    if (!(view.props.role ?? view.props.accessibilityRole)) return 'no role'
    if (name.trim() === '') return 'no name'
    if (ICON_GLYPH.test(name)) return 'icon glyph in its name'
    return hasAccessibleAncestor(view) ? 'inside an accessible view' : null
}

function listVisibleViews(isMatch) {
    return screen.container
        .queryAll(isMatch)
        .filter((view) => !isHiddenFromAccessibility(view))
}

describe.each(SCREENS)('%s', (_name, options, buttonNames = []) => {
    async function openScreen() {
        const { user } = await renderApp(options)
        await pressButtons(user, ...buttonNames)
    }

    it('gives each control a role and a name that a screen reader can reach', async () => {
        await openScreen()

        const controls = listVisibleViews(({ props }) => props.onClick)

        expect(controls).not.toHaveLength(0)
        expect(
            controls
                .map((view) => [getName(view), findControlFault(view)])
                .filter(([, fault]) => fault !== null),
        ).toEqual([])
    })

    it('stops text from growing past twice its size', async () => {
        await openScreen()

        const texts = listVisibleViews(
            (view) =>
                ['Text', 'TextInput'].includes(view.type) &&
                getName(view) !== '',
        )

        expect(texts).not.toHaveLength(0)
        expect(
            texts
                .filter(
                    ({ props }) =>
                        (props.maxFontSizeMultiplier ?? Infinity) > 2,
                )
                .map(getName),
        ).toEqual([])
    })
})

describe('with reduced motion', () => {
    beforeEach(() => {
        jest.spyOn(
            jest.requireMock('react-native-reanimated'),
            'useReducedMotion',
        ).mockReturnValue(true)
    })

    it('fades a screen in instead of sliding it', async () => {
        const { user } = await renderApp({ seed: buildPhoneSeed() })

        await pressButtons(user, 'Add drive')

        expect(getTopScreen()).toHaveProp('stackAnimation', 'fade')
    })

    it('turns off the animations of Paper’s components', async () => {
        const reportScale = jest.fn()
        function AdBanner() {
            reportScale(useTheme().animation.scale)
            return null
        }

        await renderApp({ seed: buildPhoneSeed(), services: { AdBanner } })

        expect(reportScale).toHaveBeenLastCalledWith(0)
    })
})
