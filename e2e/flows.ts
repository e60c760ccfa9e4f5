import { expect, type Page } from '@playwright/test'

import type { OpenPhone } from './fixtures'

interface Joiner {
    name?: string
    role?: 'Adult' | 'Teen'
}

export function getButton(page: Page, name: string | RegExp) {
    return page.getByRole('button', { name, exact: true })
}

export async function pressButton(page: Page, name: string | RegExp) {
    await getButton(page, name).click()
}

export async function openTab(page: Page, name: string) {
    await page.getByRole('tab', { name }).click()
}

/** From the Goal screen to Home. */
async function chooseState(page: Page, state: string) {
    await page.getByRole('searchbox').fill(state)
    await page.getByRole('radio', { name: new RegExp(`^${state},`) }).click()
    await pressButton(page, 'Use this goal')
    await expect(getButton(page, 'Start drive')).toBeVisible()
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
    await expect(getButton(page, /Not synced/)).toHaveCount(0)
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

/** Dana creates the family, and Luis joins it with the code in lowercase. Both end on Home. */
export async function openTwoPhones(openPhone: OpenPhone) {
    const [danaPhone, luisPhone] = await Promise.all([openPhone(), openPhone()])
    const code = await createFamily(danaPhone)
    await joinFamily(luisPhone, code.toLowerCase())
    return { danaPhone, luisPhone, code }
}

/** From any tab to Home, which then shows the new teen. */
export async function addTeen(page: Page, name: string, state: string) {
    await openTab(page, 'Family')
    await pressButton(page, 'Add teen')
    await page.getByRole('textbox', { name: 'Teen’s name' }).fill(name)
    await pressButton(page, 'Add')
    await chooseState(page, state)
}

/** Sets the date or time field that has this label. */
export async function pickDateTime(page: Page, label: string, value: string) {
    await pressButton(page, new RegExp(`^${label},`))
    await page.getByLabel(label, { exact: true }).fill(value)
    await pressButton(page, 'OK')
}

/** Fields that are left out keep the form's suggestion, the 30 minutes before now. */
export async function addDrive(
    page: Page,
    valuesByLabel: Record<string, string> = {},
) {
    await pressButton(page, 'Add drive')
    for (const [label, value] of Object.entries(valuesByLabel))
        await pickDateTime(page, label, value)
    await pressButton(page, 'Save')
}
