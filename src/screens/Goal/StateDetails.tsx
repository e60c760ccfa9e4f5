import { StyleSheet, View } from 'react-native'
import { Icon } from 'react-native-paper'

import { AppText } from '../../components/AppText'
import { ListRow } from '../../components/ListRow'
import { RowGroup } from '../../components/RowGroup'
import { Section } from '../../components/Section'
import { useServices } from '../../context/ServicesProvider'
import type { StateRule } from '../../domain/stateRules'
import { useDeviceTask } from '../../hooks/useDeviceTask'
import { GUTTER } from '../../theme/metrics'
import { useAppTheme } from '../../theme/theme'

interface StateDetailsProps {
    rule: StateRule
}

export function StateDetails({ rule }: StateDetailsProps) {
    const { colors } = useAppTheme()
    const { linkOpener } = useServices()
    const runDeviceTask = useDeviceTask()

    return (
        <Section title={`About ${rule.name}`}>
            <RowGroup>
                <View style={styles.text}>
                    {rule.note !== '' && <AppText>{rule.note}</AppText>}
                    {rule.formName !== null && (
                        <AppText variant="bodySmall" tone="muted">
                            Paperwork: {rule.formName}
                        </AppText>
                    )}
                    <AppText variant="bodySmall" tone="muted">
                        Source: {rule.sourceName}
                    </AppText>
                </View>
                <ListRow
                    role="link"
                    title="Open the state’s website"
                    titleTone="primary"
                    trailing={
                        <Icon
                            source="open-in-new"
                            size={20}
                            color={colors.primary}
                        />
                    }
                    onPress={() =>
                        void runDeviceTask(
                            () => linkOpener.openUrl(rule.stateUrl),
                            {
                                failure:
                                    'Couldn’t open the website. Try again.',
                            },
                        )
                    }
                />
            </RowGroup>
        </Section>
    )
}

const styles = StyleSheet.create({
    text: { gap: 8, padding: GUTTER },
})
