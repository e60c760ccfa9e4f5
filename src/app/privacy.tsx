import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen'

export default function PrivacyRoute() {
    return <PrivacyScreen />
}
