import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppDialog } from '../../components/AppDialog'
import { AppHeader } from '../../components/AppHeader'
import { AppText } from '../../components/AppText'
import { GroupCell } from '../../components/GroupCell'
import { InfoNote } from '../../components/InfoNote'
import { ListRow } from '../../components/ListRow'
import { contentStyles, ScreenLayout } from '../../components/ScreenLayout'
import { GUTTER, SECTION_GAP } from '../../theme/metrics'
import licenses from './licenses.json'

const { packages, terms } = licenses

type Package = (typeof packages)[number]

export function LicensesScreen() {
    const insets = useSafeAreaInsets()
    const [openPackage, setOpenPackage] = useState<Package | null>(null)

    return (
        <ScreenLayout
            header={<AppHeader title="Licenses" />}
            isScrollable={false}
        >
            <View style={[contentStyles.column, styles.list]}>
                <FlashList
                    data={packages}
                    keyExtractor={({ name }) => name}
                    contentContainerStyle={{
                        paddingBottom: GUTTER + insets.bottom,
                    }}
                    ListHeaderComponent={
                        <InfoNote text="Rightseat is built with these open-source packages. Its icons are Material Design Icons by Pictogrammers, under the Apache License 2.0." />
                    }
                    ListHeaderComponentStyle={styles.note}
                    renderItem={({ item, index }) => (
                        <GroupCell
                            isFirst={index === 0}
                            isLast={index === packages.length - 1}
                        >
                            <ListRow
                                title={item.name}
                                description={item.license}
                                hasChevron
                                onPress={() => {
                                    setOpenPackage(item)
                                }}
                            />
                        </GroupCell>
                    )}
                />
            </View>
            {openPackage && (
                <AppDialog
                    title={openPackage.name}
                    dismissLabel="Close"
                    onDismiss={() => {
                        setOpenPackage(null)
                    }}
                >
                    {openPackage.copyright ? (
                        <AppText>{openPackage.copyright}</AppText>
                    ) : null}
                    <AppText variant="bodySmall" tone="muted">
                        {terms[openPackage.termsIndex]}
                    </AppText>
                </AppDialog>
            )}
        </ScreenLayout>
    )
}

const styles = StyleSheet.create({
    list: { flex: 1 },
    note: { paddingBottom: SECTION_GAP },
})
