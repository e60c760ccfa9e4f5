import { CONDITION_ICONS } from '../../components/conditionIcons'
import { Section } from '../../components/Section'
import { CONDITIONS, type Conditions } from '../../domain/drive'
import { ChipGroup, ChoiceChip } from './ChoiceChip'

interface ConditionChipsProps {
    conditions: Conditions
    onChange: (changes: Partial<Conditions>) => void
}

export function ConditionChips({ conditions, onChange }: ConditionChipsProps) {
    return (
        <Section title="Conditions">
            <ChipGroup>
                {CONDITIONS.map(({ key, label }) => (
                    <ChoiceChip
                        key={key}
                        role="checkbox"
                        tone="weather"
                        icon={CONDITION_ICONS[key]}
                        label={label}
                        isSelected={conditions[key]}
                        onPress={() => {
                            onChange({ [key]: !conditions[key] })
                        }}
                    />
                ))}
            </ChipGroup>
        </Section>
    )
}
