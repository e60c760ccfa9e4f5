import type { Page } from '@playwright/test'

import { getButton, pickDateTime } from '../../e2e/flows'
import type { Drive } from '../../src/domain/records'
import { buildDrive } from '../../test/builders'
import {
    buildPhoneSeed,
    DANA,
    GRANDPA_JOE,
    LUIS,
    RILEY,
    SAM,
} from '../demoFamily'
import type { PhoneSeed } from '../server/seeds'
import { captureScenario, LONG_NAME } from './captureScenario'

const DRIVE_ID = '00000000-0000-4000-8000-00000000d001'
const EDIT_PATH = `/drive?driveId=${DRIVE_ID}`
const REVIEW_PATH = `${EDIT_PATH}&isReview=true`

function buildSunsetDrive(overrides: Partial<Drive> = {}) {
    return buildDrive({
        id: DRIVE_ID,
        start: '2027-01-10T16:30-05:00',
        minutes: 60,
        rain: true,
        note: 'First time on Route 22',
        positionSource: 'device',
        updatedAt: '2027-01-10T22:30:00.000Z',
        ...overrides,
    })
}

function openForm(
    path: string,
    drive: Partial<Drive> = {},
    seed: Partial<PhoneSeed> = {},
) {
    const members = [DANA, LUIS, GRANDPA_JOE]
    return {
        path,
        seed: buildPhoneSeed({
            members,
            drives: [buildSunsetDrive(drive)],
            ...seed,
        }),
    }
}

const waitForForm = (page: Page) =>
    page.getByRole('checkbox', { name: 'Rain' }).waitFor()

function captureTimeError(name: string, values: Record<string, string>) {
    captureScenario(`drive-form-${name}`, openForm('/drive'), async (page) => {
        for (const [label, value] of Object.entries(values))
            await pickDateTime(page, label, value)
        await getButton(page, 'Save').click()
    })
}

captureScenario('drive-form-timed', openForm(REVIEW_PATH), waitForForm)
captureScenario(
    'drive-form-after-break',
    openForm(`${REVIEW_PATH}&earlierMinutes=20`),
    waitForForm,
)
captureScenario('drive-form-add', openForm('/drive'), waitForForm)
captureScenario('drive-form-add-another', openForm('/drive'), (page) =>
    getButton(page, 'Save and add another').click(),
)
captureScenario(
    'drive-form-edit',
    openForm(EDIT_PATH, { updatedBy: LUIS.id }, { teens: [SAM, RILEY] }),
    waitForForm,
)

captureTimeError('overlap', { Start: '17:00' })
captureTimeError('end-before-start', { End: '17:00' })
captureTimeError('future-end', { End: '19:00' })
captureTimeError('future-date', { Date: '2027-01-12' })
captureTimeError('too-long', { Start: '05:00' })
captureTimeError('skipped-time', { Date: '2026-03-08', Start: '02:30' })

captureScenario(
    'drive-form-no-supervisor',
    openForm(
        '/drive',
        {},
        { members: [{ ...DANA, name: 'Sam', role: 'teen' }] },
    ),
    (page) => getButton(page, 'Save').click(),
)

captureScenario('drive-form-long-note', openForm(REVIEW_PATH), async (page) => {
    await page
        .getByRole('textbox', { name: 'Note' })
        .fill('Practiced merging and lane changes. '.repeat(6))
    await getButton(page, 'Save').click()
})

// A browser has no on-screen keyboard, so this shows only the focused field.
captureScenario('drive-form-typing', openForm(REVIEW_PATH), (page) =>
    page.getByRole('textbox', { name: 'Note' }).click(),
)

captureScenario(
    'drive-form-next-day',
    openForm(EDIT_PATH, {
        start: '2027-01-08T23:30-06:00',
        timeZone: 'America/Chicago',
    }),
    waitForForm,
)

captureScenario(
    'drive-form-fixed-sunset',
    openForm(EDIT_PATH, {
        start: '2027-01-09T17:30-05:00',
        lat: null,
        lon: null,
        positionSource: 'none',
    }),
    waitForForm,
)

captureScenario(
    'drive-form-counted-differs',
    openForm(
        REVIEW_PATH,
        { start: '2027-01-10T15:20-05:00', minutes: 150 },
        { teens: [{ ...SAM, stateCode: 'TX' }] },
    ),
    waitForForm,
)

captureScenario(
    'drive-form-over-4-hours',
    openForm(REVIEW_PATH, { start: '2027-01-10T12:50-05:00', minutes: 310 }),
    (page) => page.getByText('Check the end time').waitFor(),
)

captureScenario(
    'drive-form-set-end-time',
    openForm(EDIT_PATH, { start: '2027-01-09T19:10-05:00', status: 'running' }),
    waitForForm,
)

captureScenario('drive-form-delete', openForm(EDIT_PATH), (page) =>
    getButton(page, 'Delete drive').click(),
)

captureScenario('drive-form-discard-changes', openForm('/'), async (page) => {
    await getButton(page, 'Add drive').click()
    await page.getByRole('checkbox', { name: 'Fog' }).click()
    await getButton(page, 'Close').click()
    await page.getByText('Discard changes?').waitFor()
})

captureScenario(
    'drive-form-deleted-elsewhere',
    openForm(EDIT_PATH, { deleted: true, updatedBy: LUIS.id }),
    waitForForm,
)

captureScenario(
    'drive-form-refused',
    openForm(
        EDIT_PATH,
        {},
        {
            drives: [],
            refused: { code: 'drive_in_future', drives: [buildSunsetDrive()] },
        },
    ),
    waitForForm,
)

captureScenario(
    'drive-form-long-names',
    openForm(
        EDIT_PATH,
        { supervisorId: LUIS.id },
        {
            members: [
                DANA,
                { ...LUIS, name: LONG_NAME, active: false, hasDevice: false },
            ],
            teens: [{ ...SAM, name: LONG_NAME }, RILEY],
        },
    ),
    (page) =>
        page.getByRole('checkbox', { name: 'Rain' }).scrollIntoViewIfNeeded(),
)
