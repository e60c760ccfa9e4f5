import { FirstSyncScreen } from '../screens/FirstSync/FirstSyncScreen'

export default function FirstSyncRoute() {
    return <FirstSyncScreen />
}
