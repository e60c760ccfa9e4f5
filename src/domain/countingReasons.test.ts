import { buildDrive, buildTeen } from '../../test/builders'
import { describeCountedDifference } from './countingReasons'
import { countDraftDrive } from './draftDrive'
import { getCountedLog } from './totals'

const sunsetDrive = buildDrive({
    start: '2026-12-15T16:16-08:00',
    minutes: 60,
    lat: 35.49,
    lon: -119.35,
})

describe('describeCountedDifference', () => {
    it.each([
        ['PA', [buildDrive()], null],
        [
            'PA',
            [buildDrive(), buildDrive()],
            '1.0 hours logged. Time shared by overlapping drives counts once.',
        ],
        [
            'TX',
            [buildDrive({ minutes: 180 })],
            '3.0 hours logged. Texas counts 2 hours a day.',
        ],
        [
            'TX',
            [buildDrive({ start: '2027-01-05T20:00-05:00', minutes: 180 })],
            '3.0 hours logged, 3.0 at night. Texas counts 2 hours a day.',
        ],
        [
            'CA',
            [sunsetDrive],
            '0.5 night hours logged. California counts night from 30 minutes after sunset to 30 minutes before sunrise.',
        ],
        [
            'MD',
            [sunsetDrive],
            '0.5 night hours logged. Maryland counts night from 30 minutes before sunset to 30 minutes after sunrise.',
        ],
        [
            'AK',
            [buildDrive({ fog: true })],
            '0.0 night hours logged. Alaska counts bad weather toward the night hours.',
        ],
    ])('explains log %# in %s', (stateCode, drives, expected) => {
        expect(
            describeCountedDifference(
                getCountedLog(buildTeen({ stateCode }), drives),
            ),
        ).toBe(expected)
    })
})

describe('countDraftDrive', () => {
    const texan = buildTeen({ stateCode: 'TX' })
    const morningDrive = buildDrive({ minutes: 100 })

    it('counts what is left of the day’s cap', () => {
        const draft = buildDrive({
            start: '2027-01-05T14:00-05:00',
            minutes: 60,
        })

        expect(countDraftDrive(texan, [morningDrive], draft).note).toBe(
            '20 min counted. Texas counts 2 hours a day.',
        )
    })

    it('replaces the stored version of the drive', () => {
        expect(
            countDraftDrive(texan, [morningDrive], {
                ...morningDrive,
                rain: true,
            }),
        ).toMatchObject({ counted: { totalMinutes: 100 }, note: null })
    })

    it('says when a night drive displaces the day’s earlier minutes', () => {
        const draft = buildDrive({
            start: '2027-01-05T20:00-05:00',
            minutes: 60,
        })

        expect(countDraftDrive(texan, [morningDrive], draft).note).toBe(
            'Adds 20 min to the counted total. Texas counts 2 hours a day.',
        )
    })

    it('names the night minutes when only those differ', () => {
        expect(
            countDraftDrive(buildTeen({ stateCode: 'CA' }), [], sunsetDrive)
                .note,
        ).toBe(
            '0 min counted as night. California counts night from 30 minutes after sunset to 30 minutes before sunrise.',
        )
    })
})
