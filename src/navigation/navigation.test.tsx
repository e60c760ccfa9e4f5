import { screen } from '@testing-library/react-native'

import { buildPhoneSeed, RILEY, SAM } from '../../dev/demoFamily'
import { renderApp } from '../../test/renderApp'
import { openTab } from '../../test/userSteps'

describe('launch', () => {
    it('opens Welcome on a fresh install', async () => {
        const { getPathname } = await renderApp()

        expect(getPathname()).toBe('/welcome')
    })

    it('opens Home when the phone has a family', async () => {
        const { getPathname } = await renderApp({ seed: buildPhoneSeed() })

        expect(getPathname()).toBe('/')
    })

    it('leads from an unknown link to Home', async () => {
        const { user, getPathname } = await renderApp({
            seed: buildPhoneSeed(),
            path: '/missing',
        })

        await user.press(screen.getByRole('button', { name: 'Go to Home' }))

        expect(getPathname()).toBe('/')
    })
})

describe('tabs and drawer', () => {
    it.each([
        ['Log', '/log'],
        ['Skills', '/skills'],
        ['Family', '/family'],
    ])('opens the %s tab', async (label, expectedPath) => {
        const { user, getPathname } = await renderApp({
            seed: buildPhoneSeed(),
        })

        await openTab(user, label)

        expect(getPathname()).toBe(expectedPath)
    })

    it.each([
        ['Goal', '/goal'],
        ['Progress', '/progress'],
        ['Form totals', '/form-totals'],
        ['Recently deleted', '/recently-deleted'],
        ['Settings', '/settings'],
        ['Privacy', '/privacy'],
        ['Licenses', '/licenses'],
    ])('opens %s from the menu', async (label, expectedPath) => {
        const { user, getPathname } = await renderApp({
            seed: buildPhoneSeed(),
        })

        await user.press(screen.getByRole('button', { name: 'Menu' }))
        await user.press(screen.getByRole('button', { name: label }))

        expect(getPathname()).toBe(expectedPath)
    })
})

describe('teen switcher', () => {
    it('keeps the chosen teen after a restart', async () => {
        const { user, restartApp } = await renderApp({
            seed: buildPhoneSeed({ teens: [SAM, RILEY] }),
        })
        await user.press(
            screen.getByRole('button', { name: 'Riley, switch teen' }),
        )
        await user.press(screen.getByRole('radio', { name: 'Sam' }))

        await restartApp()

        expect(
            screen.getByRole('button', { name: 'Sam, switch teen' }),
        ).toBeOnTheScreen()
    })
})
