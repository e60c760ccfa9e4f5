import { randomBytes, randomUUID } from 'node:crypto'
import type { ChangeSet } from '../src/changes/schemas.ts'
import type {
    CreateFamilyInput,
    JoinFamilyInput,
    Membership,
} from '../src/families/schemas.ts'
import { buildTeen } from './builders.ts'

/** An API client with one device ID. */
export class TestPhone {
    url: string
    deviceId = randomBytes(32).toString('hex')
    familyId: string = randomUUID()
    memberId: string = randomUUID()
    teenId = ''
    code = ''
    extraHeaders: Record<string, string> = {}

    constructor(url: string) {
        this.url = url
    }

    get headers() {
        return {
            Authorization: `Bearer ${this.deviceId}`,
            'X-Family-Id': this.familyId,
            'Content-Type': 'application/json',
            ...this.extraHeaders,
        }
    }

    /** The same device, calling another server process. */
    connectTo({ url }: { url: string }) {
        return Object.assign(new TestPhone(url), this, { url })
    }

    async request(method: string, path: string, body?: unknown) {
        const response = await fetch(this.url + path, {
            method,
            headers: this.headers,
            body: body === undefined ? undefined : JSON.stringify(body),
        })
        return { status: response.status, body: await response.json() }
    }

    create(fields: Partial<CreateFamilyInput> = {}) {
        const { familyId, memberId } = this
        const input = {
            familyId,
            memberId,
            name: 'Dana',
            role: 'adult',
            ...fields,
        }
        return this.#requestMembership('/families', input)
    }

    join(code: string, fields: Partial<JoinFamilyInput> = {}) {
        const { memberId } = this
        const input = { code, memberId, name: 'Lee', role: 'adult', ...fields }
        return this.#requestMembership('/families/join', input)
    }

    put(resource: string, record: { id: string }) {
        return this.request('PUT', `/${resource}/${record.id}`, record)
    }

    leave() {
        return this.request('POST', `/families/${this.familyId}/leave`)
    }

    replaceCode() {
        return this.request('POST', `/families/${this.familyId}/code`)
    }

    deleteFamily() {
        return this.request('DELETE', `/families/${this.familyId}`)
    }

    removeMember(memberId: string) {
        return this.request('DELETE', `/members/${memberId}`)
    }

    getChangesPath(since = '', timeoutSeconds = 0) {
        return `/families/${this.familyId}/changes?since=${since}&timeoutSeconds=${timeoutSeconds}`
    }

    poll(since?: string, timeoutSeconds?: number) {
        return this.request('GET', this.getChangesPath(since, timeoutSeconds))
    }

    async getChanges(since?: string, timeoutSeconds?: number) {
        return requireSuccess(
            await this.poll(since, timeoutSeconds),
        ) as ChangeSet
    }

    async #requestMembership(path: string, input: object) {
        const reply = await this.request('POST', path, input)
        if (reply.status === 200) {
            const { family, member } = reply.body as Membership
            this.familyId = family.id
            this.code = family.code
            this.memberId = member.id
        }
        return reply
    }
}

export function requireSuccess(reply: { status: number; body: unknown }) {
    if (reply.status !== 200) {
        throw new Error(`Expected status 200, got ${JSON.stringify(reply)}`)
    }
    return reply.body
}

/** The phone of Dana, an adult, in a new family with the teen Sam. */
export async function createFamily({ url }: { url: string }) {
    const phone = new TestPhone(url)
    requireSuccess(await phone.create())
    const teen = buildTeen()
    requireSuccess(await phone.put('teens', teen))
    phone.teenId = teen.id
    return phone
}

/** A second phone in the same family: Lee, an adult, by default. */
export async function joinFamily(
    owner: TestPhone,
    fields?: Partial<JoinFamilyInput>,
) {
    const phone = new TestPhone(owner.url)
    requireSuccess(await phone.join(owner.code, fields))
    phone.teenId = owner.teenId
    return phone
}

/** "409 last_adult" for an error, "200" for a success. */
export function getOutcome({
    status,
    body,
}: {
    status: number
    body: unknown
}) {
    return status === 200
        ? '200'
        : `${status} ${(body as { code: string }).code}`
}
