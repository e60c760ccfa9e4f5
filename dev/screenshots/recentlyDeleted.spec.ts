import { buildDrive, buildMember } from '../../test/builders'
import { buildPhoneSeed, DANA, LUIS, RILEY, SAM } from '../demoFamily'
import { captureScenario, LONG_NAME } from './captureScenario'

const path = '/recently-deleted'
const deletion = { deleted: true, updatedAt: '2027-01-10T15:00:00.000Z' }
const deletedDrive = buildDrive({
    start: '2027-01-07T19:10-05:00',
    minutes: 35,
    ...deletion,
})

captureScenario(
    'recently-deleted-empty',
    { path, seed: buildPhoneSeed() },
    (page) => page.getByText('Nothing to restore').waitFor(),
)

captureScenario(
    'recently-deleted-teens-and-drives',
    {
        path,
        seed: buildPhoneSeed({
            members: [DANA, LUIS],
            teens: [SAM, { ...RILEY, ...deletion }],
            drives: [
                deletedDrive,
                buildDrive({
                    start: '2027-01-09T10:05-05:00',
                    minutes: 45,
                    rain: true,
                    updatedBy: LUIS.id,
                    ...deletion,
                }),
                buildDrive({ teenId: RILEY.id }),
            ],
        }),
    },
    (page) => page.getByRole('button', { name: /Restore Thu/ }).waitFor(),
)

captureScenario(
    'recently-deleted-long-names',
    {
        path,
        isOffline: true,
        seed: buildPhoneSeed({
            members: [buildMember({ name: LONG_NAME })],
            teens: [SAM, { ...RILEY, name: LONG_NAME, ...deletion }],
            pending: { drives: [deletedDrive] },
        }),
    },
    (page) => page.getByText('Not synced').waitFor(),
)

captureScenario(
    'recently-deleted-overlap',
    {
        path,
        seed: buildPhoneSeed({
            drives: [
                deletedDrive,
                buildDrive({ start: '2027-01-07T19:00-05:00' }),
            ],
        }),
    },
    async (page) => {
        await page.getByRole('button', { name: /Restore Thu/ }).click()
        await page.getByText('Overlaps another drive').waitFor()
    },
)
