import { buildDrive, buildMember, FAMILY_ID } from '../../test/builders'
import { createTestFamily, LEE_ID } from '../../test/testClient'
import { selectActiveAdults } from '../store/selectors'

describe('leaving', () => {
    it('sends pending drives, then erases the copy', async () => {
        const family = createTestFamily()
        const phone = await family.openPhone({
            pending: { drives: [buildDrive()] },
        })

        await phone.actions.leaveFamily()

        expect(family.listServerDrives()).toHaveLength(1)
        expect(phone.getState().session).toBeNull()
    })

    it('lists refused drives and keeps the copy', async () => {
        const drive = buildDrive()
        const phone = await createTestFamily().openPhone({
            refused: { drives: [drive], code: 'drive_limit' },
        })

        const result = await phone.actions.leaveFamily()

        expect(result.records).toEqual([
            {
                kind: 'drives',
                record: drive,
                reason: 'The family has reached its limit of 5,000 drives.',
            },
        ])
        expect(phone.listDrives()).toHaveLength(1)
    })

    it('discards refused drives once that is confirmed', async () => {
        const phone = await createTestFamily().openPhone({
            refused: { drives: [buildDrive()], code: 'drive_limit' },
        })

        await phone.actions.leaveFamily({ discardsUnsentRecords: true })

        expect(phone.getState().session).toBeNull()
    })

    it('is refused to the last adult', async () => {
        const phone = await createTestFamily({
            members: [buildMember()],
        }).openPhone()

        expect((await phone.actions.leaveFamily()).code).toBe('last_adult')
    })

    it('keeps a drive that is saved during the request', async () => {
        const family = createTestFamily()
        const phone = await family.openPhone(
            {},
            {
                fetch: (request) => {
                    phone.saveDriveForm(buildDrive())
                    return family.server.fetch(request)
                },
            },
        )

        await phone.actions.leaveFamily()

        expect(phone.listDrives()).toHaveLength(1)
        expect(phone.getState().session.hasAccessEnded).toBe(true)
    })
})

describe('removing a member', () => {
    it('shows the removal and the new code when it resolves', async () => {
        const phone = await createTestFamily().openPhone()

        await phone.actions.removeMember(LEE_ID)

        expect(selectActiveAdults(phone.getState())).toMatchObject([
            { name: 'Dana' },
        ])
        expect(phone.getState().session.code).toBe('RSTAAA')
    })

    it('locks out a member who left just before the removal', async () => {
        const family = createTestFamily()
        const phone = await family.openPhone()
        const lee = await family.openLeePhone()
        await lee.actions.leaveFamily()

        await phone.actions.removeMember(LEE_ID)

        expect(
            await lee.actions.joinFamily({
                code: 'KWRTBM',
                name: 'Lee',
                role: 'adult',
            }),
        ).toMatchObject({ code: 'code_not_found' })
    })

    it('works for a supervisor who has not been sent yet', async () => {
        const phone = await createTestFamily().openPhone()
        const { memberId } = phone.actions.addSupervisor('Pat')

        expect(await phone.actions.removeMember(memberId)).toEqual({
            isOk: true,
        })
    })
})

it('shows the new code after replacing it', async () => {
    const phone = await createTestFamily().openPhone()

    await phone.actions.replaceCode()

    expect(phone.getState().session.code).toBe('RSTAAA')
})

describe('deleting the family', () => {
    it('erases it from the server and the phone', async () => {
        const family = createTestFamily({ members: [buildMember()] })
        const phone = await family.openPhone()

        await phone.actions.deleteFamily()

        expect(family.server.getSnapshot(FAMILY_ID)).toBeUndefined()
        expect(phone.getState().session).toBeNull()
    })

    it('is refused while another adult has a phone', async () => {
        const phone = await createTestFamily().openPhone()

        expect((await phone.actions.deleteFamily()).code).toBe(
            'other_adults_remain',
        )
    })
})

it.each([
    ['leaveFamily', []],
    ['removeMember', [LEE_ID]],
    ['replaceCode', []],
    ['deleteFamily', []],
])(
    '%s says that there is no connection and changes nothing',
    async (actionName, actionArguments) => {
        const phone = await createTestFamily().openPhone()
        const state = phone.getState()
        phone.network.setIsFailing(true)

        const result = await phone.actions[actionName](...actionArguments)

        expect(result.message).toBe('No connection – try again')
        expect(phone.getState()).toBe(state)
    },
)
