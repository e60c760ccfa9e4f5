import * as fc from 'fast-check'
import { expect, it } from 'vitest'
import { buildMemberRequests } from '../test/routeRequests.ts'
import { createFamily } from '../test/testPhone.ts'
import { setUpTestServer } from '../test/testServer.ts'
import { apiErrorSchema } from './http/apiError.ts'
import { apiRoutes } from './openApi.ts'

const SEED = Number(process.env.FUZZ_SEED ?? 1)
const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 150)

const server = setUpTestServer()

// Values that pass a plain schema and fail in PostgreSQL, JSON or a URL.
const edgeValue = fc.constantFrom(
    null,
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '%',
    '%00',
    '%ff',
    "'; --",
    '__proto__',
    'x'.repeat(3000),
    0,
    -0,
    -1,
    0.5,
    1e-60,
    5e-324,
    1e308,
    2 ** 31,
    2 ** 53,
    '0000-01-01',
    '1900-01-01',
    '2025-02-30',
    '0000-01-01T00:00:00Z',
    '1900-01-01T00:00:00Z',
    '9999-12-31T23:59:59.9999999Z',
    '2025-06-01T23:59:60Z',
    '00000000-0000-0000-0000-000000000000',
    'running',
    'teen',
    true,
    false,
)
const anyValue = fc.oneof(
    { weight: 5, arbitrary: edgeValue },
    fc.jsonValue(),
    fc.string({ unit: 'binary' }),
    fc.uuid(),
    fc.date({ noInvalidDate: true }),
)
const urlText = anyValue.map((value) =>
    encodeURIComponent(JSON.stringify(value).replaceAll('"', '')),
)
const rawUrlText = fc.oneof(
    urlText,
    fc.constantFrom('%', '%00', '%ff', '%ED%A0%80', 'a/b'),
)

function buildRequests(phone) {
    const member = { memberId: phone.memberId, name: 'Dana', role: 'adult' }
    return {
        ...buildMemberRequests(phone),
        createFamily: [
            'POST',
            '/families',
            { familyId: phone.familyId, ...member },
        ],
        joinFamily: [
            'POST',
            '/families/join',
            { code: phone.code, ...member, replacesExistingMember: true },
        ],
        getHealth: ['GET', '/health'],
    }
}

/** One change to a valid request: most get past the first checks. */
const mutation = fc.oneof(
    {
        weight: 12,
        arbitrary: fc.record({
            fieldIndex: fc.nat(),
            fieldValue: fc.option(anyValue, { nil: undefined }),
        }),
    },
    fc.record({ rawBody: fc.oneof(fc.json(), fc.string({ unit: 'binary' })) }),
    fc.record({ pathId: rawUrlText }),
    fc.record({
        query: fc.tuple(fc.constantFrom('since', 'timeoutSeconds'), rawUrlText),
    }),
    fc.record({
        header: fc.tuple(
            fc.constantFrom(
                'Authorization',
                'X-Family-Id',
                'Content-Type',
                'Accept-Encoding',
                'X-Forwarded-For',
            ),
            fc.string(),
        ),
    }),
    fc.record({
        method: fc.constantFrom(
            'GET',
            'POST',
            'PUT',
            'PATCH',
            'DELETE',
            'OPTIONS',
        ),
    }),
)

function buildBody(validBody, { rawBody, fieldIndex, fieldValue }) {
    if (rawBody !== undefined || !validBody) return rawBody
    const keys = Object.keys(validBody)
    const change =
        fieldIndex === undefined
            ? {}
            : { [keys[fieldIndex % keys.length]]: fieldValue }
    return JSON.stringify({ ...validBody, ...change })
}

function sendMutated(phone, operationId, change) {
    const [validMethod, validPath, validBody] =
        buildRequests(phone)[operationId]
    const method = change.method ?? validMethod
    const path = change.pathId
        ? validPath.replace(/[0-9a-f-]{36}/, () => change.pathId)
        : validPath
    const query = change.query ? `?${change.query.join('=')}` : ''
    return fetch(server.url + path + query, {
        method,
        headers: {
            ...phone.headers,
            ...Object.fromEntries(change.header ? [change.header] : []),
        },
        body: method === 'GET' ? undefined : buildBody(validBody, change),
    })
}

it.each(apiRoutes.map((route) => route.operationId))(
    'answers every variant of %s with a success or a 4xx error body',
    async (operationId) => {
        let phone = await createFamily(server)

        const property = fc.asyncProperty(mutation, async (change) => {
            const response = await sendMutated(phone, operationId, change)
            const body = await response.json()

            expect(response.status).toBeLessThan(500)
            if (response.ok) {
                // After a stored write, later variants would be ignored as older.
                phone = await createFamily(server)
            } else {
                expect(apiErrorSchema.parse(body)).toEqual(body)
            }
        })

        await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT })
    },
)
