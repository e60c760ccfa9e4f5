import type { Teen } from '../../src/domain/records'
import { buildDrive } from '../../test/builders'
import { buildDemoSeed, SAM } from '../demoFamily'
import type { PhoneSeed } from '../server/seeds'
import { NOW } from './captureScenario'

/** With the demo drives, these earlier hours meet Pennsylvania's goal. */
export const FINISHED_HOURS = {
    priorMinutes: 30 * 60,
    priorNightMinutes: 5 * 60,
    priorWeatherMinutes: 4 * 60,
}

/** The demo family with Sam as its only teen, changed by `overrides`. */
export function buildTeenSeed(overrides: Partial<Teen>): PhoneSeed {
    const seed = buildDemoSeed(NOW)
    return {
        ...seed,
        teens: [{ ...SAM, permitDate: '2026-10-18', ...overrides }],
        drives: seed.drives?.filter(({ teenId }) => teenId === SAM.id),
    }
}

/** A day minimum, and one drive over the daily cap. */
export const TEXAS_SEED: PhoneSeed = {
    ...buildTeenSeed({
        name: 'Alex',
        stateCode: 'TX',
        permitDate: '2026-08-01',
        priorMinutes: 19 * 60,
        priorNightMinutes: 5 * 60,
    }),
    drives: [
        buildDrive({ start: '2027-01-09T09:00-05:00', minutes: 180 }),
        buildDrive({
            start: '2027-01-07T19:10-05:00',
            minutes: 35,
            rain: true,
        }),
    ],
}
