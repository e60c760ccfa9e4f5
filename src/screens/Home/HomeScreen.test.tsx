import { screen } from '@testing-library/react-native'

import { buildPhoneSeed, DANA, LUIS, RILEY, SAM } from '../../../dev/demoFamily'
import { createPhoneEntries } from '../../../dev/server/seeds'
import { buildDrive, buildMember } from '../../../test/builders'
import { FailingAdBanner } from '../../../test/fakes/fakeComponents'
import { createMemoryStorage } from '../../../test/memoryStorage'
import { advanceTime, renderApp } from '../../../test/renderApp'
import { openTestClient } from '../../../test/testClient'
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../domain/localDate'

const CUSTOM_GOAL = { goalType: 'custom', customTotalH: 50 }
const FINISHED_HOURS = {
    priorMinutes: 65 * 60,
    priorNightMinutes: 10 * 60,
    priorWeatherMinutes: 5 * 60,
}

function renderHome({ teen = {}, ...seed } = {}, scenario = {}) {
    return renderApp({
        seed: buildPhoneSeed({
            members: [DANA, LUIS],
            teens: [{ ...SAM, ...teen }],
            ...seed,
        }),
        ...scenario,
    })
}

function getButton(name) {
    return screen.getByRole('button', { name })
}

function getSummary() {
    return screen.getByHintText('Opens Progress')
}

function getSummaryText() {
    return getSummary().props.accessibilityLabel
}

function listCategoryTexts() {
    return screen.getAllByRole('img').map((card) => card.props['aria-label'])
}

function buildRunningDrive(overrides = {}) {
    return buildDrive({
        status: 'running',
        start: '2027-01-10T17:30-05:00',
        ...overrides,
    })
}

describe('an empty log', () => {
    it('shows the goal with nothing logged', async () => {
        await renderHome()

        expect(getSummaryText()).toBe(
            '0.0 of 65 hours. 65.0 hours to go in Pennsylvania. Log a drive to see an estimate',
        )
        expect(
            screen.getByText('No drives yet – tap Start drive.'),
        ).toBeVisible()
    })

    it('offers to add earlier hours', async () => {
        const { user, getPathname } = await renderHome()

        await user.press(getButton('Add hours you already have'))

        expect(getPathname()).toBe('/earlier-hours')
    })

    it('offers to add a teen when the family has none', async () => {
        await renderHome({ teens: [] })

        expect(getButton('Add teen')).toBeVisible()
    })
})

describe('hours', () => {
    it('counts the night hours that are left toward the hours to go', async () => {
        await renderHome({
            teen: {
                ...CUSTOM_GOAL,
                customNightH: 10,
                priorMinutes: 49 * 60,
                priorNightMinutes: 4 * 60,
            },
        })

        expect(getSummaryText()).toMatch(
            /^49\.0 of 50 hours\. 6\.0 hours to go/,
        )
    })

    it('does not round an unmet goal up to met', async () => {
        await renderHome({ teen: { ...CUSTOM_GOAL, priorMinutes: 2998 } })

        expect(getSummaryText()).toMatch(
            /^49\.9 of 50 hours\. 0\.1 hours to go/,
        )
        expect(screen.queryByText('Next steps')).toBeNull()
    })

    it('shows logged hours and the reason when the state counts fewer', async () => {
        await renderHome({
            teen: { stateCode: 'TX' },
            drives: [buildDrive({ minutes: 180 })],
        })

        expect(getSummaryText()).toMatch(/^2\.0 of 30 hours/)
        expect(
            screen.getByText('3.0 hours logged. Texas counts 2 hours a day.'),
        ).toBeVisible()
    })

    it('adds a day card where the state requires day hours', async () => {
        await renderHome({ teen: { stateCode: 'TX' }, drives: [buildDrive()] })

        expect(listCategoryTexts()).toEqual([
            'Day: 0.5 of 20 hours. 19.5 to go',
            'Night: 0.0 of 10 hours. 10.0 to go',
            'Bad weather: 0.0 hours. Not required',
        ])
    })

    it('acceptance check 6: a drive tagged rain raises the bad-weather total', async () => {
        const { user } = await renderHome()

        await user.press(getButton('Add drive'))
        await user.press(screen.getByRole('checkbox', { name: 'Rain' }))
        await user.press(getButton('Save'))

        expect(listCategoryTexts()).toContain(
            'Bad weather: 0.5 of 5 hours. 4.5 to go',
        )
    })

    it('acceptance check 4: a 30-minute drive ended on another phone adds 0.5 hours', async () => {
        const drive = buildRunningDrive({ createdBy: LUIS.id })
        const seed = buildPhoneSeed({ members: [DANA, LUIS], drives: [drive] })
        const { server } = await renderApp({ seed })
        const otherPhone = await openTestClient({
            fetch: server.fetch,
            storage: createMemoryStorage(
                createPhoneEntries({ ...seed, memberId: LUIS.id }),
            ),
        })
        expect(getSummaryText()).toMatch(/^0\.0 of 65 hours/)

        otherPhone.actions.endDrive(drive.id)
        await Promise.all([otherPhone.pushOutbox(), advanceTime(10_000)])

        expect(getSummaryText()).toMatch(/^0\.5 of 65 hours/)
    })

    it('shows each teen’s own log', async () => {
        const { user } = await renderHome({
            teens: [SAM, { ...RILEY, stateCode: 'TX' }],
            drives: [
                buildDrive(),
                buildDrive({ teenId: RILEY.id, minutes: 60 }),
            ],
            settings: { selectedTeenId: SAM.id },
        })

        await user.press(getButton('Sam, switch teen'))
        await user.press(screen.getByRole('radio', { name: 'Riley' }))

        expect(getSummaryText()).toMatch(/^1\.0 of 30 hours/)
    })

    it('opens Progress from the main card', async () => {
        const { user, getPathname } = await renderHome()

        await user.press(getSummary())

        expect(getPathname()).toBe('/progress')
    })
})

describe('the estimate', () => {
    const tenHourGoal = { goalType: 'custom', customTotalH: 10 }
    const drives = [buildDrive({ minutes: 280 })]

    it('gives the finish date at the current pace', async () => {
        await renderHome({ teen: tenHourGoal, drives })

        expect(getSummaryText()).toMatch(/Estimated finish February 11$/)
    })

    it('gives the earliest date while a category has no pace', async () => {
        await renderHome({ teen: { ...tenHourGoal, customNightH: 2 }, drives })

        expect(getSummaryText()).toMatch(
            /Finish at the earliest February 11\. Log a night drive to see an estimate$/,
        )
    })

    it('says when the holding period sets the date', async () => {
        await renderHome({
            teen: {
                ...FINISHED_HOURS,
                priorMinutes: 60 * 60,
                permitDate: '2026-10-18',
            },
            drives,
        })

        expect(getSummaryText()).toMatch(
            /Estimated finish April 18\. When the 6-month holding period ends$/,
        )
    })

    it('moves on a day when the date rolls over', async () => {
        await renderHome(
            { teen: tenHourGoal, drives },
            { now: new Date('2027-01-10T23:59:30-05:00') },
        )

        await advanceTime(MS_PER_MINUTE)

        expect(getSummaryText()).toMatch(/Estimated finish February 12$/)
    })
})

describe('without required hours', () => {
    it('leads to the goal when none is chosen', async () => {
        const { user, getPathname } = await renderHome({
            teen: { goalType: null, stateCode: null },
        })

        await user.press(getButton('Choose a goal'))

        expect(getPathname()).toBe('/goal')
    })

    it('shows the logged hours and offers a custom goal where the state has no minimum', async () => {
        await renderHome({ teen: { stateCode: 'AR' }, drives: [buildDrive()] })

        expect(getSummaryText()).toMatch(/^0\.5 hours\. No minimum/)
        expect(getButton('Set a custom goal')).toBeVisible()
    })
})

describe('when the hours are met', () => {
    const drives = [buildDrive({ start: '2026-11-01T10:00-05:00' })]
    const licensableTeen = { ...FINISHED_HOURS, permitDate: '2026-06-01' }

    it('counts the holding period from the permit date', async () => {
        await renderHome({ teen: licensableTeen, drives })

        expect(getSummaryText()).toBe(
            '65.5 of 65 hours. Goal met Well done, Sam. Holding period ended December 1, 2026',
        )
    })

    it('counts the holding period from the first drive without a permit date', async () => {
        await renderHome({ teen: FINISHED_HOURS, drives })

        expect(getSummaryText()).toMatch(
            /Hours done.* Holding period ends May 1$/,
        )
        expect(getButton(/^Keep practicing until May 1/)).toBeVisible()
    })

    it('does not say goal met while the holding period has no start', async () => {
        await renderHome({ teen: FINISHED_HOURS })

        expect(getSummaryText()).toMatch(
            /Hours done.* The 6-month holding period still applies$/,
        )
    })

    it('exports the log as the next step', async () => {
        const { user, services } = await renderHome({
            teen: licensableTeen,
            drives,
        })

        await user.press(getButton(/^Export PDF/))

        expect(services.exporter.sharedPdfs).toHaveLength(1)
    })

    it('leads to the totals for the state’s form', async () => {
        const { user, getPathname } = await renderHome({
            teen: licensableTeen,
            drives,
        })

        await user.press(getButton(/DL-180C/))

        expect(getPathname()).toBe('/form-totals')
    })
})

describe('starting a drive', () => {
    it('takes one tap from a cold start with the server unreachable', async () => {
        const { user } = await renderHome({}, { isOffline: true })

        await user.press(getButton('Start drive'))
        await advanceTime(1000)

        expect(getButton('End drive')).toBeVisible()
        expect(screen.getByRole('timer')).toHaveTextContent('0:01')
    })

    it('confirms the start with a haptic', async () => {
        const { user, services } = await renderHome()

        await user.press(getButton('Start drive'))

        expect(services.haptics.impactCount).toBe(1)
    })

    it('asks a teen which adult supervises', async () => {
        const teenMember = buildMember({
            id: '00000000-0000-4000-8000-00000000a009',
            name: 'Sam',
            role: 'teen',
        })
        const { user } = await renderHome({
            members: [DANA, LUIS, teenMember],
            memberId: teenMember.id,
            teen: { memberId: teenMember.id },
        })

        await user.press(getButton('Start drive'))
        await user.press(getButton('Luis'))

        expect(getButton('Supervisor, Luis. Change')).toBeVisible()
    })

    it('stays possible while another teen drives', async () => {
        await renderHome({
            teens: [SAM, RILEY],
            drives: [buildRunningDrive({ teenId: RILEY.id })],
            settings: { selectedTeenId: SAM.id },
        })

        expect(getButton('Start drive')).toBeVisible()
    })
})

describe('during a drive', () => {
    it('replaces Start drive with the name of the member who started', async () => {
        await renderHome({ drives: [buildRunningDrive()], memberId: LUIS.id })

        expect(screen.getByText('Drive in progress by Dana')).toBeVisible()
        expect(screen.queryByRole('button', { name: 'Start drive' })).toBeNull()
    })

    it('lets any member open the drive', async () => {
        const { user } = await renderHome({
            drives: [buildRunningDrive()],
            memberId: LUIS.id,
        })

        await user.press(getButton(/^Drive in progress by Dana/))

        expect(getButton('End drive')).toBeVisible()
    })

    it('leads back to this phone’s own drive', async () => {
        await renderHome({ drives: [buildRunningDrive()] })

        expect(getButton('Back to your drive, Started 5:30 PM')).toBeVisible()
    })

    it('shows the time saved before a break', async () => {
        const { user } = await renderHome({ drives: [buildRunningDrive()] })
        await user.press(getButton(/^Back to your drive/))

        await user.press(getButton('Pause'))
        await user.press(getButton('Hide the timer'))

        expect(screen.getByText('On a break · 30 min saved')).toBeVisible()
    })

    it('asks for the end time once the drive passes 12 hours', async () => {
        const start = new Date(
            Date.parse('2027-01-10T18:00-05:00') - 12 * MS_PER_HOUR,
        )
        await renderHome({ drives: [buildRunningDrive({ start })] })
        expect(screen.queryByText('Set the end time')).toBeNull()

        await advanceTime(MS_PER_MINUTE)

        expect(screen.getByText('Set the end time')).toBeVisible()
    })
})

describe('notices', () => {
    const overlappingDrives = [
        buildDrive({ start: '2027-01-05T14:00-05:00', minutes: 60 }),
        buildDrive({
            start: '2027-01-05T14:30-05:00',
            minutes: 60,
            supervisorId: LUIS.id,
        }),
    ]

    it('counts the time that two drives share once', async () => {
        await renderHome({ drives: overlappingDrives })

        expect(getSummaryText()).toMatch(/^1\.5 of 65 hours.*2\.0 hours logged/)
    })

    it('marks both overlapping drives', async () => {
        await renderHome({ drives: overlappingDrives })

        expect(screen.getAllByText('Overlaps another drive')).toHaveLength(2)
    })

    it('opens an overlapping drive for editing', async () => {
        const { user } = await renderHome({ drives: overlappingDrives })

        await user.press(getButton('2:30 – 3:30 PM, Tue, Jan 5 · Luis'))

        expect(screen.getByRole('radio', { name: 'Luis' })).toBeChecked()
    })

    it('says how many changes wait while offline', async () => {
        await renderHome(
            { pending: { drives: [buildDrive()] } },
            { isOffline: true },
        )

        expect(screen.getByText(/^1 change saved on this phone/)).toBeVisible()
    })

    it('drops the offline notice on reconnecting', async () => {
        const { server } = await renderHome({}, { isOffline: true })
        expect(screen.getByText('You’re offline')).toBeVisible()

        server.setIsFailing(false)
        await advanceTime(MS_PER_MINUTE)

        expect(screen.queryByText('You’re offline')).toBeNull()
    })

    it('names a refused drive and the reason', async () => {
        await renderHome({
            refused: { drives: [buildDrive()], code: 'drive_limit' },
        })

        expect(
            getButton(
                'Drive on Jan 5, 10:00 AM, The family has reached its limit of 5,000 drives.',
            ),
        ).toBeVisible()
    })

    it('sends refused changes again', async () => {
        const { user, server } = await renderHome({
            refused: { drives: [buildDrive()], code: 'drive_limit' },
        })

        await user.press(getButton('Try again'))
        await advanceTime(0)

        expect(server.getSnapshot(SAM.familyId).drives).toHaveLength(1)
    })
})

describe('recent drives', () => {
    it('lists the three newest', async () => {
        await renderHome({
            drives: ['04', '07', '09', '10'].map((day) =>
                buildDrive({ start: `2027-01-${day}T10:00-05:00` }),
            ),
        })

        expect(
            screen
                .getAllByHintText('Opens the drive for editing')
                .map((row) => row.props.accessibilityLabel),
        ).toEqual([
            'Today, 10:00 AM, Dana, 30 minutes',
            'Yesterday, 10:00 AM, Dana, 30 minutes',
            'Thu, Jan 7, 10:00 AM, Dana, 30 minutes',
        ])
    })

    it('turns Today into Yesterday at midnight', async () => {
        await renderHome(
            { drives: [buildDrive({ start: '2027-01-10T10:00-05:00' })] },
            { now: new Date('2027-01-10T23:59:30-05:00') },
        )

        await advanceTime(MS_PER_MINUTE)

        expect(getButton(/^Yesterday, 10:00 AM/)).toBeVisible()
    })

    it('leads to the whole log', async () => {
        const { user, getPathname } = await renderHome({
            drives: [buildDrive()],
        })

        await user.press(getButton('See all'))

        expect(getPathname()).toBe('/log')
    })
})

describe('the ad', () => {
    it('shows while nobody drives', async () => {
        await renderHome()

        expect(screen.getByText('Test ad')).toBeVisible()
    })

    it('is absent while another member drives', async () => {
        await renderHome({ drives: [buildRunningDrive()], memberId: LUIS.id })

        expect(screen.queryByText('Test ad')).toBeNull()
    })

    it('collapses when it fails to load', async () => {
        await renderHome({}, { services: { AdBanner: FailingAdBanner } })

        expect(screen.queryByText('Test ad')).toBeNull()
    })
})
