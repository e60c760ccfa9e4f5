import { screen } from '@testing-library/react-native'

import { buildPhoneSeed, DANA, LUIS, SAM } from '../dev/demoFamily'
import { buildDrive } from './builders'
import { renderApp } from './renderApp'

/** Opens Home for Dana, Luis and Sam. `teen` changes Sam's fields, the rest the seed's. */
export function renderHome({ teen = {}, ...seed } = {}, scenario = {}) {
    return renderApp({
        seed: buildPhoneSeed({
            members: [DANA, LUIS],
            teens: [{ ...SAM, ...teen }],
            ...seed,
        }),
        ...scenario,
    })
}

export function getSummary() {
    return screen.getByHintText('Opens Progress')
}

export function getSummaryText() {
    return getSummary().props.accessibilityLabel
}

export function buildRunningDrive(overrides = {}) {
    return buildDrive({
        status: 'running',
        start: '2027-01-10T17:30-05:00',
        ...overrides,
    })
}
