import { constantFrom, nat, record, sample } from 'fast-check'
import { inject } from 'vitest'

import { createFamilyBackup } from '../../../server/test/testDatabase.ts'
import { MS_PER_HOUR } from '../../../src/domain/localDate'
import { RECORD_KINDS } from '../../../src/store/recordKinds'
import { listRecords } from '../../../src/store/recordUpdates'
import { openFaultyPhone, SimulatedFault } from './faultyPhone'
import { pickItem, runUserAction, USER_ACTION_NAMES } from './userActions'

const STEP_COUNT = 60

export function listAllRecords(client) {
    return RECORD_KINDS.flatMap((kind) =>
        listRecords(client.getState(), kind),
    ).sort((a, b) => a.id.localeCompare(b.id))
}

/** Runs the step's user action and, once storage has it, notes each version that it replaced. */
async function saveChange(step) {
    const { client } = step.phone
    const previousRecords = new Map(
        listAllRecords(client).map((value) => [value.id, value]),
    )
    runUserAction(step)
    const changes = listAllRecords(client)
        .map((saved) => ({ saved, replaced: previousRecords.get(saved.id) }))
        .filter(({ saved, replaced }) => saved !== replaced)
    await client.store.flushWrites()
    if (!client.getState().hasWriteFailed)
        step.simulation.savedChanges.push(...changes)
}

async function syncWithFault({ phone, choice }, send) {
    phone.nextFault = { skipCount: choice % 2, send }
    await phone.client.syncOnce()
    phone.nextFault = null
}

function syncAllPhones({ phones }) {
    return Promise.all(phones.map((phone) => phone.client.syncOnce()))
}

const STEPS = {
    saveChange,
    sync: ({ phone }) => phone.client.syncOnce(),
    push: ({ phone }) => phone.client.pushOutbox(),
    poll: ({ phone }) => phone.client.pullChanges(),
    syncConcurrently: ({ simulation }) => syncAllPhones(simulation),
    setConnection({ phone, choice }) {
        phone.isOffline = choice % 2 === 0
    },
    setClock({ phone, choice }) {
        phone.clockErrorMs = pickItem([-MS_PER_HOUR, 0, MS_PER_HOUR], choice)
    },
    loseRequest: (step) =>
        syncWithFault(step, () => {
            throw new SimulatedFault()
        }),
    loseReply: (step) =>
        syncWithFault(step, async (send) => {
            await (await send()).text()
            throw new SimulatedFault()
        }),
    async editDuringPush(step) {
        await saveChange(step)
        await syncWithFault(step, async (send) => {
            const response = await send()
            await saveChange({ ...step, stepIndex: step.stepIndex + 1 })
            return response
        })
    },
    overtakePoll: (step) =>
        syncWithFault(step, async (send) => {
            const response = await send()
            await step.phone.client.pullChanges()
            return response
        }),
    async killDuringSync({ phone, choice }) {
        phone.remainingEntryCount = choice % 5
        await phone.client.syncOnce()
        await phone.kill()
    },
    async killDuringSave(step) {
        step.phone.remainingEntryCount = step.choice % 2
        await saveChange(step)
        await step.phone.client.pushOutbox()
        await step.phone.kill()
    },
    restartServer: ({ simulation }) =>
        Promise.all([syncAllPhones(simulation), simulation.server.restart()]),
    async backUpOrRestore({ simulation, choice }) {
        if (choice % 2 === 0) await simulation.backup.restore()
        else
            simulation.backup = await createFamilyBackup(
                inject('databaseUrl'),
                simulation.familyId,
            )
    },
}

const STEP_WEIGHTS = {
    saveChange: 12,
    sync: 5,
    editDuringPush: 2,
    killDuringSync: 2,
    backUpOrRestore: 3,
}

const stepArbitrary = record({
    name: constantFrom(
        ...Object.keys(STEPS).flatMap((name) =>
            Array(STEP_WEIGHTS[name] ?? 1).fill(name),
        ),
    ),
    actionName: constantFrom(...USER_ACTION_NAMES),
    phoneIndex: nat(2),
    choice: nat(59),
})

/** Three phones in one new family, and a backup of it. */
export async function createSimulation(server) {
    const phones = await Promise.all(
        [0, 1, 2].map(() => openFaultyPhone(server.fetch)),
    )
    const [dana, lee, sam] = phones.map((phone) => phone.client)
    dana.actions.createFamily({ name: 'Dana', role: 'adult', teenName: 'Sam' })
    await dana.syncOnce()
    const { code, familyId } = dana.getState().session
    await lee.actions.joinFamily({ code, name: 'Lee', role: 'adult' })
    await sam.actions.joinFamily({ code, name: 'Sam', role: 'teen' })
    await syncAllPhones({ phones })
    const backup = await createFamilyBackup(inject('databaseUrl'), familyId)
    return { server, phones, familyId, backup, savedChanges: [] }
}

export async function runSchedule(simulation, seed: number) {
    const steps = await sample(stepArbitrary, {
        seed,
        numRuns: STEP_COUNT,
        unbiased: true,
    })
    for (const [index, step] of steps.entries()) {
        const phone = simulation.phones[step.phoneIndex]
        // Doubled, because a step can run two actions.
        await STEPS[step.name]({
            ...step,
            simulation,
            phone,
            stepIndex: index * 2,
        })
        await phone.client.store.flushWrites()
    }
}

/** Syncs without faults, then reopens each app, so that what is compared is what was stored. */
export async function settleSimulation({ phones }) {
    for (const phone of phones) phone.isOffline = false
    // A round to find what the server lost, one to send it, one for what referred to it, and one to deliver.
    for (let round = 0; round < 4; round++) {
        for (const phone of phones) await phone.client.syncOnce()
    }
    for (const phone of phones) await phone.kill()
}
