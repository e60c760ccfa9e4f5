import Svg, { Circle, Path } from 'react-native-svg'

const WIDTH = 390
const HEIGHT = 330
/** The share of the height that lies above the horizon. */
const SKY_FRACTION = 0.7

const STARS = [
    [50, 70],
    [80, 120],
    [120, 52],
    [240, 40],
    [300, 64],
    [345, 110],
] as const

interface SunsetRoadProps {
    width: number
    maxHeight: number
}

/** The Welcome picture, in the same colors in light and dark. A low one is cropped around the horizon. */
export function SunsetRoad({ width, maxHeight }: SunsetRoadProps) {
    const scale = width / WIDTH
    const visibleHeight = Math.min(HEIGHT, maxHeight / scale)
    const top = (HEIGHT - visibleHeight) * SKY_FRACTION

    return (
        <Svg
            width={width}
            height={visibleHeight * scale}
            viewBox={[0, top, WIDTH, visibleHeight].join(' ')}
        >
            <Path d="M0 0H390V330H0Z" fill="#201d8a" />
            <Path d="M0 95H390V330H0Z" fill="#3a38a0" />
            <Path d="M0 150H390V330H0Z" fill="#6a6bd4" />
            <Path d="M0 192H390V330H0Z" fill="#ffddb0" />
            {STARS.map(([x, y]) => (
                <Circle key={x} cx={x} cy={y} r={1.8} fill="#ffffff" />
            ))}
            <Circle cx={195} cy={228} r={62} fill="#ffb94f" />
            <Path
                d="M0 215Q90 190 195 231Q295 197 390 218V330H0Z"
                fill="#008860"
            />
            <Path
                d="M0 268Q100 226 195 232Q295 228 390 272V330H0Z"
                fill="#005139"
            />
            <Path d="M190 231H200L300 330H90Z" fill="#191c1a" />
            <Path
                d="M194.4 238h1.2l.4 12h-2zM193.6 260h2.8l1 22h-4.8zM192.4 296h5.2l1.4 34h-8z"
                fill="#ffddb0"
            />
        </Svg>
    )
}
