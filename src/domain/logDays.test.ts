import { buildDrive, buildTeen } from '../../test/builders'
import {
    describeDayDifference,
    groupDrivesByDay,
    listRecentDrives,
} from './logDays'
import { getCountedLog } from './totals'

const drives = [
    buildDrive({
        id: 'midnight',
        start: '2026-12-05T23:30-06:00',
        minutes: 60,
        timeZone: 'America/Chicago',
    }),
    buildDrive({ id: 'newest', start: '2026-12-07T10:00-05:00', minutes: 20 }),
    buildDrive({ id: 'morning', start: '2026-12-05T10:00-05:00', minutes: 90 }),
]
const listIds = (countedDrives) => countedDrives.map(({ drive }) => drive.id)

describe('groupDrivesByDay', () => {
    it('lists drives newest first under their start date, with a subtotal', () => {
        const days = groupDrivesByDay(getCountedLog(buildTeen(), drives))

        expect(
            days.map((day) => [
                day.date,
                day.logged.totalMinutes,
                listIds(day.drives),
            ]),
        ).toEqual([
            ['2026-12-07', 20, ['newest']],
            ['2026-12-05', 150, ['midnight', 'morning']],
        ])
    })
})

describe('describeDayDifference', () => {
    it('explains only the capped day', () => {
        const log = getCountedLog(buildTeen({ stateCode: 'TX' }), drives)

        expect(
            groupDrivesByDay(log).map((day) =>
                describeDayDifference(day, log.goal),
            ),
        ).toEqual([null, '2 h counted. Texas counts 2 hours a day.'])
    })
})

describe('listRecentDrives', () => {
    it('takes the newest drives first', () => {
        expect(
            listIds(listRecentDrives(getCountedLog(buildTeen(), drives), 2)),
        ).toEqual(['newest', 'midnight'])
    })
})
