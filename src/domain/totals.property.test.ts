import { array, assert, boolean, integer, property, record } from 'fast-check'
import { buildDrive, buildTeen } from '../../test/builders'
import { estimateFinish } from './estimate'
import { isLocalDate } from './localDate'
import { calculateProgress } from './progress'
import {
    buildRunningTotal,
    calculateWeeklyTarget,
    listRecentWeeks,
} from './progressSeries'
import { STATE_RULES } from './stateRules'
import { calculateTotals, getCountedLog } from './totals'

const TODAY = '2026-11-10'
const RUN_OPTIONS = { seed: 20270110, numRuns: 10 }

// Twelve days around the autumn clock change: dense enough for overlaps and both caps.
const FIRST_START_MS = Date.parse('2026-10-26T00:00Z')
const driveShapes = array(
    record({
        startQuarterHour: integer({ min: 0, max: 12 * 96 }),
        minutes: integer({ min: 1, max: 720 }),
        rain: boolean(),
    }),
    { maxLength: 15, size: 'max' },
)

const goals = STATE_RULES.flatMap((rule) =>
    [null, ...rule.variants.map(({ key }) => key)].map((variantKey) => ({
        rule,
        variantKey,
    })),
)

function checkLogs({ rule, variantKey }, checkLog) {
    const { timeZone, refLat: lat, refLon: lon } = rule
    const teen = buildTeen({
        stateCode: rule.code,
        stateVariantKey: variantKey,
        timeZone,
    })
    const toDrive = ({ startQuarterHour, ...shape }) =>
        buildDrive({
            ...shape,
            start: new Date(
                FIRST_START_MS + startQuarterHour * 900_000,
            ).toISOString(),
            lat,
            lon,
            timeZone,
        })
    assert(
        property(driveShapes, (shapes) => {
            checkLog(teen, shapes.map(toDrive))
        }),
        RUN_OPTIONS,
    )
}

function listNumbers(value) {
    if (typeof value === 'number') return [value]
    return value !== null && typeof value === 'object'
        ? Object.values(value).flatMap(listNumbers)
        : []
}

function countDistinctMinutes(drives) {
    const minutes = drives.flatMap((drive) =>
        Array.from(
            { length: drive.minutes },
            (_, index) => Date.parse(drive.start) / 60_000 + index,
        ),
    )
    return new Set(minutes).size
}

describe.each(goals)('$rule.name, variant $variantKey', (goal) => {
    it('never counts more than was logged or driven', () => {
        checkLogs(goal, (teen, drives) => {
            const { logged, counted } = calculateTotals(teen, drives)

            expect(counted.totalMinutes).toBeLessThanOrEqual(
                Math.min(logged.totalMinutes, countDistinctMinutes(drives)),
            )
        })
    })

    it('counts each tagged minute once', () => {
        checkLogs(goal, (teen, drives) => {
            expect(calculateTotals(teen, drives).counted.weatherMinutes).toBe(
                countDistinctMinutes(drives.filter(({ rain }) => rain)),
            )
        })
    })

    it('does not depend on the order of the drives', () => {
        checkLogs(goal, (teen, drives) => {
            expect(calculateTotals(teen, [...drives].reverse())).toEqual(
                calculateTotals(teen, drives),
            )
        })
    })

    it('gives no NaN, negative figure or invalid date', () => {
        checkLogs(goal, (teen, drives) => {
            const log = getCountedLog(teen, drives)
            const figures = listNumbers([
                log.logged,
                log.counted,
                log.drives.map(({ counted }) => counted),
                calculateProgress(log),
                listRecentWeeks(log, TODAY),
                buildRunningTotal(log, TODAY),
                calculateWeeklyTarget(log, TODAY),
            ])

            expect(
                figures.filter(
                    (figure) => !Number.isFinite(figure) || figure < 0,
                ),
            ).toEqual([])
            expect(
                isLocalDate(estimateFinish(log, TODAY).finishDate ?? TODAY),
            ).toBe(true)
        })
    })
})
