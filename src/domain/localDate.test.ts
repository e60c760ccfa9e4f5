import { addMonths, getWeekStart, isLocalDate } from './localDate'

describe('addMonths', () => {
    it('ends on the last day of a shorter month', () => {
        expect(addMonths('2026-08-31', 6)).toBe('2027-02-28')
    })
})

describe('getWeekStart', () => {
    it.each(['2027-01-04', '2027-01-10'])(
        'puts %s in the week of Monday, January 4',
        (date) => {
            expect(getWeekStart(date)).toBe('2027-01-04')
        },
    )
})

describe('isLocalDate', () => {
    it.each(['', '2027-02-30', '2027-1-5', '01/05/2027'])(
        'rejects "%s"',
        (text) => {
            expect(isLocalDate(text)).toBe(false)
        },
    )
})
