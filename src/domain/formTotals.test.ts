import { buildDrive, buildTeen } from '../../test/builders'
import { buildFormTotalsText, listFormTotalsRows } from './formTotals'
import { getCountedLog } from './totals'

describe('form totals', () => {
    it('copies counted time, with logged time and the reason where they differ', () => {
        const drives = [
            buildDrive({ minutes: 150, rain: true }),
            buildDrive({ start: '2026-10-19T21:00-04:00' }),
        ]

        expect(
            buildFormTotalsText(
                getCountedLog(buildTeen({ stateCode: 'TX' }), drives),
            ).split('\n'),
        ).toEqual([
            'Supervised driving for Sam, Texas',
            'Total: 2 h 30 min (3 h 0 min logged)',
            'Day: 2 h 0 min (2 h 30 min logged)',
            'Night: 0 h 30 min',
            'Bad weather: 2 h 30 min',
            'First drive: October 19, 2026',
            'Last drive: January 5, 2027',
            'Texas counts 2 hours a day.',
        ])
    })

    it('has no dates for a log without drives', () => {
        expect(
            listFormTotalsRows(getCountedLog(buildTeen(), [])).map(
                ({ key }) => key,
            ),
        ).toEqual(['total', 'day', 'night', 'weather'])
    })
})
