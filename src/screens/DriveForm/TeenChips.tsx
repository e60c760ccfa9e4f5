import { Section } from '../../components/Section'
import { useTeens } from '../../store/hooks'
import { ChipGroup, ChoiceChip } from './ChoiceChip'

interface TeenChipsProps {
    selectedId: string
    onChange: (teenId: string) => void
}

/** Renders nothing unless there is another teen to choose. */
export function TeenChips({ selectedId, onChange }: TeenChipsProps) {
    const teens = useTeens()
    if (teens.every(({ id }) => id === selectedId)) return null

    return (
        <Section title="Driver">
            <ChipGroup>
                {teens.map(({ id, name }) => (
                    <ChoiceChip
                        key={id}
                        role="radio"
                        label={name}
                        isSelected={id === selectedId}
                        onPress={() => {
                            onChange(id)
                        }}
                    />
                ))}
            </ChipGroup>
        </Section>
    )
}
