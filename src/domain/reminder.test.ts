import { buildTeen } from '../../test/builders'
import { buildReminderBody } from './reminder'
import { getCountedLog } from './totals'

const sam = buildTeen({
    stateCode: 'IL',
    priorMinutes: 2250,
    priorNightMinutes: 420,
})
const riley = buildTeen({ name: 'Riley', stateCode: 'AL' })
const finishedTeen = buildTeen({
    name: 'Alex',
    stateCode: 'AL',
    priorMinutes: 3000,
})

const buildBody = (teens) =>
    buildReminderBody(teens.map((teen) => getCountedLog(teen, [])))

describe('buildReminderBody', () => {
    it('gives the hours to go and those at night', () => {
        expect(buildBody([sam])).toBe('12.5 hours to go (3.0 at night)')
    })

    it('has a named line for each teen with hours to go', () => {
        expect(buildBody([sam, finishedTeen, riley])).toBe(
            'Sam: 12.5 hours to go (3.0 at night)\nRiley: 50.0 hours to go',
        )
    })

    it('has no text when every goal is met', () => {
        expect(buildBody([finishedTeen])).toBeNull()
    })
})
