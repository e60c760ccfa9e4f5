import { useIsFocused } from 'expo-router'
import { useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

import { AppButton } from '../../components/AppButton'
import { AppHeader } from '../../components/AppHeader'
import { InfoNote } from '../../components/InfoNote'
import { RouteTeen } from '../../components/RouteTeen'
import { contentStyles, ScreenLayout } from '../../components/ScreenLayout'
import { resolveGoal } from '../../domain/goal'
import { parsePermitDate } from '../../domain/goalInput'
import type { Teen } from '../../domain/records'
import { useDiscardGuard } from '../../hooks/useDiscardGuard'
import { useSaveGoal } from '../../hooks/useSaveGoal'
import { useToday } from '../../hooks/useToday'
import type { TeenChanges } from '../../store/actions/teenActions'
import { useDrives } from '../../store/hooks'
import { SECTION_GAP } from '../../theme/metrics'
import { GoalLinks } from './GoalLinks'
import { PermitDateField } from './PermitDateField'
import { StateCard } from './StateCard'
import { StateDetails } from './StateDetails'
import { StateList } from './StateList'
import { StateSearch } from './StateSearch'
import { VariantChoice } from './VariantChoice'

export function GoalScreen() {
    return <RouteTeen title="Goal" Content={GoalForm} />
}

interface GoalFormProps {
    teen: Teen
}

function GoalForm({ teen }: GoalFormProps) {
    const saveGoal = useSaveGoal(teen.id)
    const hasDrives = useDrives(teen.id).length > 0
    const today = useToday(teen.timeZone)
    const [query, setQuery] = useState('')
    const [isSearching, setIsSearching] = useState(false)
    const [changes, setChanges] = useState<TeenChanges>({})

    const draft = { ...teen, ...changes }
    const goal = resolveGoal(draft)
    const shownRule = isSearching ? null : goal.rule
    const permitDate = parsePermitDate(draft.permitDate, today)
    const permitDateError = permitDate.isValid ? null : permitDate.error
    const isGoalChanged =
        draft.stateCode !== teen.stateCode ||
        draft.stateVariantKey !== teen.stateVariantKey
    // Saving a custom goal closes this screen from above, which must not ask.
    const isFocused = useIsFocused()
    const { discardDialog, allowLeaving } = useDiscardGuard(
        isFocused && (isGoalChanged || draft.permitDate !== teen.permitDate),
    )

    const selectState = (stateCode: string) => {
        Keyboard.dismiss()
        setIsSearching(false)
        if (stateCode === goal.rule?.code) return
        setChanges({
            ...changes,
            goalType: 'state',
            stateCode,
            stateVariantKey: null,
        })
    }

    const header = (
        <>
            <AppHeader title={`${teen.name}’s goal`} />
            <View style={[contentStyles.column, styles.search]}>
                <StateSearch
                    query={query}
                    placeholder={goal.rule ? 'Change state' : 'Search states'}
                    onChangeQuery={(newQuery) => {
                        setQuery(newQuery)
                        setIsSearching(true)
                    }}
                    onFocus={() => {
                        setIsSearching(true)
                    }}
                />
            </View>
        </>
    )

    const footer = shownRule && (
        <AppButton
            size="large"
            label="Use this goal"
            disabled={permitDateError !== null}
            onPress={() => {
                allowLeaving()
                saveGoal(changes)
            }}
        />
    )

    // The full list is too long to put the other choices under it.
    const isListFiltered = query.trim() !== ''

    return (
        <ScreenLayout
            header={header}
            footer={footer}
            scrollKey={shownRule ? 'state' : 'list'}
        >
            {shownRule ? (
                <>
                    <StateCard rule={shownRule} goal={goal} />
                    {isGoalChanged && hasDrives && (
                        <InfoNote text="Every drive stays as it is. The hours are counted again under these rules." />
                    )}
                    {shownRule.variants.length > 0 && (
                        <VariantChoice
                            rule={shownRule}
                            variantKey={goal.variant?.key ?? null}
                            onChange={(stateVariantKey) => {
                                setChanges({ ...changes, stateVariantKey })
                            }}
                        />
                    )}
                    <PermitDateField
                        date={draft.permitDate}
                        today={today}
                        error={permitDateError}
                        onChange={(date) => {
                            setChanges({ ...changes, permitDate: date })
                        }}
                    />
                    <GoalLinks teen={teen} />
                    <StateDetails rule={shownRule} />
                </>
            ) : (
                <>
                    {!isListFiltered && <GoalLinks teen={teen} />}
                    <StateList
                        query={query}
                        selectedCode={goal.rule?.code}
                        onSelect={selectState}
                    />
                    {isListFiltered && <GoalLinks teen={teen} />}
                </>
            )}
            {discardDialog}
        </ScreenLayout>
    )
}

const styles = StyleSheet.create({
    search: { paddingBottom: SECTION_GAP },
})
