import { buildDrive, buildTeen } from '../../test/builders'
import {
    buildRunningTotal,
    calculateWeeklyTarget,
    listRecentWeeks,
} from './progressSeries'
import { getCountedLog } from './totals'

const TODAY = '2027-01-10'
const drives = [
    buildDrive({ start: '2026-12-21T10:00-05:00', minutes: 60 }),
    buildDrive({ start: '2027-01-05T20:00-05:00', minutes: 30 }),
]

describe('listRecentWeeks', () => {
    it('ends with this week and includes weeks with no driving', () => {
        expect(
            listRecentWeeks(getCountedLog(buildTeen(), drives), TODAY, 3),
        ).toMatchObject([
            { weekStart: '2026-12-21', dayMinutes: 60, nightMinutes: 0 },
            { weekStart: '2026-12-28', totalMinutes: 0 },
            { weekStart: '2027-01-04', dayMinutes: 0, nightMinutes: 30 },
        ])
    })
})

describe('buildRunningTotal', () => {
    it('climbs week by week from the earlier hours on the permit date', () => {
        const log = getCountedLog(
            buildTeen({ permitDate: '2026-12-20', priorMinutes: 120 }),
            drives,
        )

        expect(buildRunningTotal(log, TODAY).points).toEqual([
            { date: '2026-12-20', minutes: 120 },
            { date: '2026-12-27', minutes: 180 },
            { date: '2027-01-03', minutes: 180 },
            { date: '2027-01-10', minutes: 210 },
        ])
    })

    it('projects to the goal on the date that the hours are done', () => {
        const log = getCountedLog(
            buildTeen({ goalType: 'custom', customTotalH: 3 }),
            drives,
        )

        expect(buildRunningTotal(log, TODAY).projection).toEqual({
            date: '2027-02-07',
            minutes: 180,
        })
    })

    it('has no projection without a pace', () => {
        expect(
            buildRunningTotal(getCountedLog(buildTeen(), []), TODAY).projection,
        ).toBeNull()
    })
})

describe('calculateWeeklyTarget', () => {
    const getTarget = (teenFields) =>
        calculateWeeklyTarget(getCountedLog(buildTeen(teenFields), []), TODAY)

    it('spreads the hours to go over the rest of the holding period', () => {
        expect(
            getTarget({ permitDate: '2026-10-18', priorMinutes: 2472 }),
        ).toEqual({
            minutesPerWeek: 102,
            date: '2027-04-18',
            isAchievable: true,
        })
    })

    it('knows when the state’s cap rules the pace out', () => {
        expect(
            getTarget({ stateCode: 'TX', permitDate: '2026-07-20' })
                .isAchievable,
        ).toBe(false)
    })

    it('has no target after the holding period', () => {
        expect(getTarget({ permitDate: '2026-01-01' })).toBeNull()
    })
})
