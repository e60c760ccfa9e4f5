import { NotFoundScreen } from '../screens/Launch/NotFoundScreen'

export default function NotFoundRoute() {
    return <NotFoundScreen />
}
