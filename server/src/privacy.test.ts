import { hash } from 'node:crypto'
import { sql } from 'drizzle-orm'
import { beforeAll, describe, expect, it } from 'vitest'
import { buildDrive } from '../test/builders.ts'
import { buildMemberRequests } from '../test/routeRequests.ts'
import { runSql } from '../test/testDatabase.ts'
import { createFamily, joinFamily } from '../test/testPhone.ts'
import { setUpTestServer } from '../test/testServer.ts'
import { createLogger } from './logger.ts'

const NOTE = 'Stalled outside the library'

const server = setUpTestServer()

describe('after calls to every route, valid and invalid', () => {
    let owner
    let phone
    let replyText

    beforeAll(async () => {
        owner = await createFamily(server)
        phone = await joinFamily(owner, { name: 'Leopold' })
        const { leaveFamily, deleteFamily, ...requests } =
            buildMemberRequests(owner)
        const replies = [
            await owner.create(),
            await phone.join(owner.code),
            await phone.join('OOOOOO'),
            await phone.put('drives', buildDrive(phone, { note: NOTE })),
            await phone.put(
                'drives',
                buildDrive(phone, { note: NOTE, minutes: 1 }),
            ),
            await phone.request('GET', `/${owner.code}?name=Leopold`),
        ]
        for (const request of [
            ...Object.values(requests),
            leaveFamily,
            deleteFamily,
        ]) {
            replies.push(await phone.request(...request))
        }
        replyText = JSON.stringify(replies)
    })

    function listDeviceSecrets() {
        return [owner, phone].flatMap(({ deviceId }) => [
            deviceId,
            hash('sha256', deviceId),
        ])
    }

    it('no reply holds a device ID or its hash', () => {
        expect(
            listDeviceSecrets().filter((secret) => replyText.includes(secret)),
        ).toEqual([])
    })

    it('no log line holds a device ID, name, code, note or position', () => {
        const secrets = [
            ...listDeviceSecrets(),
            'Dana',
            'Leopold',
            'Sam',
            'Grandpa',
            owner.code,
            NOTE,
            '-97.7',
        ]
        const logText = server.logLines.join('')

        expect(secrets.filter((secret) => logText.includes(secret))).toEqual([])
    })

    it('the log names the route, status and error code', () => {
        expect(server.logLines.map((line) => JSON.parse(line))).toContainEqual(
            expect.objectContaining({
                method: 'PUT',
                route: '/drives/:id',
                status: 400,
                errorCode: 'invalid_request',
            }),
        )
    })
})

it('stores a device ID as its SHA-256', async () => {
    const { familyId, deviceId } = await createFamily(server)

    const rows = await runSql(
        server.databaseUrl,
        'select device_hash from members where family_id = $1',
        [familyId],
    )

    expect(rows).toEqual([{ device_hash: hash('sha256', deviceId) }])
})

it("logs a failed query's SQLSTATE without its parameters", async () => {
    const multilineNote = `First line\n    at ${NOTE}`
    const error = await server.dependencies.database.orm
        .execute(sql`select ${multilineNote}::integer`)
        .catch((queryError) => queryError)
    let logLine

    createLogger('error', { write: (line) => (logLine = line) }).error(
        { error },
        'request failed',
    )

    expect(JSON.parse(logLine).error.cause.code).toBe('22P02')
    expect(logLine).not.toContain(NOTE)
})
