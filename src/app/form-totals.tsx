import { FormTotalsScreen } from '../screens/FormTotals/FormTotalsScreen'

export default function FormTotalsRoute() {
    return <FormTotalsScreen />
}
