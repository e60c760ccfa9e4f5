import type { Locator } from '@playwright/test'

const STEP_COUNT = 10
const STEP_PX = 20

/** Drags with a finger, because a mouse drag ends in a click. */
export async function swipeLeft(row: Locator) {
    const page = row.page()
    const devTools = await page.context().newCDPSession(page)
    await row.scrollIntoViewIfNeeded()
    const { x, y } = await row.evaluate((element) => {
        const { right, top, height } = element.getBoundingClientRect()
        return { x: right - 20, y: top + height / 2 }
    })

    for (let step = 0; step <= STEP_COUNT; step += 1) {
        await devTools.send('Input.dispatchTouchEvent', {
            type: step === 0 ? 'touchStart' : 'touchMove',
            touchPoints: [{ x: x - step * STEP_PX, y }],
        })
    }
    await devTools.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
    })
}
