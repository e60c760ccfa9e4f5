import { buildTeen } from '../../test/builders'
import { chooseTeenTimeZone, resolveGoal, resolveStateGoal } from './goal'
import { findStateRule } from './stateRules'

describe('resolveGoal', () => {
    it('requires 30 hours in Texas, 20 by day and 10 at night', () => {
        expect(resolveGoal(buildTeen({ stateCode: 'TX' })).required).toEqual({
            totalMinutes: 1800,
            dayMinutes: 1200,
            nightMinutes: 600,
            weatherMinutes: 0,
        })
    })

    it('takes the hours and the holding period from a variant', () => {
        const goal = resolveGoal(
            buildTeen({ stateCode: 'MD', stateVariantKey: 'age-25-or-older' }),
        )

        expect(goal).toMatchObject({
            required: { totalMinutes: 840, nightMinutes: 180 },
            holdingMonths: 0,
            holdingDays: 45,
        })
    })

    it('uses the state’s main hours for an unknown variant', () => {
        expect(
            resolveGoal(
                buildTeen({ stateCode: 'OR', stateVariantKey: 'retired' }),
            ).required.totalMinutes,
        ).toBe(6000)
    })

    it('lowers the day minimum to fit a variant’s smaller total', () => {
        const ohio = findStateRule('OH')
        const rule = {
            ...ohio,
            variants: [{ ...ohio.variants[0], key: 'short', totalH: 25 }],
        }

        expect(resolveStateGoal(rule, 'short').required.dayMinutes).toBe(900)
    })

    it('ignores a leftover state on a custom goal', () => {
        const goal = resolveGoal(
            buildTeen({ goalType: 'custom', customTotalH: 12.5 }),
        )

        expect(goal).toMatchObject({
            rule: null,
            required: { totalMinutes: 750, nightMinutes: 0 },
        })
    })

    it('has no goal for an unknown state', () => {
        expect(resolveGoal(buildTeen({ stateCode: 'ZZ' })).type).toBe('none')
    })
})

describe('chooseTeenTimeZone', () => {
    it('keeps a phone zone that the state uses', () => {
        expect(
            chooseTeenTimeZone(
                buildTeen({ stateCode: 'TX' }),
                'America/Denver',
            ),
        ).toBe('America/Denver')
    })

    it('takes the state’s zone for a phone elsewhere', () => {
        expect(
            chooseTeenTimeZone(buildTeen({ stateCode: 'TX' }), 'Europe/Paris'),
        ).toBe('America/Chicago')
    })

    it('keeps the phone zone for a custom goal', () => {
        expect(
            chooseTeenTimeZone(
                buildTeen({ goalType: 'custom' }),
                'Europe/Paris',
            ),
        ).toBe('Europe/Paris')
    })
})
