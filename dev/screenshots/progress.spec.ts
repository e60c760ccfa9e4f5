import { buildPhoneSeed } from '../demoFamily'
import type { PhoneSeed } from '../server/seeds'
import { captureScenario, LONG_NAME } from './captureScenario'
import { buildTeenSeed, FINISHED_HOURS, TEXAS_SEED } from './progressSeeds'

function captureProgress(name: string, seed: PhoneSeed) {
    captureScenario(name, { seed, path: '/progress' }, (page) =>
        page.getByRole('heading', { name: /’s progress/ }).waitFor(),
    )
}

captureProgress('progress-empty', buildPhoneSeed())
captureProgress('progress-partial', buildTeenSeed({}))
captureProgress('progress-counted-differs', TEXAS_SEED)
captureProgress('progress-complete', buildTeenSeed(FINISHED_HOURS))
captureProgress(
    'progress-no-goal',
    buildTeenSeed({ goalType: null, stateCode: null }),
)

const seed = buildTeenSeed({ name: LONG_NAME, permitDate: null })
const members = seed.members.map((member, index) =>
    index === 1 ? { ...member, name: LONG_NAME } : member,
)
captureScenario(
    'progress-long-names',
    { seed: { ...seed, members }, path: '/progress' },
    (page) =>
        page.getByText('By supervisor').evaluate((element) => {
            element.scrollIntoView()
        }),
)
