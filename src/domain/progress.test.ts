import { buildTeen } from '../../test/builders'
import { calculateProgress } from './progress'
import { getCountedLog } from './totals'

function getProgress(stateCode, priorMinutes, priorNightMinutes = 0) {
    return calculateProgress(
        getCountedLog(
            buildTeen({ stateCode, priorMinutes, priorNightMinutes }),
            [],
        ),
    )
}

describe('calculateProgress', () => {
    it('takes the hours to go from night when more of those are left', () => {
        expect(getProgress('IL', 49 * 60, 4 * 60).hoursToGoText).toBe('6.0')
    })

    it('counts the day minimum that extra night hours cannot fill', () => {
        expect(getProgress('TX', 30 * 60, 15 * 60)).toMatchObject({
            hoursToGoText: '5.0',
            isGoalMet: false,
        })
    })

    it('takes the hours to go from bad weather when only those are left', () => {
        expect(getProgress('PA', 70 * 60, 10 * 60).hoursToGoText).toBe('5.0')
    })

    it('does not show a goal as met two minutes early', () => {
        expect(getProgress('AL', 2998)).toMatchObject({
            total: { hoursText: '49.9' },
            hoursToGoText: '0.1',
            isGoalMet: false,
        })
    })

    it('fills the ring no further than the goal', () => {
        expect(getProgress('AL', 4000)).toMatchObject({
            total: { fraction: 1 },
            isGoalMet: true,
        })
    })

    it('does not call a goal met in a state with no minimum', () => {
        expect(getProgress('AR', 600)).toMatchObject({
            hasGoal: false,
            isGoalMet: false,
            total: { hoursText: '10.0' },
        })
    })

    it.each([
        ['PA', ['Night', 'Bad weather']],
        ['TX', ['Day', 'Night', 'Bad weather']],
        ['AK', ['Night or bad weather', 'Bad weather']],
    ])('lists the subcategories of %s as %j', (stateCode, expectedLabels) => {
        expect(
            getProgress(stateCode, 0).subcategories.map(({ label }) => label),
        ).toEqual(expectedLabels)
    })
})
