import { HoursForm } from '../../components/HoursForm'
import { RouteTeen } from '../../components/RouteTeen'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useActions } from '../../context/StoreProvider'
import { parseEarlierHours, toEarlierHoursValues } from '../../domain/goalInput'
import type { Teen } from '../../domain/records'
import { useGoBack } from '../../hooks/useGoBack'

const TITLE = 'Earlier hours'

export function EarlierHoursScreen() {
    return <RouteTeen title={TITLE} Content={EarlierHoursForm} />
}

interface EarlierHoursFormProps {
    teen: Teen
}

function EarlierHoursForm({ teen }: EarlierHoursFormProps) {
    const { updateTeen } = useActions()
    const showSnackbar = useSnackbar()
    const goBack = useGoBack()

    return (
        <HoursForm
            title={TITLE}
            introduction={`Add the hours ${teen.name} already has on paper or in another app.`}
            note="Enter only hours that your state counts and that you won’t also add as drives. They print as one row, so keep the original record."
            submitLabel="Save"
            initialValues={toEarlierHoursValues(teen)}
            parseValues={parseEarlierHours}
            onSubmit={(hours) => {
                updateTeen(teen.id, hours)
                showSnackbar('Earlier hours saved')
                goBack()
            }}
        />
    )
}
