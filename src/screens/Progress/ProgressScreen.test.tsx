import { fireEvent, screen } from '@testing-library/react-native'

import { buildPhoneSeed, DANA, LUIS, SAM } from '../../../dev/demoFamily'
import { buildDrive } from '../../../test/builders'
import { renderApp } from '../../../test/renderApp'

const TEN_HOUR_GOAL = { goalType: 'custom', customTotalH: 10 }

function renderProgress(teen = {}, drives = []) {
    return renderApp({
        path: '/progress',
        seed: buildPhoneSeed({
            members: [DANA, LUIS],
            teens: [{ ...SAM, ...teen }],
            drives,
        }),
    })
}

function setChartWidth(width) {
    const chart = screen.getByRole('img', { name: /^Running total/ })
    return fireEvent(chart, 'layout', { nativeEvent: { layout: { width } } })
}

describe('the headline', () => {
    it('gives the weekly hours that finish with the holding period', async () => {
        await renderProgress({
            permitDate: '2026-10-18',
            priorMinutes: 2472,
        })

        expect(
            screen.getByText('1.7 hours a week gets there by April 18'),
        ).toBeVisible()
        expect(
            screen.getByText('That is when the 6-month holding period ends.'),
        ).toBeVisible()
    })

    it('does not ask for more hours a week than the state counts', async () => {
        await renderProgress({ stateCode: 'TX', permitDate: '2026-07-15' })

        expect(
            screen.getByText(
                'That is more than can count by January 15, when the 6-month holding period ends.',
            ),
        ).toBeVisible()
    })

    it('gives the date at the current pace without a holding period', async () => {
        await renderProgress(TEN_HOUR_GOAL, [buildDrive({ minutes: 280 })])

        expect(
            screen.getByText(
                'At this pace, the hours are done on February 11.',
            ),
        ).toBeVisible()
    })

    it('says what still stands once the hours are done', async () => {
        await renderProgress({
            permitDate: '2026-10-18',
            priorMinutes: 3900,
            priorNightMinutes: 600,
            priorWeatherMinutes: 300,
        })

        expect(screen.getByText('All 65 hours are done')).toBeVisible()
        expect(
            screen.getByText('The 6-month holding period runs until April 18.'),
        ).toBeVisible()
    })

    it('gives the hours so far without a goal', async () => {
        await renderProgress({ goalType: null, stateCode: null }, [
            buildDrive(),
        ])

        expect(screen.getByText('0.5 hours so far')).toBeVisible()
    })
})

describe('the charts', () => {
    it('reads the running total as a sentence', async () => {
        await renderProgress(TEN_HOUR_GOAL, [buildDrive({ minutes: 280 })])

        expect(
            screen.getByRole('img', {
                name: 'Running total: 4.7 of 10 hours. At this pace, the hours are done on February 11.',
            }),
        ).toBeVisible()
    })

    it('marks today on the time axis', async () => {
        await renderProgress({ permitDate: '2026-10-18', priorMinutes: 600 })

        await setChartWidth(320)

        expect(screen.getByText('Today')).toBeVisible()
    })

    it('reads each week’s hours, with those at night', async () => {
        await renderProgress({}, [
            buildDrive({ minutes: 60 }),
            buildDrive({ start: '2027-01-06T21:00-05:00' }),
        ])

        expect(
            screen.getByRole('img', {
                name: /Week of December 28, 2026: no drives\. Week of January 4: 1\.5 hours, 0\.5 at night\.$/,
            }),
        ).toBeVisible()
    })

    it('lists the time of each supervisor, then the earlier hours', async () => {
        await renderProgress({ priorMinutes: 120 }, [
            buildDrive(),
            buildDrive({
                start: '2027-01-06T10:00-05:00',
                minutes: 60,
                supervisorId: LUIS.id,
            }),
        ])

        expect(
            screen
                .getAllByRole('img', { name: /: [\d.]+ hours$/ })
                .map((row) => row.props['aria-label']),
        ).toEqual([
            'Luis: 1.0 hours',
            'Dana: 0.5 hours',
            'Earlier hours: 2.0 hours',
        ])
    })

    it('says why counted hours differ from logged hours', async () => {
        await renderProgress({ stateCode: 'TX' }, [
            buildDrive({ minutes: 180 }),
        ])

        expect(
            screen.getByText(
                /3\.0 hours logged\. Texas counts 2 hours a day\./,
            ),
        ).toBeVisible()
    })

    it('offers to add a drive when there is none to chart', async () => {
        const { user, getPathname } = await renderProgress()

        await user.press(screen.getByRole('button', { name: 'Add a drive' }))

        expect(getPathname()).toBe('/drive')
    })
})

describe('the holding period', () => {
    const drives = [buildDrive({ start: '2026-11-01T10:00-05:00' })]

    it('runs from the permit date', async () => {
        await renderProgress({ permitDate: '2026-06-01' }, drives)

        expect(
            screen.getByText('Holding period ended December 1, 2026'),
        ).toBeVisible()
    })

    it('runs from the first drive, and leads to the permit date', async () => {
        const { user, getPathname } = await renderProgress({}, drives)

        await user.press(
            screen.getByRole('button', {
                name: /^Holding period ends May 1, Counted from the first drive/,
            }),
        )

        expect(getPathname()).toBe('/goal')
    })
})
