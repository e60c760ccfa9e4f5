import { EarlierHoursScreen } from '../screens/EarlierHours/EarlierHoursScreen'

export default function EarlierHoursRoute() {
    return <EarlierHoursScreen />
}
