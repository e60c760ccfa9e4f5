import { screen } from '@testing-library/react-native'

import { buildPhoneSeed, SAM } from '../../../dev/demoFamily'
import { buildDrive } from '../../../test/builders'
import { renderApp } from '../../../test/renderApp'
import { getButton } from '../../../test/userSteps'

const DRIVES = [
    buildDrive({ start: '2026-10-19T10:00-04:00', minutes: 200, rain: true }),
    buildDrive({ start: '2027-01-07T19:10-05:00', minutes: 35 }),
]

function renderFormTotals(seed = {}) {
    return renderApp({
        path: '/form-totals',
        seed: buildPhoneSeed({ drives: DRIVES, ...seed }),
    })
}

describe('figures', () => {
    it('lists the figures that a form asks for', async () => {
        await renderFormTotals()

        const labels = screen
            .getAllByHintText('Copies this figure')
            .map((row) => row.props.accessibilityLabel)
        expect(labels).toEqual([
            'Total, 3 h 55 min',
            'Day, 3 h 20 min',
            'Night, 0 h 35 min',
            'Bad weather, 3 h 20 min',
            'First drive, October 19, 2026',
            'Last drive, January 7, 2027',
        ])
    })

    it('shows logged time and the reason where the state counts less', async () => {
        await renderFormTotals({ teens: [{ ...SAM, stateCode: 'TX' }] })

        expect(getButton('Total, 2 h 35 min, 3 h 55 min logged')).toBeVisible()
        expect(screen.getByText('Texas counts 2 hours a day.')).toBeVisible()
    })

    it('shows earlier hours before the first drive', async () => {
        await renderFormTotals({
            teens: [{ ...SAM, priorMinutes: 1320 }],
            drives: [],
        })

        expect(getButton('Total, 22 h 0 min')).toBeVisible()
        expect(
            screen.getByText('Includes 22 hours entered as earlier hours.'),
        ).toBeVisible()
    })

    it('has nothing to copy from an empty log', async () => {
        await renderFormTotals({ drives: [] })

        expect(screen.getByText('No hours yet')).toBeVisible()
        expect(screen.queryByRole('button', { name: 'Copy all' })).toBeNull()
    })
})

describe('the state’s form', () => {
    it('names the form with the state’s note', async () => {
        await renderFormTotals()

        expect(screen.getByRole('link')).toHaveAccessibleName(
            'Sam · Pennsylvania. DL-180C Parent or Guardian Certification Form. The night and bad-weather hours are part of the 65.',
        )
    })

    it('opens the state’s website', async () => {
        const { user, services } = await renderFormTotals()

        await user.press(screen.getByRole('link'))

        expect(services.linkOpener.openedUrls).toEqual([
            expect.stringContaining('pa.gov'),
        ])
    })

    it('has no link for a custom goal', async () => {
        await renderFormTotals({
            teens: [{ ...SAM, goalType: 'custom', customTotalH: 50 }],
        })

        expect(screen.getByText('Sam · Custom goal')).toBeVisible()
        expect(screen.queryByRole('link')).toBeNull()
    })
})

describe('copying and exporting', () => {
    it('copies the counted figure with a tap', async () => {
        const { user, services } = await renderFormTotals({
            teens: [{ ...SAM, stateCode: 'TX' }],
        })

        await user.press(getButton(/^Total/))

        expect(services.exporter.copiedTexts).toEqual(['2 h 35 min'])
        expect(screen.getByText('Copied 2 h 35 min')).toBeOnTheScreen()
    })

    it('copies all figures as labelled lines', async () => {
        const { user, services } = await renderFormTotals()

        await user.press(getButton('Copy all'))

        expect(services.exporter.copiedTexts[0].split('\n')).toEqual([
            'Supervised driving for Sam, Pennsylvania',
            'Total: 3 h 55 min',
            'Day: 3 h 20 min',
            'Night: 0 h 35 min',
            'Bad weather: 3 h 20 min',
            'First drive: October 19, 2026',
            'Last drive: January 7, 2027',
        ])
    })

    it('reports a failed copy', async () => {
        const { user, services } = await renderFormTotals()
        services.exporter.isFailing = true

        await user.press(getButton('Copy all'))

        expect(screen.getByText('Couldn’t copy. Try again.')).toBeOnTheScreen()
    })

    it('exports the PDF', async () => {
        const { user, services } = await renderFormTotals()

        await user.press(getButton('Export PDF'))

        expect(services.exporter.sharedPdfs).toMatchObject([
            { title: 'Sam’s driving log' },
        ])
    })
})
