import { StyleSheet, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { AppText } from '../../components/AppText'
import { rowStyles } from '../../components/rowStyles'
import { getSyncLabel, SyncBadge } from '../../components/SyncBadge'
import { useServices } from '../../context/ServicesProvider'
import { useActions } from '../../context/StoreProvider'
import { formatShortDate } from '../../domain/formatDate'
import type { LocalDate } from '../../domain/localDate'
import type { SkillTick, Teen } from '../../domain/records'
import { getSkillTickId, type Skill } from '../../domain/skills'
import { getMemberName } from '../../domain/supervisors'
import { toLocalDate } from '../../domain/zonedTime'
import { useMembers, useSyncStatus } from '../../store/hooks'
import { TickMark } from './TickMark'

interface SkillRowProps {
    teen: Teen
    skill: Skill
    doneTick: SkillTick | undefined
    today: LocalDate
}

export function SkillRow({ teen, skill, doneTick, today }: SkillRowProps) {
    const actions = useActions()
    const { haptics } = useServices()
    const members = useMembers()
    const tickId = getSkillTickId(teen.id, skill.key)
    const syncStatus = useSyncStatus('skillTicks', tickId)

    const isDone = doneTick !== undefined
    const details = isDone
        ? [
              getMemberName(members, doneTick.byMemberId),
              formatShortDate(toLocalDate(doneTick.at, teen.timeZone), today),
          ]
        : []
    const labelParts = [skill.name, ...details, getSyncLabel(syncStatus)]

    const toggleSkill = () => {
        haptics.playSelection()
        actions.setSkillDone(teen.id, skill.key, !isDone)
    }

    return (
        <TouchableRipple
            role="checkbox"
            aria-checked={isDone}
            aria-label={labelParts.filter(Boolean).join(', ')}
            onPress={toggleSkill}
        >
            <View style={[rowStyles.row, styles.row]}>
                <TickMark isDone={isDone} />
                <View style={rowStyles.text}>
                    <AppText variant="bodyLarge" style={styles.name}>
                        {skill.name}
                    </AppText>
                    <View style={styles.details}>
                        {isDone && (
                            <AppText
                                variant="bodySmall"
                                tone="muted"
                                style={styles.detailsText}
                            >
                                {details.join(' · ')}
                            </AppText>
                        )}
                        <SyncBadge kind="skillTicks" id={tickId} />
                    </View>
                    {syncStatus.type === 'refused' && (
                        <AppText variant="bodySmall" tone="error">
                            {syncStatus.reason}
                        </AppText>
                    )}
                </View>
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    // Tall enough for both lines, so that a tick does not move the rows below.
    row: { minHeight: 56, paddingVertical: 8 },
    name: { lineHeight: 22 },
    details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
    detailsText: { flexShrink: 1 },
})
