import { AppHeader } from '../../components/AppHeader'
import { NoTeenState } from '../../components/NoTeenState'
import { ScreenLayout } from '../../components/ScreenLayout'
import { useSelectedTeen } from '../../store/hooks'
import { FormTotals } from './FormTotals'

export function FormTotalsScreen() {
    const teen = useSelectedTeen()
    const header = <AppHeader title="Form totals" />
    if (teen) return <FormTotals header={header} teen={teen} />
    return (
        <ScreenLayout header={header}>
            <NoTeenState />
        </ScreenLayout>
    )
}
