import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, it } from 'vitest'
import { buildDrive, getTimeFromNow, NEWER_TIME } from '../../test/builders.ts'
import { copyRows } from '../../test/copyRows.ts'
import { createFamily, getOutcome, joinFamily } from '../../test/testPhone.ts'
import { setUpTestServer } from '../../test/testServer.ts'

const server = setUpTestServer()
let phone

beforeEach(async () => {
    phone = await createFamily(server)
})

describe('refusing a drive', () => {
    it.each([
        [
            { minutes: 31 },
            'minutes: Must equal the whole minutes from start to end',
        ],
        [{ nightMinutes: 31 }, 'nightMinutes: Must not exceed minutes'],
        [{ end: null }, 'end: Required when status is done'],
        [
            { end: '2025-06-01T09:00:59.000Z', minutes: 0 },
            'end: Must be at least 1 minute after start',
        ],
        [{ end: '2025-06-01T21:01:00.000Z', minutes: 721 }, 'minutes: Too big'],
        [
            { start: '0000-06-01T09:00:00.000Z' },
            'start: Expected a year from 1900 to 2199',
        ],
        [{ note: 'a'.repeat(201) }, 'note: Too big'],
        [{ note: 'a\0b' }, 'note: Must not contain U+0000'],
        [{ timeZone: 'Mars/Olympus' }, 'timeZone: Expected an IANA time zone'],
        [{ lat: 91 }, 'lat: Too big'],
    ])('names the invalid field: %$', async (fields, expectedMessage) => {
        const reply = await phone.put('drives', buildDrive(phone, fields))

        expect(getOutcome(reply)).toBe('400 invalid_request')
        expect(reply.body.message).toContain(expectedMessage)
    })

    it('refuses an ID that differs from the path', async () => {
        const reply = await phone.request(
            'PUT',
            `/drives/${randomUUID()}`,
            buildDrive(phone),
        )

        expect(getOutcome(reply)).toBe('400 invalid_request')
    })

    it.each(['teenId', 'supervisorId'])(
        'answers parent_missing for an unknown %s',
        async (field) => {
            const reply = await phone.put(
                'drives',
                buildDrive(phone, { [field]: randomUUID() }),
            )

            expect(getOutcome(reply)).toBe('409 parent_missing')
        },
    )

    it('refuses a teen as supervisor', async () => {
        const teenPhone = await joinFamily(phone, { name: 'Sam', role: 'teen' })

        const reply = await phone.put('drives', buildDrive(teenPhone))

        expect(getOutcome(reply)).toBe('400 supervisor_not_adult')
    })

    it.each([
        [23, '200'],
        [25, '400 drive_in_future'],
    ])(
        'answers an end %i hours ahead with %s',
        async (hours, expectedOutcome) => {
            const end = getTimeFromNow(hours * 3600)
            const start = new Date(Date.parse(end) - 30 * 60_000).toISOString()

            const reply = await phone.put(
                'drives',
                buildDrive(phone, { start, end }),
            )

            expect(getOutcome(reply)).toBe(expectedOutcome)
        },
    )
})

describe('the drive limit', () => {
    let drive

    beforeEach(async () => {
        drive = buildDrive(phone)
        await phone.put('drives', drive)
        await copyRows(server.databaseUrl, {
            table: 'drives',
            familyId: phone.familyId,
            copyCount: 4998,
        })
    })

    it('accepts only one of two concurrent drives after 4,999', async () => {
        const replies = await Promise.all([
            phone.put('drives', buildDrive(phone)),
            phone.put('drives', buildDrive(phone)),
        ])

        expect(replies.map(getOutcome)).toEqual(
            expect.arrayContaining(['200', '409 drive_limit']),
        )
    })

    it('still accepts an edit at the limit', async () => {
        await phone.put('drives', buildDrive(phone))

        const reply = await phone.put('drives', {
            ...drive,
            rain: true,
            updatedAt: NEWER_TIME,
        })

        expect(reply.body.rain).toBe(true)
    })
})
