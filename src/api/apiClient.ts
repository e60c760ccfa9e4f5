import createClient from 'openapi-fetch'
import * as v from 'valibot'

import type { Drive, Member, SkillTick, Teen } from '../domain/records'
import {
    driveSchema,
    familySchema,
    memberSchema,
    skillTickSchema,
    teenSchema,
} from './recordSchemas'
import type { components, paths } from './schema'
import { sendRequest, type RequestOptions } from './sendRequest'

type Schemas = components['schemas']
export type ChangeSet = Schemas['ChangeSet']
export type Membership = Schemas['Membership']

const membershipSchema = v.object({
    family: familySchema,
    member: memberSchema,
})
const acknowledgementSchema = v.object({ isAcknowledged: v.literal(true) })
const changeSetSchema: v.GenericSchema<ChangeSet> = v.object({
    cursor: v.string(),
    isFullSnapshot: v.boolean(),
    serverTime: v.string(),
    family: familySchema,
    members: v.array(memberSchema),
    teens: v.array(teenSchema),
    drives: v.array(driveSchema),
    skillTicks: v.array(skillTickSchema),
})

export interface ApiClientOptions {
    apiBaseUrl: string
    fetch: (request: Request) => Promise<Response>
    deviceId: string
    /** Empty before the device has a family. */
    familyId: string
}

function createPathParams(id: string) {
    return { path: { id } }
}

/** The API's routes for one device. No method rejects: see `ApiResult`. */
export function createApiClient(options: ApiClientOptions) {
    const client = createClient<paths>({
        baseUrl: options.apiBaseUrl,
        fetch: options.fetch,
        headers: {
            Authorization: `Bearer ${options.deviceId}`,
            'X-Family-Id': options.familyId,
        },
    })
    const params = createPathParams(options.familyId)
    const createPutOptions = <Body extends { id: string }>(
        body: Body,
        signal: AbortSignal,
    ) => ({ params: createPathParams(body.id), body, signal })

    return {
        createFamily: (body: Schemas['CreateFamilyInput']) =>
            sendRequest(membershipSchema, (signal) =>
                client.POST('/families', { body, signal }),
            ),
        joinFamily: (body: Schemas['JoinFamilyInput']) =>
            sendRequest(membershipSchema, (signal) =>
                client.POST('/families/join', { body, signal }),
            ),
        getChanges: (
            query: { since?: string; timeoutSeconds?: number },
            requestOptions?: RequestOptions,
        ) =>
            sendRequest(
                changeSetSchema,
                (signal) =>
                    client.GET('/families/{id}/changes', {
                        params: { ...params, query },
                        signal,
                    }),
                requestOptions,
            ),
        putMember: (member: Member) =>
            sendRequest(memberSchema, (signal) =>
                client.PUT('/members/{id}', createPutOptions(member, signal)),
            ),
        putTeen: (teen: Teen) =>
            sendRequest(teenSchema, (signal) =>
                client.PUT('/teens/{id}', createPutOptions(teen, signal)),
            ),
        putDrive: (drive: Drive) =>
            sendRequest(driveSchema, (signal) =>
                client.PUT('/drives/{id}', createPutOptions(drive, signal)),
            ),
        putSkillTick: (tick: SkillTick) =>
            sendRequest(skillTickSchema, (signal) =>
                client.PUT('/skillticks/{id}', createPutOptions(tick, signal)),
            ),
        removeMember: (memberId: string) =>
            sendRequest(familySchema, (signal) =>
                client.DELETE('/members/{id}', {
                    params: createPathParams(memberId),
                    signal,
                }),
            ),
        replaceCode: () =>
            sendRequest(familySchema, (signal) =>
                client.POST('/families/{id}/code', { params, signal }),
            ),
        leaveFamily: () =>
            sendRequest(acknowledgementSchema, (signal) =>
                client.POST('/families/{id}/leave', { params, signal }),
            ),
        deleteFamily: () =>
            sendRequest(acknowledgementSchema, (signal) =>
                client.DELETE('/families/{id}', { params, signal }),
            ),
    }
}

export type ApiClient = ReturnType<typeof createApiClient>
