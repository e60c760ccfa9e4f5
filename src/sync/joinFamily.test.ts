import {
    buildDrive,
    buildTeen,
    FAMILY_ID,
    MEMBER_ID,
    TEEN_ID,
} from '../../test/builders'
import {
    createClock,
    createTestFamily,
    LEE_ID,
    openTestClient,
} from '../../test/testClient'
import {
    selectLinkableTeens,
    selectNewlyJoinedMembers,
    selectOwnMember,
    selectSelectedTeen,
} from '../store/selectors'

const PAT = { code: 'KWRTBM', name: 'Pat', role: 'adult' }

async function openNewPhone(
    family = createTestFamily({ drives: [buildDrive()] }),
) {
    return {
        family,
        phone: await openTestClient({ fetch: family.server.fetch }),
    }
}

it('waits for the first sync after joining', async () => {
    const { phone } = await openNewPhone()

    await phone.actions.joinFamily(PAT)

    expect(phone.getState().session.isFirstSyncPending).toBe(true)
    expect(selectOwnMember(phone.getState()).name).toBe('Pat')
})

it('has the family’s log after the first sync', async () => {
    const { phone } = await openNewPhone()
    await phone.actions.joinFamily(PAT)

    await phone.pullChanges()

    expect(phone.getState().session.isFirstSyncPending).toBe(false)
    expect(phone.listDrives()).toHaveLength(1)
})

it('says that an unknown code was not found', async () => {
    const { phone } = await openNewPhone()

    const result = await phone.actions.joinFamily({ ...PAT, code: 'ZZZZZZ' })

    expect(result).toEqual({
        isOk: false,
        code: 'code_not_found',
        message: 'Code not found',
    })
})

it('says that there is no connection', async () => {
    const { phone } = await openNewPhone()
    phone.network.setIsFailing(true)

    const result = await phone.actions.joinFamily(PAT)

    expect(result.message).toBe('No connection – try again')
})

it('says that there were too many tries', async () => {
    const body = JSON.stringify({ code: 'too_many_joins', message: 'Refused' })
    const phone = await openTestClient({
        fetch: async () => new Response(body, { status: 429 }),
    })

    const result = await phone.actions.joinFamily(PAT)

    expect(result.message).toBe('Too many tries. Wait an hour, then try again.')
})

it('sends one request for two taps', async () => {
    const fetch = jest.fn(createTestFamily().server.fetch)
    const phone = await openTestClient({ fetch })

    await Promise.all([
        phone.actions.joinFamily(PAT),
        phone.actions.joinFamily(PAT),
    ])

    expect(fetch).toHaveBeenCalledTimes(1)
})

it('asks before taking over a member with the same name', async () => {
    const { phone } = await openNewPhone()

    const result = await phone.actions.joinFamily({ ...PAT, name: 'Dana' })

    expect(result.code).toBe('member_exists')
})

it('becomes the existing member once that is confirmed', async () => {
    const { phone } = await openNewPhone()

    await phone.actions.joinFamily({
        ...PAT,
        name: 'Dana',
        replacesExistingMember: true,
    })

    expect(phone.getState().session.memberId).toBe(MEMBER_ID)
})

describe('a joining teen', () => {
    async function joinAsTeen(name) {
        const alex = buildTeen({
            id: '00000000-0000-4000-8000-00000000b002',
            name: 'Alex',
        })
        const { phone } = await openNewPhone(
            createTestFamily({ teens: [alex, buildTeen()] }),
        )
        await phone.actions.joinFamily({ ...PAT, name, role: 'teen' })
        await phone.pullChanges()
        return phone.getState()
    }

    it('opens on the log with their name', async () => {
        expect(selectSelectedTeen(await joinAsTeen('sam')).name).toBe('Sam')
    })

    it('is offered the unlinked logs when none has their name', async () => {
        expect(selectLinkableTeens(await joinAsTeen('Sammy'))).toMatchObject([
            { name: 'Alex' },
            { name: 'Sam' },
        ])
    })

    it('does not erase earlier hours that an adult saved offline', async () => {
        const { family, phone } = await openNewPhone()
        const dana = await family.openPhone(
            {},
            createClock('2026-10-02T12:00Z'),
        )
        dana.actions.updateTeen(TEEN_ID, { priorMinutes: 1320 })
        await phone.actions.joinFamily({ ...PAT, name: 'Sam', role: 'teen' })
        await phone.pullChanges()
        await phone.pushOutbox()

        await dana.syncOnce()

        expect(selectSelectedTeen(dana.getState()).priorMinutes).toBe(1320)
    })
})

describe('the notice of a join', () => {
    async function observeJoin() {
        const { family, phone } = await openNewPhone()
        const lee = await family.openLeePhone()
        await phone.actions.joinFamily(PAT)
        await Promise.all([phone.pullChanges(), lee.pullChanges()])
        return { pat: phone, lee }
    }

    it('names the new member on the other phones', async () => {
        const { lee } = await observeJoin()

        expect(selectNewlyJoinedMembers(lee.getState())).toMatchObject([
            { name: 'Pat' },
        ])
    })

    it('names nobody on the phone that joined', async () => {
        const { pat } = await observeJoin()

        expect(selectNewlyJoinedMembers(pat.getState())).toEqual([])
    })

    it('ends when acknowledged', async () => {
        const { lee } = await observeJoin()

        lee.actions.acknowledgeJoins()

        expect(selectNewlyJoinedMembers(lee.getState())).toEqual([])
    })
})

describe('joining again after access has ended', () => {
    async function removeLee() {
        const family = createTestFamily()
        const dana = await family.openPhone()
        const lee = await family.openLeePhone()
        await dana.actions.removeMember(LEE_ID)
        lee.saveDriveForm(buildDrive())
        await lee.syncOnce()
        return { family, lee, code: dana.getState().session.code }
    }

    it('uploads the pending drives', async () => {
        const { family, lee, code } = await removeLee()

        await lee.actions.joinFamily({ code, name: 'Lee', role: 'adult' })
        await lee.syncOnce()

        expect(family.listServerDrives()).toHaveLength(1)
    })

    it('refuses the code of a different family and keeps the copy', async () => {
        const { family, lee } = await removeLee()
        const { phone: stranger } = await openNewPhone(family)
        stranger.actions.createFamily({
            name: 'Kim',
            role: 'adult',
            teenName: 'Jo',
        })
        await stranger.syncOnce()
        const { code } = stranger.getState().session

        const result = await lee.actions.joinFamily({
            code,
            name: 'Lee',
            role: 'adult',
        })

        expect(result.code).toBe('different_family')
        expect(lee.listDrives()).toMatchObject([{ familyId: FAMILY_ID }])
    })
})
