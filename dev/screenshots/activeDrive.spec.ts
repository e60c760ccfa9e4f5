import type { Page } from '@playwright/test'

import { pressButton } from '../../e2e/flows'
import type { Drive } from '../../src/domain/records'
import { buildDrive } from '../../test/builders'
import { buildPhoneSeed, DANA, GRANDPA_JOE, LUIS, SAM } from '../demoFamily'
import type { PhoneSeed } from '../server/seeds'
import { captureScenario, LONG_NAME, NOW } from './captureScenario'

const DRIVE_ID = '00000000-0000-4000-8000-00000000d001'
const PATH = `/active-drive?driveId=${DRIVE_ID}`

function openTimer(drive: Partial<Drive>, seed: Partial<PhoneSeed> = {}) {
    return {
        path: PATH,
        seed: buildPhoneSeed({
            members: [DANA, LUIS, GRANDPA_JOE],
            drives: [buildDrive({ id: DRIVE_ID, status: 'running', ...drive })],
            ...seed,
        }),
    }
}

const waitForTimer = (page: Page) => page.getByRole('timer').waitFor()

const sunsetDrive = {
    ...openTimer({ start: '2027-01-10T16:30-05:00', rain: true }),
    now: new Date('2027-01-10T17:12:18-05:00'),
}

captureScenario('active-drive-sunset', sunsetDrive, waitForTimer)

captureScenario(
    'active-drive-day',
    {
        ...openTimer({ start: '2027-01-10T10:05-05:00' }),
        now: new Date('2027-01-10T10:17:40-05:00'),
    },
    waitForTimer,
)

captureScenario(
    'active-drive-night-offline',
    {
        ...openTimer(
            {},
            {
                drives: [],
                pending: {
                    drives: [
                        buildDrive({
                            id: DRIVE_ID,
                            status: 'running',
                            start: '2027-01-10T17:35-05:00',
                            fog: true,
                        }),
                    ],
                },
            },
        ),
        isOffline: true,
    },
    (page) => page.getByText('Not synced').filter({ visible: true }).waitFor(),
)

captureScenario(
    'active-drive-over-an-hour',
    openTimer(
        { start: '2027-01-10T16:20-05:00' },
        { teens: [{ ...SAM, stateCode: 'TX' }] },
    ),
    waitForTimer,
)

captureScenario('active-drive-break', sunsetDrive, async (page) => {
    await pressButton(page, 'Pause')
    await page.getByRole('button', { name: 'Resume' }).waitFor()
})

captureScenario('active-drive-resumed', sunsetDrive, async (page) => {
    await pressButton(page, 'Pause')
    await page.clock.fastForward('05:00')
    await pressButton(page, 'Resume')
})

captureScenario(
    'active-drive-under-a-minute',
    openTimer({ start: NOW.toISOString() }),
    async (page) => {
        await page.clock.setFixedTime(NOW.getTime() + 20_000)
        await pressButton(page, 'End drive')
    },
)

captureScenario(
    'active-drive-over-12-hours',
    openTimer({ start: '2027-01-09T19:10-05:00' }),
    waitForTimer,
)

captureScenario(
    'active-drive-ended-elsewhere',
    openTimer({
        start: '2027-01-10T17:15-05:00',
        status: 'done',
        minutes: 45,
        updatedBy: LUIS.id,
    }),
    (page) => page.getByText('Luis ended this drive').waitFor(),
)

captureScenario(
    'active-drive-discarded-elsewhere',
    openTimer({
        start: '2027-01-10T17:15-05:00',
        deleted: true,
        updatedBy: LUIS.id,
    }),
    (page) => page.getByText('Luis discarded this drive').waitFor(),
)

captureScenario('active-drive-menu', sunsetDrive, (page) =>
    pressButton(page, 'More options'),
)

captureScenario('active-drive-discard', sunsetDrive, async (page) => {
    await pressButton(page, 'More options')
    await pressButton(page, 'Discard drive')
})

captureScenario('active-drive-supervisor', sunsetDrive, (page) =>
    pressButton(page, /^Supervisor, /),
)

captureScenario(
    'active-drive-long-names',
    openTimer(
        { start: '2027-01-10T17:15-05:00', snow: true },
        {
            members: [{ ...DANA, name: LONG_NAME }],
            teens: [{ ...SAM, name: LONG_NAME }],
        },
    ),
    waitForTimer,
)

captureScenario(
    'active-drive-bar',
    { ...sunsetDrive, path: '/skills' },
    (page) => page.getByRole('button', { name: /Open the timer/ }).waitFor(),
)
