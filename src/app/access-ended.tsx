import { AccessEndedScreen } from '../screens/AccessEnded/AccessEndedScreen'

export default function AccessEndedRoute() {
    return <AccessEndedScreen />
}
