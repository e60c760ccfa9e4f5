import { buildDrive, buildTeen } from '../../test/builders'
import { estimateFinish } from './estimate'
import { findHoldingPeriod } from './holdingPeriod'
import { getCountedLog } from './totals'

const TODAY = '2027-01-10'
const CUSTOM_GOAL = { goalType: 'custom', customTotalH: 10 }
const dayDrive = buildDrive({ minutes: 280 })

function getEstimate(teenFields, drives) {
    return estimateFinish(getCountedLog(buildTeen(teenFields), drives), TODAY)
}

describe('estimateFinish', () => {
    it('divides the time left by the pace of the last 28 days', () => {
        expect(getEstimate(CUSTOM_GOAL, [dayDrive])).toMatchObject({
            finishDate: '2027-02-11',
            isEarliest: false,
            message: null,
        })
    })

    it.each([
        ['2026-12-14', null],
        ['2026-12-13', 'Log a drive to see an estimate'],
    ])(
        'answers a last drive on %s with the message %s',
        (date, expectedMessage) => {
            expect(
                getEstimate(CUSTOM_GOAL, [
                    buildDrive({ start: `${date}T15:00Z` }),
                ]).message,
            ).toBe(expectedMessage)
        },
    )

    it('follows the category that takes longest', () => {
        const nightDrive = buildDrive({
            start: '2027-01-06T20:00-05:00',
            minutes: 28,
        })

        expect(
            getEstimate({ ...CUSTOM_GOAL, customNightH: 2 }, [
                dayDrive,
                nightDrive,
            ]).finishDate,
        ).toBe('2027-04-12')
    })

    it('leaves earlier hours out of the pace', () => {
        const teenFields = {
            ...CUSTOM_GOAL,
            customTotalH: 23,
            priorMinutes: 1320,
        }

        expect(getEstimate(teenFields, [buildDrive()]).finishDate).toBe(
            '2027-02-07',
        )
    })

    it('takes the pace from counted time', () => {
        expect(getEstimate({ stateCode: 'TX' }, [dayDrive]).hoursDate).toBe(
            '2028-02-06',
        )
    })

    it.each([
        [{ customNightH: 2 }, 'Log a night drive to see an estimate'],
        [{ customWeatherH: 2 }, 'Log a bad-weather drive to see an estimate'],
    ])('gives an earliest date when %j has no pace', (hours, message) => {
        expect(
            getEstimate({ ...CUSTOM_GOAL, ...hours }, [dayDrive]),
        ).toMatchObject({ finishDate: '2027-02-11', isEarliest: true, message })
    })

    it('asks for a day drive when the day minimum has no pace', () => {
        const nightDrive = buildDrive({ start: '2027-01-06T20:00-05:00' })

        expect(getEstimate({ stateCode: 'TX' }, [nightDrive]).message).toBe(
            'Log a day drive to see an estimate',
        )
    })

    it('gives no date when the only category left has no pace', () => {
        const teenFields = {
            ...CUSTOM_GOAL,
            customNightH: 2,
            priorMinutes: 600,
        }

        expect(getEstimate(teenFields, [dayDrive])).toMatchObject({
            finishDate: null,
            isEarliest: false,
            message: 'Log a night drive to see an estimate',
        })
    })

    it('says when the holding period sets the date', () => {
        const teenFields = {
            stateCode: 'AL',
            permitDate: '2026-10-18',
            priorMinutes: 2700,
        }

        expect(getEstimate(teenFields, [dayDrive])).toMatchObject({
            finishDate: '2027-04-18',
            hoursDate: '2027-01-12',
            holdingNote: 'That is when the 6-month holding period ends.',
        })
    })

    it('waits for the holding period after the hours are met', () => {
        const teenFields = {
            stateCode: 'AL',
            permitDate: '2026-10-18',
            priorMinutes: 3000,
        }

        expect(getEstimate(teenFields, [])).toMatchObject({
            finishDate: '2027-04-18',
            message: null,
        })
    })

    it('has nothing to estimate once the hours and the holding period are done', () => {
        const teenFields = {
            stateCode: 'AL',
            permitDate: '2026-01-18',
            priorMinutes: 3000,
        }

        expect(getEstimate(teenFields, [])).toMatchObject({
            finishDate: null,
            message: null,
        })
    })
})

describe('findHoldingPeriod', () => {
    const firstDrive = buildDrive({ start: '2026-11-01T15:00Z' })
    const getHoldingPeriod = (teenFields, drives = [firstDrive]) =>
        findHoldingPeriod(getCountedLog(buildTeen(teenFields), drives), TODAY)

    it('runs from the permit date', () => {
        expect(getHoldingPeriod({ permitDate: '2026-06-01' })).toMatchObject({
            endDate: '2026-12-01',
            isOver: true,
        })
    })

    it('runs from the first drive without a permit date', () => {
        expect(getHoldingPeriod({})).toMatchObject({
            endDate: '2027-05-01',
            isOver: false,
        })
    })

    it('adds months and days together', () => {
        expect(getHoldingPeriod({ stateCode: 'GA' }).endDate).toBe('2027-11-02')
    })

    it('is not over while it has no start', () => {
        expect(getHoldingPeriod({}, [])).toMatchObject({
            endDate: null,
            isOver: false,
        })
    })

    it('does not exist in New Hampshire', () => {
        expect(getHoldingPeriod({ stateCode: 'NH' })).toBeNull()
    })
})
