import { createMemoryServer } from '../../dev/server/memoryServer'
import { buildDrive, TEEN_ID } from '../../test/builders'
import { createTestFamily, openTestClient } from '../../test/testClient'

function createErrorReply(status, code) {
    return new Response(JSON.stringify({ code, message: 'Refused' }), {
        status,
    })
}

function buildDrives(driveCount) {
    return Array.from({ length: driveCount }, () => buildDrive())
}

/** Dana's phone with `drives` pending. `intercept` may answer a request in place of the server. */
async function openPhone(drives, intercept) {
    const family = createTestFamily()
    const fetch = async (request) =>
        (await intercept(request, family.server)) ??
        family.server.fetch(request)
    return {
        family,
        phone: await family.openPhone({ pending: { drives } }, { fetch }),
    }
}

it.each([
    [
        'no network',
        () => Promise.reject(new TypeError('Network request failed')),
    ],
    ['408', () => createErrorReply(408, 'timeout')],
    ['429', () => createErrorReply(429, 'too_many_requests')],
    ['500', () => createErrorReply(500, 'internal_error')],
    ['parent_missing', () => createErrorReply(409, 'parent_missing')],
    ['a captive portal’s 200', () => new Response('<h1>Sign in</h1>')],
    [
        'a captive portal’s 403',
        () => new Response('<h1>Sign in</h1>', { status: 403 }),
    ],
    ['a 200 with other JSON', () => new Response('{"ok":true}')],
])('keeps a drive pending after %s', async (_name, reply) => {
    const drive = buildDrive()
    const { phone } = await openPhone([drive], reply)

    await phone.syncOnce()

    expect(phone.getDriveStatus(drive.id)).toEqual({ type: 'pending' })
    expect(phone.getState().session.hasAccessEnded).toBe(false)
})

it.each([
    [401, 'unknown_device'],
    [403, 'member_inactive'],
])(
    'keeps every drive and the queue when access ends with %i',
    async (status, code) => {
        const family = createTestFamily({ drives: buildDrives(28) })
        const fetch = async () => createErrorReply(status, code)
        const phone = await family.openPhone(
            { pending: { drives: buildDrives(2) } },
            { fetch },
        )

        await phone.syncOnce()
        const reopened = await phone.restart()

        expect(reopened.getState().session.hasAccessEnded).toBe(true)
        expect(reopened.listDrives()).toHaveLength(30)
        expect(reopened.getState().outbox.drives.size).toBe(2)
    },
)

describe('a refused drive', () => {
    async function refuseFirstDrive() {
        const drives = buildDrives(2)
        const replies = [createErrorReply(409, 'drive_limit')]
        const { phone, family } = await openPhone(drives, () => replies.pop())
        await phone.syncOnce()
        return { phone, family, refusedId: drives[0].id }
    }

    it('stays, with the reason', async () => {
        const { phone, refusedId } = await refuseFirstDrive()

        expect(phone.getDriveStatus(refusedId)).toEqual({
            type: 'refused',
            reason: 'The family has reached its limit of 5,000 drives.',
        })
    })

    it('does not hold up the next', async () => {
        const { family } = await refuseFirstDrive()

        expect(family.listServerDrives()).toHaveLength(1)
    })

    it('is sent again on request', async () => {
        const { phone, family, refusedId } = await refuseFirstDrive()

        phone.actions.retryRecord('drives', refusedId)
        await phone.syncOnce()

        expect(family.listServerDrives()).toHaveLength(2)
    })
})

it('reaches a drive that is queued behind several that keep failing', async () => {
    const drives = buildDrives(5)
    const { phone, family } = await openPhone(drives, (request) =>
        request.url.endsWith(drives[4].id)
            ? null
            : createErrorReply(500, 'internal_error'),
    )

    await phone.pushOutbox()
    await phone.pushOutbox()

    expect(family.listServerDrives()).toMatchObject([{ id: drives[4].id }])
})

it('stops a pass after three failures', async () => {
    const intercept = jest.fn(() =>
        createErrorReply(503, 'database_unavailable'),
    )
    const { phone } = await openPhone(buildDrives(50), intercept)

    await phone.pushOutbox()

    expect(intercept).toHaveBeenCalledTimes(3)
})

it('clears "Not synced" at the 200, before any poll', async () => {
    const drive = buildDrive()
    const { phone } = await openPhone([drive], () => null)

    await phone.pushOutbox()

    expect(phone.getDriveStatus(drive.id)).toEqual({ type: 'synced' })
})

it('stores one drive when the first reply is lost', async () => {
    let isFirstRequest = true
    const { phone, family } = await openPhone(
        [buildDrive()],
        async (request, server) => {
            if (!isFirstRequest) return null
            isFirstRequest = false
            await server.fetch(request)
            throw new TypeError('Network request failed')
        },
    )

    await phone.pushOutbox()
    await phone.syncOnce()

    expect(family.listServerDrives()).toHaveLength(1)
    expect(phone.getState().outbox.drives.size).toBe(0)
})

it('sends an edit that was made during the push', async () => {
    const drive = buildDrive()
    const { phone, family } = await openPhone([drive], () => {
        phone.saveDriveForm(drive, { note: 'Edited' })
    })

    await phone.pushOutbox()

    expect(family.listServerDrives()).toMatchObject([{ note: 'Edited' }])
})

it('ignores a reply that arrives after the copy was erased', async () => {
    const { phone } = await openPhone([buildDrive()], () => {
        phone.actions.eraseCopy()
    })

    await phone.pushOutbox()

    expect(phone.getState().session).toBeNull()
    expect(phone.listDrives(TEEN_ID)).toEqual([])
})

it('sends the family, then members and teens, then drives', async () => {
    const server = createMemoryServer()
    const resources = []
    const phone = await openTestClient({
        fetch: (request) => {
            resources.push(new URL(request.url).pathname.split('/')[1])
            return server.fetch(request)
        },
    })
    const { teenId } = phone.actions.createFamily({
        name: 'Sam',
        role: 'teen',
        teenName: 'Sam',
    })
    phone.actions.startDrive(
        teenId,
        phone.actions.addSupervisor('Dana').memberId,
    )

    await phone.pushOutbox()

    expect(resources).toEqual([
        'families',
        'members',
        'members',
        'teens',
        'drives',
    ])
})

it('records why the server is not creating the family', async () => {
    const phone = await openTestClient({
        fetch: async () => createErrorReply(429, 'too_many_families'),
    })
    phone.actions.createFamily({ name: 'Dana', role: 'adult', teenName: 'Sam' })

    await phone.pushOutbox()

    expect(phone.store.connection.getState().creationErrorCode).toBe(
        'too_many_families',
    )
})
