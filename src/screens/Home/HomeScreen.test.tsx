import { screen } from '@testing-library/react-native'

import { buildPhoneSeed, DANA, LUIS, RILEY, SAM } from '../../../dev/demoFamily'
import { createPhoneEntries } from '../../../dev/server/seeds'
import { buildDrive } from '../../../test/builders'
import {
    buildRunningDrive,
    getSummary,
    getSummaryText,
    renderHome,
} from '../../../test/homeScreen'
import { createMemoryStorage } from '../../../test/memoryStorage'
import { advanceTime, renderApp } from '../../../test/renderApp'
import { openTestClient } from '../../../test/testClient'
import { getButton } from '../../../test/userSteps'
import { MS_PER_MINUTE } from '../../domain/localDate'

const CUSTOM_GOAL = { goalType: 'custom', customTotalH: 50 }
const FINISHED_HOURS = {
    priorMinutes: 65 * 60,
    priorNightMinutes: 10 * 60,
    priorWeatherMinutes: 5 * 60,
}

function listCategoryTexts() {
    return screen.getAllByRole('img').map((card) => card.props['aria-label'])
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

    it('says that the distant date after a first drive moves closer', async () => {
        await renderHome({ teen: CUSTOM_GOAL, drives: [buildDrive()] })

        expect(
            screen.getByText('This date moves closer as you log more drives.'),
        ).toBeOnTheScreen()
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
            /Finish at the earliest February 11\. Log a night drive to see an estimate\.$/,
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
            /Estimated finish April 18\. That is when the 6-month holding period ends\.$/,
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
