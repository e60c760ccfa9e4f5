import { addDays } from '../src/domain/localDate'
import type { Drive } from '../src/domain/records'
import { SKILLS } from '../src/domain/skills'
import { toInstant, toLocalDate } from '../src/domain/zonedTime'
import {
    buildDrive,
    buildMember,
    buildSkillTick,
    buildTeen,
    FAMILY_ID,
} from '../test/builders'
import type { PhoneSeed } from './server/seeds'

const TIME_ZONE = 'America/New_York'
const PERMIT_AGE_DAYS = 84

export const DANA = buildMember()
export const LUIS = buildMember({
    id: '00000000-0000-4000-8000-00000000a002',
    name: 'Luis',
})
export const GRANDPA_JOE = buildMember({
    id: '00000000-0000-4000-8000-00000000a003',
    name: 'Grandpa Joe',
    hasDevice: false,
})
export const SAM = buildTeen()
export const RILEY = buildTeen({
    id: '00000000-0000-4000-8000-00000000b002',
    name: 'Riley',
})

/** A week of practice, by the number of days before the week's end. */
const WEEKLY_DRIVES: (Partial<Drive> & { daysAgo: number; time: string })[] = [
    { daysAgo: 1, time: '10:05', minutes: 45, supervisorId: LUIS.id },
    { daysAgo: 3, time: '19:10', minutes: 35 },
    { daysAgo: 3, time: '13:00', minutes: 50, supervisorId: GRANDPA_JOE.id },
    {
        daysAgo: 5,
        time: '07:40',
        minutes: 20,
        supervisorId: LUIS.id,
        note: 'To school',
    },
    { daysAgo: 6, time: '14:30', minutes: 60 },
]

/** Dana alone with Sam in Pennsylvania and no drives; `overrides` replace whole fields. */
export function buildPhoneSeed(overrides: Partial<PhoneSeed> = {}): PhoneSeed {
    return {
        family: { id: FAMILY_ID, code: 'KTRMWD', createdAt: DANA.joinedAt },
        memberId: DANA.id,
        members: [DANA],
        teens: [SAM],
        ...overrides,
    }
}

/** Three adults and two teens; Sam has practiced for the twelve weeks before `now`. */
export function buildDemoSeed(
    now: Date,
    overrides: Partial<PhoneSeed> = {},
): PhoneSeed {
    const today = toLocalDate(now, TIME_ZONE)
    const getPastInstant = (daysAgo: number, time: string) =>
        toInstant(
            { date: addDays(today, -daysAgo), time },
            TIME_ZONE,
        ).toISOString()

    const drives = Array.from({ length: PERMIT_AGE_DAYS / 7 }, (_, weekIndex) =>
        WEEKLY_DRIVES
            // Some weeks miss a drive.
            .filter((_drive, index) => index !== (weekIndex * 3 + 6) % 7)
            .map(({ daysAgo, time, ...fields }, index) =>
                buildDrive({
                    ...fields,
                    start: getPastInstant(weekIndex * 7 + daysAgo, time),
                    rain: index === 0 && weekIndex % 4 === 0,
                }),
            ),
    ).flat()

    return buildPhoneSeed({
        members: [DANA, LUIS, GRANDPA_JOE],
        teens: [
            { ...SAM, permitDate: addDays(today, -PERMIT_AGE_DAYS) },
            RILEY,
        ],
        drives: [
            ...drives,
            buildDrive({
                teenId: RILEY.id,
                start: getPastInstant(2, '11:00'),
                minutes: 40,
            }),
        ],
        skillTicks: SKILLS.filter(
            (_skill, index) => index < 9 && index % 4 !== 3,
        ).map(({ key }, index) =>
            buildSkillTick({
                skillKey: key,
                byMemberId: index % 3 === 1 ? LUIS.id : DANA.id,
                at: getPastInstant(70 - index * 9, '17:00'),
            }),
        ),
        settings: { selectedTeenId: SAM.id },
        ...overrides,
    })
}
