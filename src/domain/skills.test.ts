import { buildSkillTick } from '../../test/builders'
import { countDoneSkills, SKILLS } from './skills'

describe('skills', () => {
    it('has 12 distinct keys', () => {
        expect(new Set(SKILLS.map(({ key }) => key)).size).toBe(12)
    })

    it('counts neither unticked nor unknown skills', () => {
        const ticks = [
            buildSkillTick(),
            buildSkillTick({ skillKey: 'turns', done: false }),
            buildSkillTick({ skillKey: 'towing' }),
        ]

        expect(countDoneSkills(ticks)).toBe(1)
    })
})
