import { LicensesScreen } from '../screens/Licenses/LicensesScreen'

export default function LicensesRoute() {
    return <LicensesScreen />
}
