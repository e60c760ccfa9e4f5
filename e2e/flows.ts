import { expect, type Page } from '@playwright/test'

interface Joiner {
    name?: string
    role?: 'Adult' | 'Teen'
}

export async function pressButton(page: Page, name: string | RegExp) {
    await page.getByRole('button', { name, exact: true }).click()
}

export async function openTab(page: Page, name: string) {
    await page.getByRole('tab', { name }).click()
}

/** From the Goal screen to Home. */
export async function chooseState(page: Page, state: string) {
    await page.getByRole('searchbox').fill(state)
    await page.getByRole('radio', { name: new RegExp(`^${state},`) }).click()
    await pressButton(page, 'Use this goal')
    await expect(
        page.getByRole('button', { name: 'Start drive' }),
    ).toBeVisible()
}

/** Opens the Family tab and waits for the code. */
export async function getFamilyCode(page: Page) {
    await openTab(page, 'Family')
    return page.getByLabel(/^[A-Z]( [A-Z]){5}$/).innerText()
}

/** From Welcome to Home, as an adult. Returns the family code. */
export async function createFamily(
    page: Page,
    { name = 'Dana', teenName = 'Sam', state = 'Pennsylvania' } = {},
) {
    await pressButton(page, 'Create family')
    await page.getByRole('textbox', { name: 'Your name' }).fill(name)
    await page.getByRole('textbox', { name: 'Teen’s name' }).fill(teenName)
    await pressButton(page, 'Continue')
    await chooseState(page, state)
    const code = await getFamilyCode(page)
    await expect(page.getByRole('button', { name: /Not synced/ })).toHaveCount(
        0,
    )
    await openTab(page, 'Home')
    return code
}

export async function submitJoinForm(
    page: Page,
    code: string,
    { name = 'Luis', role = 'Adult' }: Joiner = {},
) {
    await page.getByRole('textbox', { name: 'Family code' }).fill(code)
    await page.getByRole('textbox', { name: 'Your name' }).fill(name)
    await page.getByRole('radio', { name: role }).click()
    await pressButton(page, 'Join')
}

/** From Welcome to Home. */
export async function joinFamily(page: Page, code: string, joiner?: Joiner) {
    await pressButton(page, 'Join with code')
    await submitJoinForm(page, code, joiner)
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible()
}
