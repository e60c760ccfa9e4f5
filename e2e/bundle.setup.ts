import { expect, test } from '@playwright/test'

const COLD_BUNDLE_TIMEOUT_MS = 600_000

// Metro compiles on the first request, which would use up a test's timeout.
test('compiles the browser bundle', async ({ page }) => {
    test.setTimeout(COLD_BUNDLE_TIMEOUT_MS)

    await page.goto('/')

    await expect(
        page.getByRole('button', { name: 'Create family' }),
    ).toBeVisible()
})
