import { expect, it, onTestFinished } from 'vitest'

import { openTestClient } from '../testClient'
import { startRealServer } from './realServer'

/** Two phones of one family that poll and push by themselves. */
async function startPhones() {
    const server = await startRealServer()
    const dana = await openTestClient({ fetch: server.fetch })
    const lee = await openTestClient({ fetch: server.fetch })
    dana.scheduler.start()
    lee.scheduler.start()
    onTestFinished(async () => {
        dana.scheduler.stop()
        lee.scheduler.stop()
        await server.stop()
    })

    const { teenId } = dana.actions.createFamily({
        name: 'Dana',
        role: 'adult',
        teenName: 'Sam',
    })
    await expect.poll(() => dana.getState().cursor).not.toBeNull()
    const { code, memberId } = dana.getState().session
    await lee.actions.joinFamily({ code, name: 'Lee', role: 'adult' })
    const addDrive = () =>
        dana.saveDriveForm(dana.actions.createDriveDraft(teenId, memberId))
    return { server, dana, lee, teenId, addDrive }
}

it('delivers a drive to the other phone', async () => {
    const { lee, teenId, addDrive } = await startPhones()

    addDrive()

    await expect.poll(() => lee.listDrives(teenId)).toHaveLength(1)
})

it('keeps delivering after the server restarts', async () => {
    const { server, lee, teenId, addDrive } = await startPhones()
    await server.restart()

    addDrive()

    await expect.poll(() => lee.listDrives(teenId)).toHaveLength(1)
})

it('tells a removed phone that its access has ended', async () => {
    const { dana, lee } = await startPhones()

    await dana.actions.removeMember(lee.getState().session.memberId)

    await expect.poll(() => lee.getState().session.hasAccessEnded).toBe(true)
})
