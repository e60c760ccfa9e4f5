import { FamilyScreen } from '../../../screens/Family/FamilyScreen'

export default function FamilyRoute() {
    return <FamilyScreen />
}
