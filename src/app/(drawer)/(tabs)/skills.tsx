import { SkillsScreen } from '../../../screens/Skills/SkillsScreen'

export default function SkillsRoute() {
    return <SkillsScreen />
}
