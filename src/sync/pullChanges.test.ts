import { createTestFamily, openTestClient } from '../../test/testClient'
import { selectSelectedTeen } from '../store/selectors'

/** Dana's phone, and one that has just joined her family and shows Sam. */
async function joinFamily(role) {
    const family = createTestFamily()
    const dana = await family.openPhone()
    const phone = await openTestClient({ fetch: family.server.fetch })
    await phone.actions.joinFamily({ code: 'KWRTBM', name: 'Pat', role })
    await phone.pullChanges()
    return { dana, phone }
}

it.each(['adult', 'teen'])(
    'keeps the teen on screen when another phone adds one, for role %s',
    async (role) => {
        const { dana, phone } = await joinFamily(role)
        dana.actions.addTeen('Riley')
        await dana.syncOnce()

        await phone.pullChanges()

        expect(selectSelectedTeen(phone.getState()).name).toBe('Sam')
    },
)

it('opens a teen’s own log when another phone links it', async () => {
    const { dana, phone } = await joinFamily('teen')
    const { teenId } = dana.actions.addTeen('Zoe')
    dana.actions.linkTeen(teenId, phone.getState().session.memberId)
    await dana.syncOnce()

    await phone.pullChanges()

    expect(selectSelectedTeen(phone.getState()).name).toBe('Zoe')
})
