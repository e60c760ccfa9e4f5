import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'

import { MEMBER_ID } from '../../builders'
import { LEE_ID } from '../../testClient'
import { SERVERS, setUpServer } from './servers'

describe.each(SERVERS)('%s', (_name, startServer) => {
    const { connectDevice, createFamily } = setUpServer(startServer)

    describe('creating a family', () => {
        it('issues six letters without I or O', async () => {
            expect((await createFamily()).code).toMatch(/^[A-HJ-NP-Z]{6}$/)
        })

        it('answers a repeat with the same code', async () => {
            const { dana, input, code } = await createFamily()

            expect((await dana.createFamily(input)).data.family.code).toBe(code)
        })

        it('refuses a repeat from another device', async () => {
            const { familyId, input } = await createFamily()

            expect(
                (await connectDevice(familyId).createFamily(input)).code,
            ).toBe('family_exists')
        })
    })

    describe('joining', () => {
        it('accepts the code in lowercase', async () => {
            const { join, code } = await createFamily()

            const { result } = await join({ code: code.toLowerCase() })

            expect(result.data.member).toMatchObject({
                id: LEE_ID,
                active: true,
                hasDevice: true,
            })
        })

        it.each([
            ['code_not_found', { code: 'IIIIII' }],
            ['member_exists', { name: 'dana' }],
            ['different_family', { expectedFamilyId: randomUUID() }],
        ])('is refused with %s', async (errorCode, fields) => {
            const { join } = await createFamily()

            expect((await join(fields)).result.code).toBe(errorCode)
        })

        it('answers a repeat with the same member', async () => {
            const { join } = await createFamily()
            const { device } = await join()

            const { result } = await join({ memberId: randomUUID() }, device)

            expect(result.data.member.id).toBe(LEE_ID)
        })

        it('moves a member to the new device and ends the old one’s access', async () => {
            const { join, dana } = await createFamily()

            const { result } = await join({
                name: 'Dana',
                replacesExistingMember: true,
            })

            expect(result.data.member.id).toBe(MEMBER_ID)
            expect((await dana.getChanges({})).code).toBe('unknown_device')
        })

        it('reactivates a member who left', async () => {
            const { join } = await createFamily()
            await (await join()).device.leaveFamily()

            const { result } = await join({ memberId: randomUUID() })

            expect(result.data.member).toMatchObject({
                id: LEE_ID,
                active: true,
            })
        })
    })

    describe('access', () => {
        it('ends for a removed member, and the code changes', async () => {
            const { dana, join, code } = await createFamily()
            const { device } = await join()

            const result = await dana.removeMember(LEE_ID)

            expect(result.data.code).not.toBe(code)
            expect((await device.getChanges({})).code).toBe('member_inactive')
        })

        it('accepts a repeated leave', async () => {
            const { device } = await (await createFamily()).join()
            await device.leaveFamily()

            expect((await device.leaveFamily()).isOk).toBe(true)
        })

        it('keeps the last adult from leaving', async () => {
            const { dana } = await createFamily()

            expect((await dana.leaveFamily()).code).toBe('last_adult')
        })

        it.each(['replaceCode', 'removeMember', 'deleteFamily'])(
            'refuses %s to a teen',
            async (methodName) => {
                const { device } = await (
                    await createFamily()
                ).join({ role: 'teen' })

                expect((await device[methodName](MEMBER_ID)).code).toBe(
                    'adults_only',
                )
            },
        )

        it('keeps a family that has another adult from being deleted', async () => {
            const { dana, join } = await createFamily()
            await join()

            expect((await dana.deleteFamily()).code).toBe('other_adults_remain')
        })

        it('ends with the family', async () => {
            const { dana } = await createFamily()

            await dana.deleteFamily()

            expect((await dana.getChanges({})).code).toBe('unknown_device')
        })
    })
})
