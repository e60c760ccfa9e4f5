import { StyleSheet, View } from 'react-native'

import { AppHeader } from '../../components/AppHeader'
import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { IconAvatar } from '../../components/IconAvatar'
import { Notice } from '../../components/Notice'
import { ScreenLayout } from '../../components/ScreenLayout'
import { PRIVACY_TOPICS } from './privacyTopics'

export function PrivacyScreen() {
    return (
        <ScreenLayout header={<AppHeader title="Privacy" />}>
            <Notice
                icon="shield-check-outline"
                tone="primary"
                title="No account, no route tracking"
                description="Rightseat never asks for an email address, a phone number or a license number."
            />
            {PRIVACY_TOPICS.map(({ icon, title, text }) => (
                <Card key={title} style={styles.topic}>
                    <View style={styles.header}>
                        <IconAvatar icon={icon} size={32} />
                        <AppText
                            role="heading"
                            variant="titleMedium"
                            style={styles.title}
                        >
                            {title}
                        </AppText>
                    </View>
                    <AppText tone="muted">{text}</AppText>
                </Card>
            ))}
        </ScreenLayout>
    )
}

const styles = StyleSheet.create({
    topic: { gap: 8 },
    header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    title: { flex: 1 },
})
