import type { components } from '../../src/api/schema'
import { parseFamilyCode } from '../../src/domain/textInput'
import { RECORD_KINDS } from '../../src/store/recordKinds'
import {
    addDevice,
    findDeviceMember,
    hasOtherAdultWithDevice,
    leaveFamily,
    removeMember,
    replaceCode,
    requireAdult,
} from './membershipRoutes'
import { createNetworkLink } from './networkLink'
import {
    putDrive,
    putMember,
    putSkillTick,
    putTeen,
    type Caller,
} from './recordRoutes'
import { getSeedDeviceId, type FamilySeed } from './seeds'
import { Refusal, StoredFamily } from './storedFamily'

type Schemas = components['schemas']

const ACKNOWLEDGEMENT = { isAcknowledged: true }
const CODE_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ'

/** Bodies are not validated: only the app's typed client calls this server. */
function readBody<Name extends keyof Schemas>(request: Request) {
    return request.json() as Promise<Schemas[Name]>
}

function getDeviceId(request: Request) {
    return request.headers.get('Authorization')?.replace('Bearer ', '') ?? ''
}

/** The API in memory, as a `fetch` function for any number of phones. It has no rate limits. */
export function createMemoryServer() {
    const families = new Map<string, StoredFamily>()
    let codeCount = 0

    /** Returns RSTAAA, RSTAAB and so on, so that tests can name a code. */
    function createCode() {
        const index = codeCount++
        const letters = [24 * 24, 24, 1].map((unit) =>
            CODE_LETTERS.charAt(Math.floor(index / unit) % 24),
        )
        return `RST${letters.join('')}`
    }

    function findCaller(request: Request): Caller {
        const stored = families.get(request.headers.get('X-Family-Id') ?? '')
        const member = stored && findDeviceMember(stored, getDeviceId(request))
        if (!stored || !member) throw new Refusal(401, 'unknown_device')
        return { stored, member }
    }

    function findActiveCaller(request: Request): Caller {
        const caller = findCaller(request)
        if (!caller.member.active) throw new Refusal(403, 'member_inactive')
        return caller
    }

    async function createFamily(request: Request) {
        const input = await readBody<'CreateFamilyInput'>(request)
        const existing = families.get(input.familyId)
        if (existing) {
            const member = findDeviceMember(existing, getDeviceId(request))
            if (!member) throw new Refusal(409, 'family_exists')
            if (!member.active) throw new Refusal(403, 'member_inactive')
            return { family: existing.family, member }
        }
        const createdAt = new Date().toISOString()
        const stored = new StoredFamily({
            id: input.familyId,
            code: createCode(),
            createdAt,
        })
        families.set(input.familyId, stored)
        return addDevice(stored, getDeviceId(request), input)
    }

    async function joinFamily(request: Request) {
        const input = await readBody<'JoinFamilyInput'>(request)
        const code = parseFamilyCode(input.code)
        const stored = [...families.values()].find(
            ({ family }) => code.isValid && family.code === code.value,
        )
        if (!stored) throw new Refusal(404, 'code_not_found')
        if (
            input.expectedFamilyId &&
            input.expectedFamilyId !== stored.family.id
        ) {
            throw new Refusal(409, 'different_family')
        }
        return addDevice(stored, getDeviceId(request), input)
    }

    async function getChanges(request: Request, query: URLSearchParams) {
        const since = query.get('since') ?? ''
        const timeoutMs = Number(query.get('timeoutSeconds')) * 1000
        await findActiveCaller(request).stored.waitForChange(
            since,
            timeoutMs,
            request.signal,
        )
        return findActiveCaller(request).stored.getChanges(since)
    }

    function deleteFamily(caller: Caller) {
        requireAdult(caller)
        if (hasOtherAdultWithDevice(caller))
            throw new Refusal(409, 'other_adults_remain')
        families.delete(caller.stored.family.id)
        caller.stored.advanceRevision()
        return ACKNOWLEDGEMENT
    }

    async function routeRequest(request: Request): Promise<unknown> {
        const { pathname, searchParams } = new URL(request.url)
        const [, resource, id = '', operation] = pathname.split('/')
        const getCaller = () => findActiveCaller(request)
        if (pathname === '/families/join') return joinFamily(request)
        if (pathname === '/families') return createFamily(request)

        switch (`${request.method} ${operation ?? resource ?? ''}`) {
            case 'GET changes':
                return getChanges(request, searchParams)
            case 'PUT members':
                return putMember(
                    getCaller(),
                    id,
                    await readBody<'MemberInput'>(request),
                )
            case 'POST teens':
            case 'PUT teens':
                return putTeen(
                    getCaller(),
                    await readBody<'TeenInput'>(request),
                )
            case 'PUT drives':
                return putDrive(
                    getCaller(),
                    await readBody<'DriveInput'>(request),
                )
            case 'PUT skillticks':
                return putSkillTick(
                    getCaller(),
                    await readBody<'SkillTickInput'>(request),
                )
            case 'POST leave':
                leaveFamily(findCaller(request))
                return ACKNOWLEDGEMENT
            case 'POST code':
                return replaceCode(getCaller(), createCode())
            case 'DELETE members':
                return removeMember(getCaller(), id, createCode())
            case 'DELETE families':
                return deleteFamily(getCaller())
            default:
                throw new Refusal(404, 'route_not_found')
        }
    }

    async function handleRequest(request: Request): Promise<Response> {
        try {
            return new Response(JSON.stringify(await routeRequest(request)))
        } catch (error) {
            if (!(error instanceof Refusal)) throw error
            const { code, message, status } = error
            const body: Schemas['ApiError'] = {
                code,
                message,
                serverTime: new Date().toISOString(),
            }
            return new Response(JSON.stringify(body), { status })
        }
    }

    return {
        ...createNetworkLink(handleRequest),

        /** Stores a family that phones from `createPhoneEntries` can use. Seeding it again restores it, as from a backup. */
        seedFamily: (seed: FamilySeed) => {
            const stored = new StoredFamily(seed.family)
            for (const kind of RECORD_KINDS) {
                for (const record of seed[kind] ?? [])
                    stored.saveRecord(kind, record)
            }
            for (const { id, hasDevice } of seed.members) {
                if (hasDevice)
                    stored.memberIdsByDeviceId.set(getSeedDeviceId(id), id)
            }
            families.set(seed.family.id, stored)
        },

        /** Everything stored for a family, or undefined if the server does not have it. */
        getSnapshot: (familyId: string) =>
            families.get(familyId)?.getChanges(''),
    }
}

export type MemoryServer = ReturnType<typeof createMemoryServer>
