import { countDaysBetween, type LocalDate } from '../../domain/localDate'
import type { RunningTotal, SeriesPoint } from '../../domain/progressSeries'

/** Keeps the marker and the strokes inside the drawing. */
const INSET = 6
const GOAL_LABEL_WIDTH = 80

export interface Point {
    x: number
    y: number
}

export interface ChartGeometry {
    startDate: LocalDate
    endDate: LocalDate
    /** The running total. Its last point is `todayPoint`. */
    linePoints: Point[]
    todayPoint: Point
    projectionPoint: Point | null
    goalY: number | null
    /** True when the running total reaches the goal line under the label's usual position. */
    isGoalLabelOnRight: boolean
    baselineY: number
    /** Null unless the holding period ends after today. */
    holdingEndX: number | null
}

interface ChartOptions {
    series: RunningTotal
    today: LocalDate
    holdingEndDate: LocalDate | null
    width: number
    height: number
}

/** Scales the series to pixels. The time axis ends at the projection or the holding period's end, whichever is later. */
export function calculateChartGeometry({
    series: { points, projection, goalMinutes },
    today,
    holdingEndDate,
    width,
    height,
}: ChartOptions): ChartGeometry {
    const startDate = points[0]?.date ?? today
    const todayMinutes = points.at(-1)?.minutes ?? 0
    const endDate = [projection?.date, holdingEndDate].reduce<LocalDate>(
        (latest, date) => (date && date > latest ? date : latest),
        today,
    )
    const dayCount = countDaysBetween(startDate, endDate)
    const maxMinutes = Math.max(
        1,
        goalMinutes,
        todayMinutes,
        projection?.minutes ?? 0,
    )
    const baselineY = height - INSET

    const scaleDate = (date: LocalDate) => {
        const fraction =
            dayCount === 0 ? 1 : countDaysBetween(startDate, date) / dayCount
        return INSET + fraction * (width - 2 * INSET)
    }
    const scaleMinutes = (minutes: number) =>
        baselineY - (minutes / maxMinutes) * (height - 2 * INSET)
    const scalePoint = ({ date, minutes }: SeriesPoint) => ({
        x: scaleDate(date),
        y: scaleMinutes(minutes),
    })

    // The first point is at the left edge even when the whole log is from today.
    const linePoints = points
        .map(scalePoint)
        .map((point, index) => (index === 0 ? { ...point, x: INSET } : point))
    const goalY = scaleMinutes(goalMinutes)

    return {
        startDate,
        endDate,
        linePoints,
        todayPoint: scalePoint({ date: today, minutes: todayMinutes }),
        projectionPoint: projection && scalePoint(projection),
        goalY: goalMinutes > 0 ? goalY : null,
        isGoalLabelOnRight: linePoints.some(
            ({ x, y }) => x < GOAL_LABEL_WIDTH && y <= goalY,
        ),
        baselineY,
        holdingEndX:
            holdingEndDate !== null && holdingEndDate > today
                ? scaleDate(holdingEndDate)
                : null,
    }
}
