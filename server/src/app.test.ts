import { readFileSync } from 'node:fs'
import { describe, expect, it } from 'vitest'
import { getOutcome, TestPhone } from '../test/testPhone.ts'
import { setUpTestServer, startTestServer } from '../test/testServer.ts'
import { createApp } from './app.ts'
import { apiRoutes, createOpenApiDocument } from './openApi.ts'

const PREVIEW_ORIGIN = 'http://localhost:8081'

const server = setUpTestServer()

async function postBody(body, headers = {}) {
    const response = await fetch(`${server.url}/families`, {
        method: 'POST',
        headers: { ...new TestPhone(server.url).headers, ...headers },
        body,
        duplex: 'half',
    })
    return getOutcome({ status: response.status, body: await response.json() })
}

describe('a request body', () => {
    it.each([
        ['malformed JSON', '{"name":', '400 invalid_request'],
        ['empty', '', '400 invalid_request'],
        ['16,384 bytes', '{}'.padEnd(16_384), '400 invalid_request'],
        ['16,385 bytes', '{}'.padEnd(16_385), '413 body_too_large'],
    ])('that is %s is refused', async (_title, body, expectedOutcome) => {
        expect(await postBody(body)).toBe(expectedOutcome)
    })

    it('is limited when it has no Content-Length', async () => {
        expect(await postBody(new Blob(['{}'.padEnd(16_385)]).stream())).toBe(
            '413 body_too_large',
        )
    })

    it('must be application/json', async () => {
        expect(await postBody('{}', { 'Content-Type': 'text/plain' })).toBe(
            '400 invalid_request',
        )
    })
})

it('answers an unknown path with an error body', async () => {
    expect(
        getOutcome(await new TestPhone(server.url).request('GET', '/drives')),
    ).toBe('404 route_not_found')
})

it('reports that it is healthy', async () => {
    expect(await (await fetch(`${server.url}/health`)).json()).toEqual({
        status: 'ok',
    })
})

it.each(['/health', '/unknown'])(
    'sends security headers for %s',
    async (path) => {
        const { headers } = await fetch(server.url + path)

        expect(Object.fromEntries(headers)).toMatchObject({
            'strict-transport-security': expect.stringContaining('max-age='),
            'x-content-type-options': 'nosniff',
        })
    },
)

it.each([
    ['', null],
    ['https://example.com', null],
    [`https://example.com, ${PREVIEW_ORIGIN}`, PREVIEW_ORIGIN],
    ['*', '*'],
])(
    'with CORS_ORIGINS=%s allows the origin %s',
    async (origins, expectedOrigin) => {
        await using corsServer = await startTestServer({
            CORS_ORIGINS: origins,
        })

        const { headers } = await fetch(`${corsServer.url}/teens`, {
            method: 'OPTIONS',
            headers: {
                Origin: PREVIEW_ORIGIN,
                'Access-Control-Request-Method': 'POST',
            },
        })

        expect(headers.get('Access-Control-Allow-Origin')).toBe(expectedOrigin)
    },
)

it('serves a request in process', async () => {
    const app = createApp({
        ...server.dependencies,
        getClientAddress: () => '127.0.0.1',
    })
    const { headers, familyId, memberId } = new TestPhone('')

    const response = await app.request('/families', {
        method: 'POST',
        headers,
        body: JSON.stringify({
            familyId,
            memberId,
            name: 'Dana',
            role: 'adult',
        }),
    })

    expect(response.status).toBe(200)
})

describe('the OpenAPI document', () => {
    it('lists exactly the routes that the app serves', () => {
        const { definitions } = createApp(server.dependencies).openAPIRegistry

        expect(
            new Set(definitions.map(({ route }) => route.operationId)),
        ).toEqual(new Set(apiRoutes.map((route) => route.operationId)))
    })

    it('equals the committed openapi.json', () => {
        expect(JSON.parse(readFileSync('openapi.json', 'utf8'))).toEqual(
            createOpenApiDocument(),
        )
    })
})
