import { calculateChartGeometry } from './chartGeometry'

const TODAY = '2027-01-11'

/** The plot is 100 by 100 pixels inside a margin of 6. */
function getGeometry(series = {}, holdingEndDate = null) {
    return calculateChartGeometry({
        series: {
            points: [
                { date: '2027-01-01', minutes: 0 },
                { date: TODAY, minutes: 150 },
            ],
            projection: null,
            goalMinutes: 600,
            ...series,
        },
        today: TODAY,
        holdingEndDate,
        width: 112,
        height: 112,
    })
}

describe('calculateChartGeometry', () => {
    it('ends the axis at the projection', () => {
        const projection = { date: '2027-02-10', minutes: 600 }

        expect(getGeometry({ projection })).toMatchObject({
            todayPoint: { x: 31, y: 81 },
            projectionPoint: { x: 106, y: 6 },
        })
    })

    it('ends the axis with the holding period when that is later', () => {
        const projection = { date: '2027-01-21', minutes: 600 }

        expect(getGeometry({ projection }, '2027-02-10')).toMatchObject({
            projectionPoint: { x: 56 },
            holdingEndX: 106,
        })
    })

    it('does not mark a holding period that is over', () => {
        expect(getGeometry({}, '2027-01-05').holdingEndX).toBeNull()
    })

    it('lowers the goal line when the total exceeds it', () => {
        expect(getGeometry({ goalMinutes: 75 }).goalY).toBe(56)
    })

    it('keeps the goal label on the left while the goal is unmet', () => {
        expect(getGeometry({}, '2027-10-01').isGoalLabelOnRight).toBe(false)
    })

    it('moves the goal label off a total that meets the goal near the left edge', () => {
        expect(
            getGeometry({ goalMinutes: 140 }, '2027-10-01').isGoalLabelOnRight,
        ).toBe(true)
    })

    it('spans the width for a log that began today', () => {
        const points = [
            { date: TODAY, minutes: 0 },
            { date: TODAY, minutes: 150 },
        ]

        expect(getGeometry({ points }).linePoints).toEqual([
            { x: 6, y: 106 },
            { x: 106, y: 81 },
        ])
    })
})
