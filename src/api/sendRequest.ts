import * as v from 'valibot'

import type { components } from './schema'

export type ApiErrorCode = components['schemas']['ApiError']['code']

export interface ApiFailure {
    isOk: false
    /**
     * - `unreachable`: no reply, or one that is not this API's (a captive portal).
     * - `temporary`: the same request can succeed later.
     * - `access_ended`: the server no longer accepts this device.
     * - `refused`: the same request would be refused again.
     */
    type: 'unreachable' | 'temporary' | 'access_ended' | 'refused'
    /** An `ApiErrorCode`, or a code that a later server added. */
    code: string
}

export type ApiResult<Data> = { isOk: true; data: Data } | ApiFailure

const UNREACHABLE: ApiFailure = {
    isOk: false,
    type: 'unreachable',
    code: 'no_connection',
}

const errorSchema = v.object({
    code: v.string(),
    message: v.string(),
})

function classifyError(status: number, code: string): ApiFailure['type'] {
    if (code === 'unknown_device' || code === 'member_inactive') {
        return 'access_ended'
    }
    const isTemporary =
        status >= 500 ||
        status === 408 ||
        status === 429 ||
        code === 'parent_missing'
    return isTemporary ? 'temporary' : 'refused'
}

interface Reply {
    data?: unknown
    error?: unknown
    response: Response
}

function parseReply<Data>(
    reply: Reply,
    dataSchema: v.GenericSchema<Data>,
): ApiResult<Data> {
    if (reply.response.ok) {
        const data = v.safeParse(dataSchema, reply.data)
        return data.success ? { isOk: true, data: data.output } : UNREACHABLE
    }
    if (!v.is(errorSchema, reply.error)) return UNREACHABLE
    const { code } = reply.error
    const type = classifyError(reply.response.status, code)
    return { isOk: false, type, code }
}

export interface RequestOptions {
    timeoutMs?: number
    signal?: AbortSignal
}

/** Runs `send` with a timeout and turns every outcome into an `ApiResult`. */
export async function sendRequest<Data>(
    dataSchema: v.GenericSchema<Data>,
    send: (signal: AbortSignal) => Promise<Reply>,
    { timeoutMs = 8000, signal }: RequestOptions = {},
): Promise<ApiResult<Data>> {
    const controller = new AbortController()
    const abortRequest = () => {
        controller.abort()
    }
    const timer = setTimeout(abortRequest, timeoutMs)
    signal?.addEventListener('abort', abortRequest)
    const reply = await send(controller.signal).catch(() => null)
    clearTimeout(timer)
    signal?.removeEventListener('abort', abortRequest)
    // A rejection is a network error, an abort or a body that is not JSON.
    return reply ? parseReply(reply, dataSchema) : UNREACHABLE
}
