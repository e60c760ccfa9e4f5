import { screen } from '@testing-library/react-native'

import { buildDrive } from './builders'
import { setAppStatus } from './fakes/fakeAppState'
import { pickDateTime } from './fakes/fakeComponents'
import { renderAppWithOtherPhone } from './renderAppWithOtherPhone'
import { getButton } from './userSteps'

export const DRIVE_ID = '00000000-0000-4000-8000-00000000d001'

export const getTimer = () => screen.getByRole('timer')
export const getDriveRow = () => getButton(/^Today, /)

/** A time on January 10, 2027 in the phone's zone. */
export const parseTime = (time) => new Date(`2027-01-10T${time}-05:00`)

export async function lockPhoneUntil(time) {
    await setAppStatus('background')
    jest.setSystemTime(parseTime(time))
    await setAppStatus('active')
}

/** Opens Active drive at `nowTime` on a drive that started at `startTime`. */
export function openTimer(startTime, nowTime, { drive = {}, seed = {} } = {}) {
    const runningDrive = buildDrive({
        id: DRIVE_ID,
        status: 'running',
        start: parseTime(startTime).toISOString(),
        ...drive,
    })
    return renderAppWithOtherPhone({
        path: `/active-drive?driveId=${DRIVE_ID}`,
        now: parseTime(nowTime),
        seed: { drives: [runningDrive], ...seed },
    })
}

export async function openAddDrive(options = {}) {
    const app = await renderAppWithOtherPhone(options)
    await app.user.press(getButton('Add drive'))
    return app
}

/** Picks a date or time in each field of the drive form, by the field's label. */
export async function pickValues(user, valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel))
        await pickDateTime(user, label, value)
}
