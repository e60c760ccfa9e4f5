import {
    formatDuration,
    formatDurationInWords,
    formatElapsed,
    formatHours,
    formatHoursAndMinutes,
    formatHoursLeft,
} from './formatDuration'

describe('durations', () => {
    it.each([
        [45, '45 min'],
        [60, '1 h'],
        [80, '1 h 20 min'],
    ])('shortens %i minutes to %s', (minutes, expected) => {
        expect(formatDuration(minutes)).toBe(expected)
    })

    it('keeps both units for forms', () => {
        expect(formatHoursAndMinutes(120)).toBe('2 h 0 min')
    })

    it('uses singular nouns for one', () => {
        expect(formatDurationInWords(61)).toBe('1 hour 1 minute')
    })

    it.each([
        [2_538_900, '42:18'],
        [15_000_000, '4:10:00'],
        [-5000, '0:00'],
    ])('shows %i elapsed milliseconds as %s', (elapsedMs, expected) => {
        expect(formatElapsed(elapsedMs)).toBe(expected)
    })
})

describe('decimal hours', () => {
    it('rounds half a tenth up', () => {
        expect(formatHours(9)).toBe('0.2')
    })

    it('stays below an unmet goal', () => {
        expect(formatHours(2999, 3000)).toBe('49.9')
    })

    it('shows a goal that is exactly met', () => {
        expect(formatHours(3000, 3000)).toBe('50.0')
    })

    it('shows one minute left as a tenth', () => {
        expect(formatHoursLeft(1)).toBe('0.1')
    })

    it('rounds a tie so that hours and hours left add up to the goal', () => {
        expect([formatHours(135, 300), formatHoursLeft(165)]).toEqual([
            '2.3',
            '2.7',
        ])
    })
})
