import { getRandomValues, randomUUID } from 'expo-crypto'

import type { IdGenerator } from './types'

const DEVICE_ID_BYTE_COUNT = 32

export const idGenerator: IdGenerator = {
    createRecordId: randomUUID,
    // Unlike getRandomBytes, getRandomValues never falls back to Math.random.
    createDeviceId: () =>
        Array.from(
            getRandomValues(new Uint8Array(DEVICE_ID_BYTE_COUNT)),
            (byte) => byte.toString(16).padStart(2, '0'),
        ).join(''),
}
