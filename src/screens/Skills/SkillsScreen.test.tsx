import { screen } from '@testing-library/react-native'

import { DANA, RILEY, SAM } from '../../../dev/demoFamily'
import { buildSkillTick } from '../../../test/builders'
import { renderAppWithOtherPhone } from '../../../test/renderAppWithOtherPhone'
import { SKILLS } from '../../domain/skills'

function renderSkills(seed = {}, scenario = {}) {
    return renderAppWithOtherPhone({ path: '/skills', seed, ...scenario })
}

function getParallelParking() {
    return screen.getByRole('checkbox', { name: /^Parallel parking/ })
}

it('starts with 12 unticked skills', async () => {
    await renderSkills()

    expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(12)
    expect(screen.getByText('0 of 12')).toBeVisible()
})

it('acceptance check 10: a tick raises the counter and reaches the other phone', async () => {
    const { user, changeOnOtherPhone } = await renderSkills()
    let otherPhoneTicks

    await user.press(getParallelParking())
    await changeOnOtherPhone((phone) => {
        otherPhoneTicks = phone.getState().lists.skillTicks
    })

    expect(screen.getByText('1 of 12')).toBeVisible()
    expect(otherPhoneTicks).toMatchObject([
        { skillKey: 'parallel-parking', done: true, byMemberId: DANA.id },
    ])
})

it('shows who ticked a skill on another phone, and when', async () => {
    const { changeOnOtherPhone } = await renderSkills()

    await changeOnOtherPhone(({ actions }) => {
        actions.setSkillDone(SAM.id, 'parallel-parking', true)
    })

    expect(getParallelParking()).toBeChecked()
    expect(screen.getByText('Luis · Jan 10')).toBeVisible()
})

it('unticks a skill with a second tap', async () => {
    const { user } = await renderSkills({ skillTicks: [buildSkillTick()] })

    await user.press(getParallelParking())

    expect(getParallelParking()).not.toBeChecked()
    expect(screen.getByText('0 of 12')).toBeVisible()
})

it('plays a haptic with a tick', async () => {
    const { user, services } = await renderSkills()

    await user.press(getParallelParking())

    expect(services.haptics.selectionCount).toBe(1)
})

it('marks an offline tick "Not synced"', async () => {
    const { user } = await renderSkills({}, { isOffline: true })

    await user.press(getParallelParking())

    expect(getParallelParking()).toHaveAccessibleName(
        'Parallel parking, Dana, Jan 10, Not synced',
    )
})

it('keeps a separate checklist for each teen', async () => {
    const { user } = await renderSkills({
        teens: [SAM, RILEY],
        skillTicks: [buildSkillTick()],
        settings: { selectedTeenId: SAM.id },
    })

    await user.press(screen.getByRole('button', { name: 'Sam, switch teen' }))
    await user.press(screen.getByRole('radio', { name: 'Riley' }))

    expect(screen.getByText('0 of 12')).toBeVisible()
})

it('says when every skill is ticked', async () => {
    await renderSkills({
        skillTicks: SKILLS.map(({ key }) => buildSkillTick({ skillKey: key })),
    })

    expect(
        screen.getByText('Every skill is checked off. Well done!'),
    ).toBeVisible()
})
