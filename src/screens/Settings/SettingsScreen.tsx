import { StyleSheet } from 'react-native'

import { AppHeader } from '../../components/AppHeader'
import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { RowGroup } from '../../components/RowGroup'
import { ScreenLayout } from '../../components/ScreenLayout'
import { Section } from '../../components/Section'
import { useServices } from '../../context/ServicesProvider'
import { LastSyncedRow } from './LastSyncedRow'
import { LocationRow } from './LocationRow'
import { ReminderSection } from './ReminderSection'

export function SettingsScreen() {
    const { appVersion } = useServices()

    return (
        <ScreenLayout header={<AppHeader title="Settings" />}>
            <ReminderSection />
            <Section title="This phone">
                <RowGroup>
                    <LocationRow />
                    <LastSyncedRow />
                </RowGroup>
            </Section>
            <Section title="Safety and legal">
                <Card style={styles.note}>
                    <AppText>
                        The supervising adult uses Rightseat from the passenger
                        seat. The driver never touches the phone.
                    </AppText>
                    <AppText tone="muted">
                        Rightseat is a record, not legal advice, and no state
                        issues or endorses it. Rules change, so confirm them
                        with your state licensing office before you sign.
                    </AppText>
                </Card>
            </Section>
            <AppText variant="bodySmall" tone="muted" style={styles.version}>
                Rightseat version {appVersion}
            </AppText>
        </ScreenLayout>
    )
}

const styles = StyleSheet.create({
    note: { gap: 8 },
    version: { textAlign: 'center', paddingTop: 4 },
})
