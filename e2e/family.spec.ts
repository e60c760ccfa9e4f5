import { expect, test } from './fixtures'
import { createFamily, joinFamily, openTab } from './flows'

test('acceptance check 2: a phone that joins with the code in lowercase lists the same members', async ({
    openPhone,
}) => {
    const phoneA = await openPhone()
    const phoneB = await openPhone()
    const code = await createFamily(phoneA)
    await joinFamily(phoneB, code.toLowerCase())
    await openTab(phoneB, 'Family')
    await expect(
        phoneB.getByRole('button', { name: 'Dana, Adult' }),
    ).toBeVisible()
})
