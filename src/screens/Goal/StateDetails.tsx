import { StyleSheet, View } from 'react-native'
import { Icon } from 'react-native-paper'

import { AppText } from '../../components/AppText'
import { ListRow } from '../../components/ListRow'
import { RowGroup } from '../../components/RowGroup'
import { Section } from '../../components/Section'
import type { StateRule } from '../../domain/stateRules'
import { GUTTER } from '../../theme/metrics'
import { useAppTheme } from '../../theme/theme'
import { useOpenStateWebsite } from '../common/useOpenStateWebsite'

interface StateDetailsProps {
    rule: StateRule
}

export function StateDetails({ rule }: StateDetailsProps) {
    const { colors } = useAppTheme()
    const openStateWebsite = useOpenStateWebsite()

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
                    onPress={() => {
                        openStateWebsite(rule)
                    }}
                />
            </RowGroup>
        </Section>
    )
}

const styles = StyleSheet.create({
    text: { gap: 8, padding: GUTTER },
})
