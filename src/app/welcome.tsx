import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen'

export default function WelcomeRoute() {
    return <WelcomeScreen />
}
