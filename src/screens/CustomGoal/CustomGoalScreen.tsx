import { HoursForm } from '../../components/HoursForm'
import { RouteTeen } from '../../components/RouteTeen'
import { parseCustomGoal, toCustomGoalValues } from '../../domain/goalInput'
import type { Teen } from '../../domain/records'
import { useSaveGoal } from '../../hooks/useSaveGoal'

const TITLE = 'Custom goal'

export function CustomGoalScreen() {
    return <RouteTeen title={TITLE} Content={CustomGoalForm} />
}

interface CustomGoalFormProps {
    teen: Teen
}

function CustomGoalForm({ teen }: CustomGoalFormProps) {
    const saveGoal = useSaveGoal(teen.id)

    return (
        <HoursForm
            title={TITLE}
            introduction={`How many hours should ${teen.name} practice?`}
            note="A custom goal has no daily limit and no holding period. Confirm the hours with your licensing office."
            submitLabel="Use this goal"
            initialValues={toCustomGoalValues(teen)}
            parseValues={parseCustomGoal}
            onSubmit={(hours) => {
                saveGoal({
                    ...hours,
                    goalType: 'custom',
                    stateCode: null,
                    stateVariantKey: null,
                })
            }}
        />
    )
}
