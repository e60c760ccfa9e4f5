import { SKILLS } from '../../src/domain/skills'
import { buildMember, buildSkillTick } from '../../test/builders'
import { buildDemoSeed, buildPhoneSeed, SAM } from '../demoFamily'
import { captureScenario, LONG_NAME, NOW } from './captureScenario'

const path = '/skills'

captureScenario('skills-empty', { path, seed: buildPhoneSeed() }, (page) =>
    page.getByText('0 of 12').waitFor(),
)

captureScenario('skills-partial', { path, seed: buildDemoSeed(NOW) }, (page) =>
    page.getByText('7 of 12').waitFor(),
)

captureScenario(
    'skills-complete',
    {
        path,
        seed: buildPhoneSeed({
            skillTicks: SKILLS.map(({ key }) =>
                buildSkillTick({ skillKey: key }),
            ),
        }),
    },
    (page) => page.getByText('12 of 12').waitFor(),
)

captureScenario(
    'skills-long-names-not-synced',
    {
        path,
        isOffline: true,
        seed: buildPhoneSeed({
            members: [buildMember({ name: LONG_NAME })],
            teens: [{ ...SAM, name: LONG_NAME }],
        }),
    },
    async (page) => {
        await page.getByRole('checkbox', { name: 'Turns' }).click()
        await page.getByText('Not synced').waitFor()
    },
)
