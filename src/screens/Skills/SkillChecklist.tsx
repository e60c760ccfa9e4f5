import { RowGroup } from '../../components/RowGroup'
import { Section } from '../../components/Section'
import type { Teen } from '../../domain/records'
import {
    countDoneSkills,
    findDoneTick,
    SKILL_GROUPS,
} from '../../domain/skills'
import { useToday } from '../../hooks/useToday'
import { useSkillTicks } from '../../store/hooks'
import { SkillRow } from './SkillRow'
import { SkillsSummary } from './SkillsSummary'

interface SkillChecklistProps {
    teen: Teen
}

export function SkillChecklist({ teen }: SkillChecklistProps) {
    const ticks = useSkillTicks(teen.id)
    const today = useToday(teen.timeZone)

    return (
        <>
            <SkillsSummary doneCount={countDoneSkills(ticks)} />
            {SKILL_GROUPS.map(({ title, skills }) => (
                <Section key={title} title={title}>
                    <RowGroup>
                        {skills.map((skill) => (
                            <SkillRow
                                key={skill.key}
                                teen={teen}
                                skill={skill}
                                doneTick={findDoneTick(ticks, skill.key)}
                                today={today}
                            />
                        ))}
                    </RowGroup>
                </Section>
            ))}
        </>
    )
}
