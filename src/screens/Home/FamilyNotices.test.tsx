import { screen } from '@testing-library/react-native'

import {
    buildPhoneSeed,
    DANA,
    GRANDPA_JOE,
    LUIS,
} from '../../../dev/demoFamily'
import { buildDrive } from '../../../test/builders'
import { renderApp } from '../../../test/renderApp'
import { renderAppWithOtherPhone } from '../../../test/renderAppWithOtherPhone'
import { pressButtons } from '../../../test/userSteps'

function openHome(seed) {
    return renderApp({ seed: buildPhoneSeed(seed) })
}

describe('the join notice', () => {
    async function letNinaJoin() {
        const view = await renderAppWithOtherPhone()
        await view.changeOnOtherPhone(async ({ actions }) => {
            await actions.leaveFamily()
            await actions.joinFamily({
                code: 'KTRMWD',
                name: 'Nina',
                role: 'adult',
            })
        })
        return view
    }

    it('names the new member on Home', async () => {
        await letNinaJoin()

        expect(screen.getByText('Nina joined the family')).toBeOnTheScreen()
    })

    it('stays dismissed after a restart', async () => {
        const { user, restartApp } = await letNinaJoin()

        await pressButtons(user, 'OK')
        await restartApp()

        expect(screen.queryByText('Nina joined the family')).toBeNull()
    })
})

describe('the prompt to save the code', () => {
    const PROMPT = 'Save your family code: KTRMWD'
    const drives = [buildDrive()]

    it('appears after the first drive of a family with one phone', async () => {
        await openHome({ drives, members: [DANA, GRANDPA_JOE] })

        expect(screen.getByText(PROMPT)).toBeOnTheScreen()
    })

    it.each([
        ['before the first drive', {}],
        ['with a second phone', { drives, members: [DANA, LUIS] }],
    ])('does not appear %s', async (_condition, seed) => {
        await openHome(seed)

        expect(screen.queryByText(PROMPT)).toBeNull()
    })

    it.each(['Share code', 'I’ve saved it'])(
        'does not return after "%s"',
        async (label) => {
            const { user, restartApp } = await openHome({ drives })

            await pressButtons(user, label)
            await restartApp()

            expect(screen.queryByText(PROMPT)).toBeNull()
        },
    )

    it('stays when sharing fails', async () => {
        const { user, services } = await openHome({ drives })
        services.exporter.isFailing = true

        await pressButtons(user, 'Share code')

        expect(screen.getByText(PROMPT)).toBeOnTheScreen()
    })
})
