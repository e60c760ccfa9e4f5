import { JoinFamilyScreen } from '../screens/JoinFamily/JoinFamilyScreen'

export default function JoinFamilyRoute() {
    return <JoinFamilyScreen />
}
