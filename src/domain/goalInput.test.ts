import {
    formatHoursInput,
    parseCustomGoal,
    parseEarlierHours,
    parseHours,
    parsePermitDate,
} from './goalInput'

const NOT_A_NUMBER = 'Enter hours as a number, like 12.5 or 12:30'

describe('parseHours', () => {
    it.each([
        ['12.5', 750],
        ['12,5', 750],
        [' 40 ', 2400],
        ['12:30', 750],
        ['12 h 30 min', 750],
        ['40 Hours', 2400],
        ['.5', 30],
        ['1,000', 60_000],
        ['４０', 2400],
        ['', 0],
    ])('reads "%s" as %i minutes', (text, value) => {
        expect(parseHours(text)).toEqual({ isValid: true, value })
    })

    it.each([
        ['abc', NOT_A_NUMBER],
        ['1e3', NOT_A_NUMBER],
        ['12 5', NOT_A_NUMBER],
        ['1.2.3', NOT_A_NUMBER],
        ['12:5', NOT_A_NUMBER],
        ['-4', 'Hours can’t be negative'],
        ['12:75', 'Minutes go up to 59, like 12:30'],
        ['1001', 'Enter 1,000 hours or fewer'],
    ])('refuses "%s" with "%s"', (text, error) => {
        expect(parseHours(text)).toEqual({ isValid: false, error })
    })

    it('reads back every value that formatHoursInput writes', () => {
        const minuteValues = Array.from(
            { length: 3000 },
            (_, minutes) => minutes,
        )

        expect(
            minuteValues.map(
                (minutes) => parseHours(formatHoursInput(minutes)).value,
            ),
        ).toEqual(minuteValues)
    })
})

describe('parseCustomGoal', () => {
    it('gives hours, with 0 for a blank field', () => {
        expect(
            parseCustomGoal({ total: '12,5', night: '2', weather: '' }).value,
        ).toEqual({ customTotalH: 12.5, customNightH: 2, customWeatherH: 0 })
    })

    it.each([
        [
            { total: '', night: '2', weather: '' },
            { total: 'Enter the total hours' },
        ],
        [{ total: 'abc', night: '2', weather: '' }, { total: NOT_A_NUMBER }],
        [
            { total: '10', night: '11', weather: '' },
            { night: 'Night hours can’t be more than the total' },
        ],
        [
            { total: '10', night: '', weather: '11' },
            { weather: 'Bad-weather hours can’t be more than the total' },
        ],
    ])('refuses %j beside the field at fault', (values, errors) => {
        expect(parseCustomGoal(values)).toEqual({ isValid: false, errors })
    })
})

describe('parseEarlierHours', () => {
    it('gives minutes', () => {
        expect(
            parseEarlierHours({ total: '22', night: '4', weather: '0:45' })
                .value,
        ).toEqual({
            priorMinutes: 1320,
            priorNightMinutes: 240,
            priorWeatherMinutes: 45,
        })
    })

    it('refuses night hours without a total', () => {
        expect(
            parseEarlierHours({ total: '', night: '4', weather: '' }).errors,
        ).toEqual({ night: 'Night hours can’t be more than the total' })
    })
})

describe('parsePermitDate', () => {
    it.each([null, '2027-01-10'])('accepts %s', (value) => {
        expect(parsePermitDate(value, '2027-01-10')).toEqual({
            isValid: true,
            value,
        })
    })

    it('refuses tomorrow', () => {
        expect(parsePermitDate('2027-01-11', '2027-01-10').error).toBe(
            'The permit date can’t be in the future',
        )
    })
})
