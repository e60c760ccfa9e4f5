import type { Teen } from './records'
import { findStateRule, type StateRule, type StateVariant } from './stateRules'

/** Minutes by category. Day and night add up to the total; bad weather overlaps both. */
export interface Totals {
    totalMinutes: number
    dayMinutes: number
    nightMinutes: number
    weatherMinutes: number
}

/** The fields of a teen that choose the goal. */
export type GoalFields = Pick<
    Teen,
    | 'goalType'
    | 'stateCode'
    | 'stateVariantKey'
    | 'customTotalH'
    | 'customNightH'
    | 'customWeatherH'
>

export interface Goal {
    /** `none` until the family has chosen. */
    type: 'state' | 'custom' | 'none'
    /** "Texas", "Custom goal" or "No goal yet". */
    name: string
    /** Null unless `type` is `state`. */
    rule: StateRule | null
    variant: StateVariant | null
    /** 0 in a category means that it is not required. */
    required: Totals
    holdingMonths: number
    holdingDays: number
    /** "Night", or "Night or bad weather" where the state pools the two. */
    nightLabel: string
}

const NO_GOAL: Goal = {
    type: 'none',
    name: 'No goal yet',
    rule: null,
    variant: null,
    required: {
        totalMinutes: 0,
        dayMinutes: 0,
        nightMinutes: 0,
        weatherMinutes: 0,
    },
    holdingMonths: 0,
    holdingDays: 0,
    nightLabel: 'Night',
}

/** Whole minutes from a goal's hours, where null is 0. */
export function toMinutes(hours: number | null): number {
    return Math.round((hours ?? 0) * 60)
}

/** The goal for a state. An unknown `variantKey` gives the state's main requirement. */
export function resolveStateGoal(
    rule: StateRule,
    variantKey: string | null,
): Goal {
    const variant = rule.variants.find(({ key }) => key === variantKey) ?? null
    const { totalH, nightH, weatherH, holdingMonths, holdingDays } =
        variant ?? rule
    // Variants carry no day minimum, so the state's applies as far as their total has room.
    const dayH = Math.min(rule.dayH, totalH - nightH)
    return {
        type: 'state',
        name: rule.name,
        rule,
        variant,
        required: {
            totalMinutes: toMinutes(totalH),
            dayMinutes: toMinutes(dayH),
            nightMinutes: toMinutes(nightH),
            weatherMinutes: toMinutes(weatherH),
        },
        holdingMonths,
        holdingDays,
        nightLabel: rule.weatherCountsAsNight
            ? 'Night or bad weather'
            : 'Night',
    }
}

/** The one goal that a teen's state, variant or custom hours amount to. */
export function resolveGoal(teen: GoalFields): Goal {
    if (teen.goalType === 'custom') {
        return {
            ...NO_GOAL,
            type: 'custom',
            name: 'Custom goal',
            required: {
                totalMinutes: toMinutes(teen.customTotalH),
                dayMinutes: 0,
                nightMinutes: toMinutes(teen.customNightH),
                weatherMinutes: toMinutes(teen.customWeatherH),
            },
        }
    }
    const rule =
        teen.goalType === 'state' ? findStateRule(teen.stateCode) : undefined
    return rule ? resolveStateGoal(rule, teen.stateVariantKey) : NO_GOAL
}

/** The zone to store with a goal: the phone's, unless the goal's state does not use it. */
export function chooseTeenTimeZone(
    teen: GoalFields,
    phoneTimeZone: string,
): string {
    const { rule } = resolveGoal(teen)
    if (rule === null || rule.otherTimeZones.includes(phoneTimeZone))
        return phoneTimeZone
    return rule.timeZone
}
