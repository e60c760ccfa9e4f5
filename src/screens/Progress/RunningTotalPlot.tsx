import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg'

import { useAppTheme } from '../../theme/theme'
import type { ChartGeometry, Point } from './chartGeometry'

interface RunningTotalPlotProps {
    geometry: ChartGeometry
    width: number
    height: number
}

function formatPoints(points: Point[]): string {
    return points.map(({ x, y }) => `${x},${y}`).join(' ')
}

export function RunningTotalPlot({
    geometry,
    width,
    height,
}: RunningTotalPlotProps) {
    const { colors } = useAppTheme()
    const { linePoints, todayPoint, projectionPoint } = geometry
    const { goalY, baselineY, holdingEndX } = geometry
    const areaPoints = [
        { x: linePoints[0]?.x ?? 0, y: baselineY },
        ...linePoints,
        { x: todayPoint.x, y: baselineY },
    ]

    return (
        <Svg width={width} height={height}>
            <Polygon
                points={formatPoints(areaPoints)}
                fill={colors.primaryContainer}
            />
            <Line
                x2={width}
                y1={baselineY}
                y2={baselineY}
                stroke={colors.outlineVariant}
            />
            {goalY !== null && (
                <Line
                    x2={width}
                    y1={goalY}
                    y2={goalY}
                    stroke={colors.outline}
                    strokeDasharray={[2, 4]}
                />
            )}
            {holdingEndX !== null && (
                <Line
                    x1={holdingEndX}
                    x2={holdingEndX}
                    y2={baselineY}
                    stroke={colors.outline}
                    strokeWidth={1.5}
                />
            )}
            {projectionPoint && (
                <Polyline
                    points={formatPoints([todayPoint, projectionPoint])}
                    fill="none"
                    stroke={colors.primary}
                    strokeWidth={2}
                    strokeDasharray={[5, 4]}
                />
            )}
            <Polyline
                points={formatPoints(linePoints)}
                fill="none"
                stroke={colors.primary}
                strokeWidth={3}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
            <Circle
                cx={todayPoint.x}
                cy={todayPoint.y}
                r={5}
                fill={colors.primary}
            />
        </Svg>
    )
}
