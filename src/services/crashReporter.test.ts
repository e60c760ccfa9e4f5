// The SDK starts an interval as it loads, which would keep Jest from exiting.
jest.useFakeTimers({ advanceTimers: true })
const Sentry = jest.requireActual('@sentry/react-native')
const { createCrashReporter } = jest.requireActual('./crashReporter')

const PRIVATE_VALUES = ['Dana', 'KTRMWD', 'Route 22', '31.8', '-106.5']
const PRIVATE_TEXT = PRIVATE_VALUES.join(' ')
const PRIVATE_URL = `https://api.rightseat.test/?text=${PRIVATE_TEXT}`

const fetchSpy = jest.spyOn(globalThis, 'fetch')

/** Runs the real SDK and returns the text of what it sends. */
async function reportAndCollect(error, prepare = async () => undefined) {
    const crashReporter = createCrashReporter(
        'https://key@sentry.rightseat.test/1',
        '1.2.3',
    )
    await prepare()
    crashReporter.reportError(error)
    await Sentry.flush()
    return fetchSpy.mock.calls
        .filter(([url]) => url.startsWith('https://sentry.'))
        .map(([, { body }]) => body)
        .join('\n')
}

function findPrivateValues(text) {
    // A timestamp can contain the digits of a coordinate.
    const textWithoutTimes = text.replace(/"(sent_at|timestamp)":[^,]*/g, '')
    return PRIVATE_VALUES.filter((value) => textWithoutTimes.includes(value))
}

beforeEach(() => {
    fetchSpy.mockReset().mockImplementation(async () => new Response('{}'))
    jest.spyOn(console, 'log').mockReturnValue()
})

afterEach(() => Sentry.close())

it('does not start Sentry without a DSN', () => {
    createCrashReporter(undefined, '1.2.3')

    expect(Sentry.getClient()).toBeUndefined()
})

it('sends the type and stack of an error with the app version', async () => {
    const sentText = await reportAndCollect(new RangeError('failure'))

    expect(JSON.parse(sentText.split('\n').at(-1))).toMatchObject({
        release: '1.2.3',
        exception: {
            values: [
                {
                    type: 'RangeError',
                    stacktrace: {
                        frames: expect.arrayContaining([
                            expect.objectContaining({
                                lineno: expect.any(Number),
                            }),
                        ]),
                    },
                },
            ],
        },
    })
})

it('sends nothing private from an error, a log line or a request', async () => {
    const error = Object.assign(
        new Error(`${PRIVATE_TEXT}\n    at ${PRIVATE_TEXT} (${PRIVATE_URL})`, {
            cause: new Error(PRIVATE_TEXT),
        }),
        { note: PRIVATE_TEXT },
    )

    const sentText = await reportAndCollect(error, async () => {
        console.log(PRIVATE_TEXT)
        await fetch(PRIVATE_URL, { method: 'POST', body: PRIVATE_TEXT })
    })

    expect(sentText).toContain('"exception"')
    expect(findPrivateValues(sentText)).toEqual([])
})

it.each([
    ['string', PRIVATE_TEXT],
    [
        'record',
        {
            name: 'Dana',
            code: 'KTRMWD',
            note: 'Route 22',
            lat: 31.8,
            lon: -106.5,
        },
    ],
])('sends nothing private from a thrown %s', async (_kind, thrownValue) => {
    const sentText = await reportAndCollect(thrownValue)

    expect(sentText).toContain('"exception"')
    expect(findPrivateValues(sentText)).toEqual([])
})

it('carries on when Sentry is unreachable', async () => {
    fetchSpy.mockRejectedValue(new TypeError('Network request failed'))

    await expect(reportAndCollect(new Error('failure'))).resolves.toContain(
        '"exception"',
    )
})
