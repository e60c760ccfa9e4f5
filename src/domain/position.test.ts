import { buildDrive, buildTeen } from '../../test/builders'
import { chooseFallbackPosition } from './position'

const EL_PASO = { lat: 31.8, lon: -106.5, positionSource: 'device' }
const DALLAS = { lat: 32.8, lon: -96.8, positionSource: 'device' }
const BOSTON = { lat: 42.4, lon: -71.1, positionSource: 'device' }
const texan = buildTeen({ stateCode: 'TX' })

describe('chooseFallbackPosition', () => {
    it('takes the most frequent phone position', () => {
        const drives = [
            buildDrive(DALLAS),
            buildDrive(EL_PASO),
            buildDrive(EL_PASO),
        ]

        expect(chooseFallbackPosition(texan, drives)).toEqual({
            lat: 31.8,
            lon: -106.5,
            positionSource: 'most_frequent',
        })
    })

    it('breaks a tie with the position used last', () => {
        const drives = [
            buildDrive(EL_PASO),
            buildDrive({ ...DALLAS, start: '2027-01-08T15:00Z' }),
        ]

        expect(chooseFallbackPosition(texan, drives).lat).toBeCloseTo(32.8)
    })

    it.each([
        ['is over 1,000 km from the state', BOSTON],
        ['belongs to a deleted drive', { ...DALLAS, deleted: true }],
        ['belongs to another teen', { ...DALLAS, teenId: 'riley' }],
        [
            'did not come from a phone',
            { ...DALLAS, positionSource: 'most_frequent' },
        ],
    ])(
        'takes the state’s reference point when the position %s',
        (_title, overrides) => {
            expect(
                chooseFallbackPosition(texan, [buildDrive(overrides)]),
            ).toEqual({
                lat: 30.91,
                lon: -97.33,
                positionSource: 'state_reference',
            })
        },
    )

    it('accepts any distance for a custom goal', () => {
        const teen = buildTeen({ goalType: 'custom', stateCode: 'TX' })

        expect(
            chooseFallbackPosition(teen, [buildDrive(BOSTON)]).lat,
        ).toBeCloseTo(42.4)
    })

    it('has no position for a custom goal without located drives', () => {
        expect(
            chooseFallbackPosition(buildTeen({ goalType: 'custom' }), []),
        ).toEqual({ lat: null, lon: null, positionSource: 'none' })
    })
})
