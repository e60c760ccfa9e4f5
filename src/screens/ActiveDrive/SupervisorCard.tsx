import { useState } from 'react'
import { View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { NameAvatar } from '../../components/NameAvatar'
import { rowStyles } from '../../components/rowStyles'
import { SupervisorDialog } from '../../components/SupervisorDialog'
import { getMemberName } from '../../domain/supervisors'
import { useMembers } from '../../store/hooks'
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../../theme/metrics'

interface SupervisorCardProps {
    supervisorId: string
    onChange: (supervisorId: string) => void
}

export function SupervisorCard({
    supervisorId,
    onChange,
}: SupervisorCardProps) {
    const name = getMemberName(useMembers(), supervisorId)
    const [isDialogOpen, setIsDialogOpen] = useState(false)

    return (
        <Card isPadded={false}>
            <TouchableRipple
                role="button"
                aria-label={`Supervisor, ${name}. Change`}
                onPress={() => {
                    setIsDialogOpen(true)
                }}
            >
                <View style={rowStyles.row}>
                    <NameAvatar name={name} tone="primary" />
                    <View style={rowStyles.text}>
                        <AppText variant="bodySmall" tone="muted">
                            Supervisor
                        </AppText>
                        <AppText variant="titleMedium">{name}</AppText>
                    </View>
                    <AppText
                        variant="labelLarge"
                        tone="primary"
                        maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
                    >
                        Change
                    </AppText>
                </View>
            </TouchableRipple>
            {isDialogOpen && (
                <SupervisorDialog
                    selectedId={supervisorId}
                    onChoose={(memberId) => {
                        setIsDialogOpen(false)
                        onChange(memberId)
                    }}
                    onDismiss={() => {
                        setIsDialogOpen(false)
                    }}
                />
            )}
        </Card>
    )
}
