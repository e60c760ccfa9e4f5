import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'

import {
    buildDrive,
    buildMember,
    buildSkillTick,
    MEMBER_ID,
} from '../../builders'
import { LEE_ID } from '../../testClient'
import { SERVERS, setUpServer } from './servers'

const EARLIER = '2026-01-01T00:00:00.000Z'
const LATER = '2026-01-02T00:00:00.000Z'
const START = '2025-12-01T15:00Z'

describe.each(SERVERS)('%s', (_name, startServer) => {
    const { createFamily } = setUpServer(startServer)

    describe('changes', () => {
        it.each([undefined, 'unknown'])(
            'are a full snapshot for the cursor %s',
            async (since) => {
                const { getChanges } = await createFamily()

                expect(await getChanges({ since })).toMatchObject({
                    isFullSnapshot: true,
                    teens: [{ name: 'Sam' }],
                })
            },
        )

        it('hold only what was written after the cursor', async () => {
            const { dana, getChanges } = await createFamily()
            const { cursor } = await getChanges()

            await dana.putSkillTick(buildSkillTick())

            expect(await getChanges({ since: cursor })).toMatchObject({
                isFullSnapshot: false,
                teens: [],
                skillTicks: [{ skillKey: 'parallel-parking' }],
            })
        })

        it('answer an open poll when a drive is written', async () => {
            const { dana, getChanges } = await createFamily()
            const poll = getChanges({
                since: (await getChanges()).cursor,
                timeoutSeconds: 25,
            })

            await dana.putDrive(buildDrive({ start: START }))

            expect((await poll).drives).toHaveLength(1)
        })

        it('keep the cursor when the timeout passes', async () => {
            const { getChanges } = await createFamily()
            const { cursor } = await getChanges()

            expect(
                (await getChanges({ since: cursor, timeoutSeconds: 0.05 }))
                    .cursor,
            ).toBe(cursor)
        })
    })

    describe('writing a record', () => {
        const RUNNING = { status: 'running' }
        const DISCARDED = { status: 'running', deleted: true }

        it.each([
            [
                'a later version',
                'second',
                { updatedAt: EARLIER },
                { updatedAt: LATER },
            ],
            [
                'an earlier version',
                'first',
                { updatedAt: LATER },
                { updatedAt: EARLIER },
            ],
            ['a tie', 'first', { updatedAt: LATER }, { updatedAt: LATER }],
            [
                'running after ended',
                'first',
                { updatedAt: EARLIER },
                { ...RUNNING, updatedAt: LATER },
            ],
            [
                'discarded after ended',
                'first',
                { updatedAt: EARLIER },
                { ...DISCARDED, updatedAt: LATER },
            ],
            [
                'ended after discarded',
                'second',
                { ...DISCARDED, updatedAt: LATER },
                { updatedAt: EARLIER },
            ],
            [
                'running after discarded',
                'first',
                { ...DISCARDED, updatedAt: EARLIER },
                { ...RUNNING, updatedAt: LATER },
            ],
        ])(
            'of %s keeps the %s',
            async (_case, expectedNote, firstFields, secondFields) => {
                const { dana, getChanges } = await createFamily()
                const first = buildDrive({
                    ...firstFields,
                    start: START,
                    note: 'first',
                })
                await dana.putDrive(first)

                await dana.putDrive(
                    buildDrive({
                        ...secondFields,
                        id: first.id,
                        start: START,
                        note: 'second',
                    }),
                )

                expect((await getChanges()).drives).toMatchObject([
                    { note: expectedNote },
                ])
            },
        )

        it('sets the family and the authors of a drive', async () => {
            const { familyId, dana, join } = await createFamily()
            const drive = buildDrive({
                start: START,
                updatedAt: EARLIER,
                createdBy: randomUUID(),
            })
            await dana.putDrive(drive)

            const result = await (
                await join()
            ).device.putDrive({ ...drive, updatedAt: LATER })

            expect(result.data).toMatchObject({
                familyId,
                createdBy: MEMBER_ID,
                updatedBy: LEE_ID,
            })
        })

        it.each([
            ['parent_missing', { teenId: randomUUID() }],
            ['parent_missing', { supervisorId: randomUUID() }],
            ['supervisor_not_adult', { supervisorId: LEE_ID }],
            ['clock_skew', { updatedAt: '2199-01-01T00:00:00.000Z' }],
        ])('is refused with %s', async (errorCode, fields) => {
            const { dana, join } = await createFamily()
            await join({ role: 'teen' })

            expect(
                (await dana.putDrive(buildDrive({ ...fields, start: START })))
                    .code,
            ).toBe(errorCode)
        })

        it('adds a member without a device', async () => {
            const { dana } = await createFamily()

            const result = await dana.putMember(
                buildMember({ id: LEE_ID, hasDevice: true }),
            )

            expect(result.data.hasDevice).toBe(false)
        })

        it('changes only the name of an existing member', async () => {
            const { dana } = await createFamily()
            const updatedAt = new Date(Date.now() + 1000).toISOString()

            const result = await dana.putMember(
                buildMember({
                    name: 'Dee',
                    role: 'teen',
                    active: false,
                    updatedAt,
                }),
            )

            expect(result.data).toMatchObject({
                name: 'Dee',
                role: 'adult',
                active: true,
            })
        })
    })
})
