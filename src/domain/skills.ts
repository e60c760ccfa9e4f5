import type { SkillTick } from './records'

export interface Skill {
    /** Stored in `SkillTick.skillKey`, so it must never change. */
    key: string
    name: string
}

export interface SkillGroup {
    title: string
    skills: readonly Skill[]
}

export const SKILL_GROUPS: readonly SkillGroup[] = [
    {
        title: 'Basics',
        skills: [
            { key: 'mirrors-and-blind-spots', name: 'Mirrors and blind spots' },
            { key: 'turns', name: 'Turns' },
            { key: 'backing-up', name: 'Backing up' },
            { key: 'parallel-parking', name: 'Parallel parking' },
        ],
    },
    {
        title: 'In traffic',
        skills: [
            {
                key: 'intersections-and-right-of-way',
                name: 'Intersections and right of way',
            },
            { key: 'lane-changes', name: 'Lane changes' },
            { key: 'roundabouts', name: 'Roundabouts' },
            { key: 'highway-merging', name: 'Highway merging' },
        ],
    },
    {
        title: 'Conditions',
        skills: [
            { key: 'night-driving', name: 'Night driving' },
            { key: 'rain', name: 'Rain' },
            { key: 'heavy-traffic', name: 'Heavy traffic' },
            { key: 'rural-roads', name: 'Rural roads' },
        ],
    },
]

export const SKILLS: readonly Skill[] = SKILL_GROUPS.flatMap(
    ({ skills }) => skills,
)

/** Every phone derives the same ID, so two ticks of one skill are one record. */
export function getSkillTickId(teenId: string, skillKey: string): string {
    return `${teenId}:${skillKey}`
}

/** The tick that marks a skill as practiced, from one teen's `ticks`. */
export function findDoneTick(
    ticks: readonly SkillTick[],
    skillKey: string,
): SkillTick | undefined {
    return ticks.find((tick) => tick.skillKey === skillKey && tick.done)
}

/** How many of `SKILLS` one teen's `ticks` mark as practiced. */
export function countDoneSkills(ticks: readonly SkillTick[]): number {
    return SKILLS.filter(({ key }) => findDoneTick(ticks, key)).length
}
