import { buildDemoSeed, RILEY, SAM } from '../demoFamily'
import { captureScenario, LONG_NAME, NOW } from './captureScenario'

const seed = buildDemoSeed(NOW)

captureScenario('launch-loading', { seed, storageFault: 'hang' }, (page) =>
    page.getByLabel('Opening your log').waitFor(),
)

captureScenario(
    'launch-storage-failed',
    { seed, storageFault: 'read' },
    (page) => page.getByRole('button', { name: 'Retry' }).waitFor(),
)

captureScenario(
    'launch-write-failed',
    { seed, storageFault: 'write' },
    async (page) => {
        await page.getByRole('button', { name: 'Sam, switch teen' }).click()
        await page.getByRole('radio', { name: 'Riley' }).click()
        await page.getByText('Not saved on this phone').waitFor()
    },
)

// Formatting a time in this zone throws while Home renders.
captureScenario(
    'launch-crash',
    { seed: { ...seed, teens: [{ ...SAM, timeZone: 'Nowhere/Unknown' }] } },
    (page) => page.getByText('Something went wrong').waitFor(),
)

captureScenario('launch-unknown-route', { seed, path: '/missing' }, (page) =>
    page.getByRole('button', { name: 'Go to Home' }).waitFor(),
)

captureScenario('launch-drawer', { seed }, (page) =>
    page.getByRole('button', { name: 'Menu' }).click(),
)

captureScenario(
    'launch-teen-switcher',
    { seed: { ...seed, teens: [{ ...SAM, name: LONG_NAME }, RILEY] } },
    (page) => page.getByRole('button', { name: /switch teen/ }).click(),
)
