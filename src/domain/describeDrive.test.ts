import { createTotals } from './countedDrive'
import { describeCountedPart } from './describeDrive'

it.each([
    [60, 30, null],
    [60, 0, '0 min counted as night'],
    [40, 30, '40 min counted'],
    [20, 20, '20 min counted, 20 min as night'],
    [0, 0, 'Not counted'],
])(
    'describes an hour with 30 night minutes that counts %i and %i',
    (totalMinutes, nightMinutes, expectedText) => {
        const text = describeCountedPart({
            logged: createTotals(60, 30, 0),
            counted: createTotals(totalMinutes, nightMinutes, 0),
        })

        expect(text).toBe(expectedText)
    },
)
