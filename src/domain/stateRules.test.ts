import {
    formatHoldingPeriod,
    formatPermitAge,
    searchStateRules,
    STATE_RULES,
} from './stateRules'
import { getOffsetMs } from './zonedTime'

const searchCodes = (query) => searchStateRules(query).map(({ code }) => code)

describe('STATE_RULES', () => {
    it('covers the 50 states and DC once each', () => {
        expect(new Set(STATE_RULES.map(({ code }) => code)).size).toBe(51)
    })

    it('gives no state both a daily and a weekly cap', () => {
        expect(
            STATE_RULES.filter(
                (rule) => rule.dailyCapMinutes && rule.weeklyCapMinutes,
            ),
        ).toEqual([])
    })

    it('names only existing time zones west of Greenwich', () => {
        const timeZones = STATE_RULES.flatMap((rule) => [
            rule.timeZone,
            ...rule.otherTimeZones,
        ])

        expect(
            timeZones.filter(
                (timeZone) => getOffsetMs(Date.UTC(2027, 0), timeZone) >= 0,
            ),
        ).toEqual([])
    })

    it('keeps the variant keys that teens’ records store', () => {
        const keys = STATE_RULES.flatMap(({ code, variants }) =>
            variants.map(({ key }) => `${code}:${key}`),
        )

        expect(keys).toEqual([
            'AL:driver-education',
            'AZ:defensive-driving',
            'AZ:driver-education',
            'CO:parent-training',
            'CT:driving-school',
            'KS:restricted-at-15',
            'KS:age-17',
            'MD:age-18-to-24',
            'MD:age-25-or-older',
            'MA:skills-program',
            'MN:parent-class',
            'MS:age-17-or-older',
            'MT:alternative-course',
            'NE:driver-safety-course',
            'NV:no-driver-education',
            'NJ:permit-before-2025-02',
            'ND:age-16-or-17',
            'OH:age-18-to-20',
            'OR:driver-education',
            'SD:driver-education',
            'UT:age-18',
            'WV:driver-education',
        ])
    })
})

describe('searchStateRules', () => {
    it.each([
        [' NEW  york ', ['NY']],
        ['nuevo', []],
        ['México', ['NM']],
        ['Hawaiʻi', ['HI']],
        ['tx', ['TX']],
        ['Washington, D.C.', ['DC']],
        ['kansas', ['KS', 'AR']],
        ['(', []],
    ])('answers "%s" with %j', (query, expectedCodes) => {
        expect(searchCodes(query)).toEqual(expectedCodes)
    })

    it('puts a postal code before names that only contain it', () => {
        expect(searchCodes('ia')[0]).toBe('IA')
    })

    it('lists every state for a blank query', () => {
        expect(searchCodes(' ')).toHaveLength(51)
    })
})

describe('rule text', () => {
    it.each([
        [6, 0, '6 months'],
        [0, 180, '180 days'],
        [12, 1, '12 months and 1 day'],
        [0, 0, 'None'],
    ])(
        'words %i months and %i days as %s',
        (holdingMonths, holdingDays, expected) => {
            expect(formatHoldingPeriod({ holdingMonths, holdingDays })).toBe(
                expected,
            )
        },
    )

    it.each([
        [192, '16'],
        [186, '15 years 6 months'],
    ])('words a permit age of %i months as %s', (months, expected) => {
        expect(formatPermitAge(months)).toBe(expected)
    })
})
