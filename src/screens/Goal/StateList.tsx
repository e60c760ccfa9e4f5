import { View } from 'react-native'
import { Icon } from 'react-native-paper'

import { EmptyState } from '../../components/EmptyState'
import { ListRow } from '../../components/ListRow'
import { RowGroup } from '../../components/RowGroup'
import { resolveStateGoal } from '../../domain/goal'
import { searchStateRules } from '../../domain/stateRules'
import { useAppTheme } from '../../theme/theme'
import { describeHours } from './describeHours'

interface StateListProps {
    query: string
    selectedCode: string | undefined
    onSelect: (stateCode: string) => void
}

export function StateList({ query, selectedCode, onSelect }: StateListProps) {
    const { colors } = useAppTheme()
    const rules = searchStateRules(query)
    if (rules.length === 0) {
        // The View keeps it from growing and pushing Custom goal under the keyboard.
        return (
            <View>
                <EmptyState
                    icon="map-search-outline"
                    title="No state matches"
                    description="Check the spelling. Outside the US, set a custom goal."
                />
            </View>
        )
    }

    return (
        <RowGroup>
            {rules.map((rule) => (
                <ListRow
                    key={rule.code}
                    role="radio"
                    aria-checked={rule.code === selectedCode}
                    title={rule.name}
                    description={describeHours(resolveStateGoal(rule, null))}
                    trailing={
                        rule.code === selectedCode && (
                            <Icon
                                source="check-circle"
                                size={24}
                                color={colors.primary}
                            />
                        )
                    }
                    onPress={() => {
                        onSelect(rule.code)
                    }}
                />
            ))}
        </RowGroup>
    )
}
