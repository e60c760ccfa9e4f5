import { SettingsScreen } from '../screens/Settings/SettingsScreen'

export default function SettingsRoute() {
    return <SettingsScreen />
}
