import { StyleSheet, View } from 'react-native'

import { AppText } from '../../components/AppText'
import { ListRow } from '../../components/ListRow'
import { NameAvatar } from '../../components/NameAvatar'
import { getSyncLabel, SyncBadge } from '../../components/SyncBadge'
import { useSyncStatus } from '../../store/hooks'

interface PersonRowProps {
    kind: 'teens' | 'members'
    person: { id: string; name: string }
    description: string
    onPress: () => void
}

export function PersonRow({
    kind,
    person,
    description,
    onPress,
}: PersonRowProps) {
    const syncLabel = getSyncLabel(useSyncStatus(kind, person.id))

    return (
        <ListRow
            hasChevron
            aria-label={[person.name, description, syncLabel]
                .filter(Boolean)
                .join(', ')}
            leading={<NameAvatar name={person.name} />}
            title={person.name}
            description={
                <View style={styles.description}>
                    <AppText
                        variant="bodySmall"
                        tone="muted"
                        style={styles.text}
                    >
                        {description}
                    </AppText>
                    <SyncBadge kind={kind} id={person.id} />
                </View>
            }
            onPress={onPress}
        />
    )
}

const styles = StyleSheet.create({
    description: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: 6,
        rowGap: 2,
    },
    text: { flexShrink: 1 },
})
