import { LogScreen } from '../../../screens/Log/LogScreen'

export default function LogRoute() {
    return <LogScreen />
}
