import { StyleSheet, View } from 'react-native'
import { Icon, TouchableRipple } from 'react-native-paper'

import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { IconAvatar } from '../../components/IconAvatar'
import type { CountedLog } from '../../domain/totals'
import { GUTTER } from '../../theme/metrics'
import { useAppTheme } from '../../theme/theme'
import { useOpenStateWebsite } from '../common/useOpenStateWebsite'

interface StateFormCardProps {
    log: CountedLog
}

/** Whose totals these are and which form takes them. With a state goal, it links to the state. */
export function StateFormCard({ log }: StateFormCardProps) {
    const { colors } = useAppTheme()
    const openStateWebsite = useOpenStateWebsite()
    const { name: goalName, rule } = log.goal
    const subject = `${log.teen.name} · ${goalName}`
    const title = rule?.formName ?? 'Supervised driving totals'
    const note =
        rule?.note ?? 'Ask your licensing office which figures its form needs.'

    const content = (
        <View style={styles.row}>
            <IconAvatar icon="file-sign" tone="primary" />
            <View style={styles.text}>
                <View style={styles.subjectRow}>
                    <AppText
                        variant="titleSmall"
                        tone="primary"
                        style={styles.subject}
                    >
                        {subject}
                    </AppText>
                    {rule && (
                        <Icon
                            source="open-in-new"
                            size={18}
                            color={colors.primary}
                        />
                    )}
                </View>
                <AppText variant="titleMedium">{title}</AppText>
                <AppText variant="bodySmall" tone="muted">
                    {note}
                </AppText>
            </View>
        </View>
    )
    if (!rule) return <Card isPadded={false}>{content}</Card>

    return (
        <Card isPadded={false}>
            <TouchableRipple
                role="link"
                aria-label={`${subject}. ${title}. ${note}`}
                accessibilityHint="Opens the state’s website"
                onPress={() => {
                    openStateWebsite(rule)
                }}
            >
                {content}
            </TouchableRipple>
        </Card>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 14, padding: GUTTER },
    text: { flex: 1, gap: 2 },
    subjectRow: { flexDirection: 'row', gap: 8 },
    subject: { flex: 1 },
})
