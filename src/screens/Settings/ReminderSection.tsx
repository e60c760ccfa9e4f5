import { StyleSheet, View } from 'react-native'
import { Switch } from 'react-native-paper'

import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { Notice } from '../../components/Notice'
import { RowGroup } from '../../components/RowGroup'
import { Section } from '../../components/Section'
import { selectHasAnyGoal } from '../../notifications/reminderSelectors'
import { useAppState } from '../../store/StoreContext'
import { TimeRow } from './TimeRow'
import { useOpenSystemSettings } from './useOpenSystemSettings'
import { useReminderSetting } from './useReminderSetting'
import { WeekdayRow } from './WeekdayRow'

const TITLE = 'Weekly reminder'

export function ReminderSection() {
    const {
        weekday,
        time,
        body,
        isOn,
        isRefused,
        toggleReminder,
        changeSchedule,
    } = useReminderSetting()
    const openSystemSettings = useOpenSystemSettings()

    if (body === null) return <UnavailableReminderSection />
    return (
        <Section title="Reminder">
            <RowGroup>
                <ListRow
                    role="switch"
                    aria-label={TITLE}
                    aria-checked={isOn}
                    title={TITLE}
                    description="The hours still to go"
                    leading={
                        <IconAvatar
                            icon={isOn ? 'bell-ring-outline' : 'bell-outline'}
                        />
                    }
                    trailing={
                        // The whole row is the control.
                        <View aria-hidden style={styles.switch}>
                            <Switch value={isOn} />
                        </View>
                    }
                    onPress={toggleReminder}
                />
                <WeekdayRow
                    weekday={weekday}
                    onChange={(newWeekday) => {
                        changeSchedule({ weekday: newWeekday })
                    }}
                />
                <TimeRow
                    time={time}
                    onChange={(newTime) => {
                        changeSchedule({ time: newTime })
                    }}
                />
                {isOn && (
                    <ListRow
                        title="Message"
                        description={body}
                        leading={<IconAvatar icon="message-text-outline" />}
                    />
                )}
            </RowGroup>
            {isRefused && (
                <Notice
                    icon="bell-off-outline"
                    tone="error"
                    title="Notifications are off"
                    description="To get the reminder, allow notifications for Rightseat in your phone’s settings."
                    actions={[
                        { label: 'Open settings', onPress: openSystemSettings },
                    ]}
                />
            )}
        </Section>
    )
}

/** With no hours to go, the reminder has nothing to say. */
function UnavailableReminderSection() {
    const isGoalMet = useAppState(selectHasAnyGoal)
    return (
        <Section title="Reminder">
            <RowGroup>
                <ListRow
                    title={`${TITLE} is off`}
                    description={
                        isGoalMet
                            ? 'The goal is met, so there are no hours to go.'
                            : 'Choose a goal with required hours to turn it on.'
                    }
                    leading={
                        <IconAvatar
                            icon={
                                isGoalMet
                                    ? 'flag-checkered'
                                    : 'bell-off-outline'
                            }
                            tone={isGoalMet ? 'primary' : 'muted'}
                        />
                    }
                />
            </RowGroup>
        </Section>
    )
}

const styles = StyleSheet.create({
    switch: { pointerEvents: 'none' },
})
