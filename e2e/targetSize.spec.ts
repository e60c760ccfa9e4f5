import { expect, test } from '@playwright/test'

import { buildDemoSeed } from '../dev/demoFamily'
import { MIN_TARGET_SIZE } from '../src/theme/metrics'
import { buildDrive } from '../test/builders'
import { openScenario } from './openScenario'

const NOW = new Date('2027-01-10T18:00-05:00')
const RUNNING_DRIVE = buildDrive({
    status: 'running',
    start: '2027-01-10T17:30-05:00',
})
const DEMO_SEED = buildDemoSeed(NOW)
const SEED = { ...DEMO_SEED, drives: [...DEMO_SEED.drives, RUNNING_DRIVE] }

const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch']

const SCREENS = [
    { name: 'Welcome', path: '/welcome' },
    { name: 'Join family', path: '/join-family' },
    { name: 'Home', path: '/', seed: SEED },
    { name: 'Log', path: '/log', seed: SEED },
    { name: 'Skills', path: '/skills', seed: SEED },
    { name: 'Family', path: '/family', seed: SEED },
    {
        name: 'Active drive',
        path: `/active-drive?driveId=${RUNNING_DRIVE.id}`,
        seed: SEED,
    },
    // Its chips reach the size through `hitSlop`, which a browser lacks.
    { name: 'Add drive', path: '/drive', seed: SEED, roles: ['button'] },
    { name: 'Goal', path: '/goal', seed: SEED },
    { name: 'Form totals', path: '/form-totals', seed: SEED },
    { name: 'Settings', path: '/settings', seed: SEED },
]

test.use({ viewport: { width: 320, height: 568 } })

for (const { name, path, seed, roles = CONTROL_ROLES } of SCREENS) {
    test(`every control of ${name} is large enough to tap`, async ({
        page,
    }) => {
        await page.clock.install({ time: NOW })
        await openScenario(page, { seed }, path)
        const controls = page.locator(
            roles
                .map(
                    (role) =>
                        `[role=${role}]:visible:not([aria-hidden=true] *)`,
                )
                .join(),
        )
        await controls.first().waitFor()

        const sizes = await controls.evaluateAll((elements) =>
            elements.map((element) => {
                const { width, height } = element.getBoundingClientRect()
                return { label: element.ariaLabel, width, height }
            }),
        )

        expect(
            sizes.filter(
                ({ width, height }) =>
                    Math.min(width, height) < MIN_TARGET_SIZE,
            ),
        ).toEqual([])
    })
}
