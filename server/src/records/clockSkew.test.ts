import { describe, expect, it } from 'vitest'
import {
    buildDrive,
    buildMember,
    buildSkillTick,
    buildTeen,
    getTimeFromNow,
} from '../../test/builders.ts'
import { createFamily, getOutcome } from '../../test/testPhone.ts'
import { setUpTestServer } from '../../test/testServer.ts'

const server = setUpTestServer()

describe.each([
    ['members', (_phone, updatedAt) => buildMember({ updatedAt })],
    ['teens', (_phone, updatedAt) => buildTeen({ updatedAt })],
    ['drives', (phone, updatedAt) => buildDrive(phone, { updatedAt })],
    ['skillticks', (phone, at) => buildSkillTick(phone, { at })],
])('%s', (resource, buildRecord) => {
    it('accepts a timestamp 59 seconds ahead', async () => {
        const phone = await createFamily(server)

        const reply = await phone.put(
            resource,
            buildRecord(phone, getTimeFromNow(59)),
        )

        expect(getOutcome(reply)).toBe('200')
    })

    it('refuses a timestamp 2 minutes ahead, and gives the server time', async () => {
        const phone = await createFamily(server)

        const reply = await phone.put(
            resource,
            buildRecord(phone, getTimeFromNow(120)),
        )

        expect(reply).toMatchObject({
            status: 409,
            body: {
                code: 'clock_skew',
                serverTime: expect.stringMatching(/\.\d{3}Z$/),
            },
        })
    })
})
