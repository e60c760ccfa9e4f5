import { ChoiceGroup } from '../../components/ChoiceGroup'
import { ChoiceRow } from '../../components/ChoiceRow'
import { resolveStateGoal } from '../../domain/goal'
import { formatHoldingPeriod, type StateRule } from '../../domain/stateRules'
import { describeHours } from './describeHours'

interface VariantChoiceProps {
    rule: StateRule
    variantKey: string | null
    onChange: (variantKey: string | null) => void
}

export function VariantChoice({
    rule,
    variantKey,
    onChange,
}: VariantChoiceProps) {
    const options = [
        { key: null, eligibility: 'Standard rules' },
        ...rule.variants,
    ]

    return (
        <ChoiceGroup title="Which applies?">
            {options.map(({ key, eligibility }) => (
                <ChoiceRow
                    key={eligibility}
                    label={eligibility}
                    description={describeVariant(rule, key)}
                    isSelected={key === variantKey}
                    onPress={() => {
                        onChange(key)
                    }}
                />
            ))}
        </ChoiceGroup>
    )
}

/** Names the holding period only where it differs from the standard one. */
function describeVariant(rule: StateRule, variantKey: string | null): string {
    const goal = resolveStateGoal(rule, variantKey)
    const holdingPeriod = formatHoldingPeriod(goal)
    return holdingPeriod === formatHoldingPeriod(rule)
        ? describeHours(goal)
        : `${describeHours(goal)} · Holding period: ${holdingPeriod.toLowerCase()}`
}
