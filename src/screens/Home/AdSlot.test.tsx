import { screen } from '@testing-library/react-native'

import { buildPhoneSeed, DANA, RILEY, SAM } from '../../../dev/demoFamily'
import { buildDrive } from '../../../test/builders'
import { FailingAdBanner } from '../../../test/fakes/fakeComponents'
import { renderApp } from '../../../test/renderApp'

const queryAd = () =>
    screen.queryByText('Test ad', { includeHiddenElements: true })

it('shows the banner on Home', async () => {
    await renderApp({ seed: buildPhoneSeed() })

    expect(queryAd()).toBeOnTheScreen()
})

it.each([
    ['the ad fails to load', FailingAdBanner],
    ['there is no provider', null],
])('collapses when %s', async (_state, AdBanner) => {
    await renderApp({ seed: buildPhoneSeed(), services: { AdBanner } })

    expect(queryAd()).toBeNull()
})

it('never mounts the banner while another teen drives', async () => {
    const AdBanner = jest.fn(() => null)
    const drive = buildDrive({
        teenId: RILEY.id,
        status: 'running',
        start: '2027-01-10T17:30-05:00',
    })

    await renderApp({
        seed: buildPhoneSeed({
            teens: [SAM, RILEY],
            drives: [drive],
            settings: { selectedTeenId: SAM.id },
        }),
        services: { AdBanner },
    })

    expect(AdBanner).not.toHaveBeenCalled()
})

it('shows no banner during a break', async () => {
    const driveBreak = {
        nextDriveId: '00000000-0000-4000-8000-00000000d001',
        teenId: SAM.id,
        supervisorId: DANA.id,
        pausedAt: '2027-01-10T22:50:00.000Z',
        driveIds: [],
        rain: false,
        snow: false,
        fog: false,
    }

    await renderApp({ seed: buildPhoneSeed({ settings: { driveBreak } }) })

    expect(queryAd()).toBeNull()
})
