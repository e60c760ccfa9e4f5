import { beforeEach, describe, expect, it } from 'vitest'
import { runSql } from '../../test/testDatabase.ts'
import { createFamily, getOutcome, TestPhone } from '../../test/testPhone.ts'
import {
    setUpIsolatedDatabase,
    startTestServer,
} from '../../test/testServer.ts'
import { startServerProcess } from '../../test/serverProcess.ts'

// Documentation addresses (RFC 5737 and 3849), used only as header text.
const ADDRESS = '192.0.2.1'
const OTHER_ADDRESS = '192.0.2.2'
const UNKNOWN_CODE = 'OOOOOO'

const database = setUpIsolatedDatabase()

/** The production limits, behind a proxy on loopback. */
function getSettings(settings) {
    return {
        DATABASE_URL: database.url,
        JOIN_FAILURES_PER_HOUR: '',
        FAMILIES_PER_HOUR: '',
        TRUSTED_PROXIES: 'loopback',
        ...settings,
    }
}

let server

beforeEach(async () => {
    server = await startTestServer(getSettings())
    await runSql(database.url, 'delete from rate_limits')
    return () => server.stop()
})

function createPhone(address, { url } = server) {
    return Object.assign(new TestPhone(url), {
        extraHeaders: { 'X-Forwarded-For': address },
    })
}

async function countOutcomes(count, sendRequest) {
    const replies = await Promise.all(
        Array.from({ length: count }, (_, index) => sendRequest(index)),
    )
    const counts = {}
    for (const outcome of replies.map(getOutcome))
        counts[outcome] = (counts[outcome] ?? 0) + 1
    return counts
}

function failJoins(count, address = ADDRESS) {
    return countOutcomes(count, () => createPhone(address).join(UNKNOWN_CODE))
}

const TEN_OF_THIRTY = { '404 code_not_found': 10, '429 too_many_joins': 20 }

describe('failed joins', () => {
    it('checks 10 of 30 concurrent guesses', async () => {
        expect(await failJoins(30)).toEqual(TEN_OF_THIRTY)
    })

    it('checks 10 of 30 concurrent guesses across two processes', async () => {
        const otherProcess = await startServerProcess({
            databaseUrl: database.url,
            settings: getSettings(),
        })

        const counts = await countOutcomes(30, (index) =>
            createPhone(ADDRESS, index % 2 ? server : otherProcess).join(
                UNKNOWN_CODE,
            ),
        )
        await otherProcess.stop()

        expect(counts).toEqual(TEN_OF_THIRTY)
    })

    it('refuses even the right code past the limit', async () => {
        const { code } = await createFamily(server)
        await failJoins(10)

        expect(getOutcome(await createPhone(ADDRESS).join(code))).toBe(
            '429 too_many_joins',
        )
    })

    it('says when to retry', async () => {
        await failJoins(10)
        const { headers, memberId } = createPhone(ADDRESS)

        const response = await fetch(`${server.url}/families/join`, {
            method: 'POST',
            headers,
            body: JSON.stringify({
                code: UNKNOWN_CODE,
                memberId,
                name: 'Lee',
                role: 'adult',
            }),
        })

        expect(response.headers.get('Retry-After')).toMatch(/^3[56]\d\d$/)
    })

    it('neither counts nor resets on a known code', async () => {
        const { code } = await createFamily(server)
        await failJoins(5)
        await createPhone(ADDRESS).join(code)
        await createPhone(ADDRESS).join(code, { name: 'Dana' })

        expect(await failJoins(6)).toEqual({
            '404 code_not_found': 5,
            '429 too_many_joins': 1,
        })
    })

    it('starts again after the hour', async () => {
        await failJoins(11)
        await runSql(
            database.url,
            'update rate_limits set expire = expire - 3600000',
        )

        expect(await failJoins(1)).toEqual({ '404 code_not_found': 1 })
    })

    it('logs a surge across addresses as an error', async () => {
        await using surgeServer = await startTestServer(
            getSettings({ JOIN_SURGE_PER_HOUR: '5' }),
        )

        await countOutcomes(5, (index) =>
            createPhone(`192.0.2.${index}`, surgeServer).join(UNKNOWN_CODE),
        )

        expect(
            surgeServer.logLines.map((line) => JSON.parse(line)),
        ).toContainEqual(
            expect.objectContaining({
                level: 'error',
                msg: 'failed join surge',
                failureCount: 5,
            }),
        )
    })
})

describe('the client address', () => {
    it.each([
        ['another IPv4 address', ADDRESS, OTHER_ADDRESS, '404 code_not_found'],
        [
            'the IPv4-mapped form',
            ADDRESS,
            `::ffff:${ADDRESS}`,
            '429 too_many_joins',
        ],
        [
            'the same IPv6 /64',
            '2001:db8:0:1::1',
            '2001:db8:0:1:ffff::2',
            '429 too_many_joins',
        ],
        [
            'another IPv6 /64',
            '2001:db8:0:1::1',
            '2001:db8:0:2::1',
            '404 code_not_found',
        ],
        [
            'an address that the client prepended',
            ADDRESS,
            `${OTHER_ADDRESS}, ${ADDRESS}`,
            '429 too_many_joins',
        ],
    ])(
        'past the limit, with %s',
        async (_title, firstAddress, secondAddress, expectedOutcome) => {
            await failJoins(10, firstAddress)

            expect(await failJoins(1, secondAddress)).toEqual({
                [expectedOutcome]: 1,
            })
        },
    )

    it('ignores X-Forwarded-For when no proxy is configured', async () => {
        await using directServer = await startTestServer(
            getSettings({ TRUSTED_PROXIES: '' }),
        )

        const counts = await countOutcomes(30, (index) =>
            createPhone(`192.0.2.${index}`, directServer).join(UNKNOWN_CODE),
        )

        expect(counts).toEqual(TEN_OF_THIRTY)
    })
})

describe('new families', () => {
    it('creates 20 of 25', async () => {
        expect(
            await countOutcomes(25, () => createPhone(ADDRESS).create()),
        ).toEqual({ 200: 20, '429 too_many_families': 5 })
    })

    it('answers a repeat past the limit', async () => {
        const phone = createPhone(ADDRESS)
        await phone.create()
        await countOutcomes(20, () => createPhone(ADDRESS).create())

        expect(getOutcome(await phone.create())).toBe('200')
    })
})
