import { screen } from '@testing-library/react-native'

import { buildPhoneSeed, SAM } from '../../../dev/demoFamily'
import { buildDrive, FAMILY_ID } from '../../../test/builders'
import { pickDateTime } from '../../../test/fakes/fakeComponents'
import { renderApp } from '../../../test/renderApp'
import { renderAppWithOtherPhone } from '../../../test/renderAppWithOtherPhone'
import { fillField, pressButtons, selectState } from '../../../test/userSteps'

const NO_GOAL = { goalType: null, stateCode: null }
const PERMIT_LABEL = 'Permit issued (optional)'

async function openGoal(teen = {}, drives = []) {
    const seed = buildPhoneSeed({ teens: [{ ...SAM, ...teen }], drives })
    const view = await renderApp({ seed })
    await pressButtons(view.user, 'Menu', 'Goal')
    return { ...view, getSynced: () => view.server.getSnapshot(FAMILY_ID) }
}

describe('the list of states', () => {
    it('has the 50 states and DC', async () => {
        await openGoal(NO_GOAL)

        expect(screen.getAllByRole('radio')).toHaveLength(51)
    })

    it('narrows to the states that match', async () => {
        const { user } = await openGoal(NO_GOAL)

        await fillField(user, 'Search states', 'new ')

        expect(screen.getAllByRole('radio')).toHaveLength(4)
    })

    it('shows every state again when the search is cleared', async () => {
        const { user } = await openGoal(NO_GOAL)
        await selectState(user, 'Ohio')

        await pressButtons(user, 'Clear search')

        expect(screen.getAllByRole('radio')).toHaveLength(51)
    })

    it('offers a custom goal when no state matches', async () => {
        const { user } = await openGoal(NO_GOAL)

        await fillField(user, 'Search states', 'Ontario')

        expect(screen.getByText('No state matches')).toBeOnTheScreen()
        expect(
            screen.getByRole('button', { name: /^Custom goal/ }),
        ).toBeOnTheScreen()
    })
})

describe('the selected state', () => {
    it('shows its hours, permit age, holding period and date', async () => {
        await openGoal()

        for (const label of [
            'Total, 65 hours',
            'Night, 10 hours',
            'Bad weather, 5 hours',
            'Permit age, 16',
            'Holding period, 6 months',
            'Rules as of, October 2026',
        ]) {
            expect(screen.getByLabelText(label)).toBeOnTheScreen()
        }
    })

    it('shows its note, form and source, and the advice to confirm', async () => {
        await openGoal()

        for (const text of [
            'The night and bad-weather hours are part of the 65.',
            'Paperwork: DL-180C Parent or Guardian Certification Form',
            'Source: Insurance Institute for Highway Safety',
            'Rules change. Confirm them with your state licensing office.',
        ]) {
            expect(screen.getByText(text)).toBeOnTheScreen()
        }
    })

    it('opens the state’s website', async () => {
        const { user, services } = await openGoal()

        await user.press(
            screen.getByRole('link', { name: 'Open the state’s website' }),
        )

        expect(services.linkOpener.openedUrls).toEqual([
            expect.stringMatching(/^https:.*pa\.gov/),
        ])
    })

    it('says when there is no minimum', async () => {
        await openGoal({ stateCode: 'AR' })

        expect(screen.getByText('No minimum hours')).toBeOnTheScreen()
    })

    it('uses the hours of the chosen variant', async () => {
        const { user } = await openGoal({ stateCode: 'OR' })

        await user.press(
            screen.getByRole('radio', { name: /driver education/ }),
        )
        await pressButtons(user, 'Use this goal')

        expect(
            screen.getByRole('button', { name: /^0\.0 of 50 hours/ }),
        ).toBeOnTheScreen()
    })
})

describe('the permit date', () => {
    it('is saved with the goal', async () => {
        const { user, getSynced } = await openGoal()

        await pickDateTime(user, PERMIT_LABEL, '2026-10-18')
        await pressButtons(user, 'Use this goal')

        expect(getSynced().teens).toMatchObject([{ permitDate: '2026-10-18' }])
    })

    it('cannot be in the future', async () => {
        const { user } = await openGoal()

        await pickDateTime(user, PERMIT_LABEL, '2027-01-11')

        expect(
            screen.getByText('The permit date can’t be in the future'),
        ).toBeOnTheScreen()
        expect(
            screen.getByRole('button', { name: 'Use this goal' }),
        ).toBeDisabled()
    })

    it('can be cleared', async () => {
        const { user, getSynced } = await openGoal({ permitDate: '2026-10-18' })

        await pressButtons(user, 'Clear permit date', 'Use this goal')

        expect(getSynced().teens).toMatchObject([{ permitDate: null }])
    })
})

describe('changing the goal', () => {
    it('keeps every drive as it was', async () => {
        const drive = buildDrive({ minutes: 90 })
        const { user, getSynced } = await openGoal({}, [drive])

        await selectState(user, 'Ohio')
        await pressButtons(user, 'Use this goal')

        expect(
            screen.getByRole('button', { name: /^1\.5 of 50 hours/ }),
        ).toBeOnTheScreen()
        expect(getSynced().drives).toEqual([drive])
    })

    it('asks before dropping an unsaved choice', async () => {
        const { user } = await openGoal()
        await selectState(user, 'Ohio')

        await pressButtons(user, 'Back')

        expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
    })

    it('keeps what another phone changed meanwhile', async () => {
        const { user, server, changeOnOtherPhone } =
            await renderAppWithOtherPhone({ path: '/goal' })
        await selectState(user, 'Ohio')
        await changeOnOtherPhone(({ actions }) =>
            actions.updateTeen(SAM.id, { permitDate: '2026-10-18' }),
        )

        await pressButtons(user, 'Use this goal')

        expect(server.getSnapshot(FAMILY_ID).teens).toMatchObject([
            { stateCode: 'OH', permitDate: '2026-10-18' },
        ])
    })

    it('says when another phone has removed the teen', async () => {
        const { changeOnOtherPhone } = await renderAppWithOtherPhone({
            path: `/goal?teenId=${SAM.id}`,
        })

        await changeOnOtherPhone(({ actions }) => actions.removeTeen(SAM.id))

        expect(screen.getByText('This teen was removed')).toBeOnTheScreen()
    })
})

describe('Custom goal', () => {
    it.each([
        ['12.5', /^0\.0 of 12\.5 hours/],
        ['12,5', /^0\.0 of 12\.5 hours/],
        [' 40 ', /^0\.0 of 40 hours/],
    ])('accepts a total typed as "%s"', async (text, expectedName) => {
        const { user } = await openGoal()
        await pressButtons(user, /^Custom goal/)

        await fillField(user, 'Total hours', text)
        await pressButtons(user, 'Use this goal')

        expect(
            screen.getByRole('button', { name: expectedName }),
        ).toBeOnTheScreen()
    })

    it.each([
        ['', '', 'Enter the total hours'],
        ['abc', '', 'Enter hours as a number, like 12.5 or 12:30'],
        ['10', '11', 'Night hours can’t be more than the total'],
    ])(
        'names the problem with total "%s" and night "%s"',
        async (total, night, expectedError) => {
            const { user } = await openGoal()
            await pressButtons(user, /^Custom goal/)

            await fillField(user, 'Total hours', total)
            await fillField(user, 'Night hours', night)
            await pressButtons(user, 'Use this goal')

            expect(screen.getByText(expectedError)).toBeOnTheScreen()
        },
    )

    it('leads to Home although a state was selected first', async () => {
        const { user, getPathname } = await openGoal()
        await selectState(user, 'Ohio')
        await pressButtons(user, /^Custom goal/)

        await fillField(user, 'Total hours', '40')
        await pressButtons(user, 'Use this goal')

        expect(getPathname()).toBe('/')
    })
})

describe('Earlier hours', () => {
    it('adds to the hours of the drives', async () => {
        const { user } = await openGoal({}, [buildDrive({ minutes: 30 })])
        await pressButtons(user, /^Earlier hours/)

        await fillField(user, 'Total hours', '22')
        await fillField(user, 'Night hours', '4')
        await pressButtons(user, 'Save', 'Back')

        expect(
            screen.getByRole('button', { name: /^22\.5 of 65 hours/ }),
        ).toBeOnTheScreen()
        expect(
            screen.getByLabelText(/^Night: 4\.0 of 10 hours/),
        ).toBeOnTheScreen()
    })

    it('spells out a decimal as hours and minutes', async () => {
        const { user } = await openGoal()
        await pressButtons(user, /^Earlier hours/)

        await fillField(user, 'Total hours', '12.30')

        expect(screen.getByText('12 hours 18 minutes')).toBeOnTheScreen()
    })

    it('opens with the saved hours', async () => {
        const { user } = await openGoal({ priorMinutes: 750 })

        await pressButtons(user, 'Earlier hours, 12 h 30 min')

        expect(screen.getByLabelText('Total hours')).toHaveDisplayValue('12.5')
    })

    it('refuses bad weather above the total', async () => {
        const { user } = await openGoal({ priorMinutes: 60 })
        await pressButtons(user, /^Earlier hours/)

        await fillField(user, 'Bad-weather hours', '2')
        await pressButtons(user, 'Save')

        expect(
            screen.getByText('Bad-weather hours can’t be more than the total'),
        ).toBeOnTheScreen()
    })
})
