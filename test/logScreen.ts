import { buildPhoneSeed } from '../dev/demoFamily'
import { buildDrive } from './builders'
import { renderApp } from './renderApp'

export const THREE_DRIVES = [
    buildDrive({ start: '2027-01-07T19:10-05:00', minutes: 35 }),
    buildDrive({ start: '2027-01-10T11:30-05:00', minutes: 45, rain: true }),
    buildDrive({ start: '2027-01-10T07:40-05:00', minutes: 20 }),
]

export function renderLog(seed = {}, scenario = {}) {
    return renderApp({ path: '/log', seed: buildPhoneSeed(seed), ...scenario })
}
