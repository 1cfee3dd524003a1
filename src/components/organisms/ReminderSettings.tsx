import dayjs from 'dayjs'
import React, { useState } from 'react'
import { useServices } from '../../context/servicesContext'
import { useAppSelector } from '../../hooks/useAppStore'
import { useSaveChange } from '../../hooks/useSaveChange'
import type { TimeOfDay } from '../../models/settings'
import { selectToday } from '../../store/calendar/slice'
import { selectSettings } from '../../store/settings/slice'
import { disableReminder, enableReminder } from '../../store/settings/thunks'
import AppButton from '../atoms/AppButton'
import Card from '../atoms/Card'
import InlineNote from '../molecules/InlineNote'
import ListRow from '../molecules/ListRow'
import SwitchRow from '../molecules/SwitchRow'

const DEFAULT_TIME = '19:00'
const FAILURE_TEXT = 'Your reminder couldn’t be changed.'

const ReminderSettings: React.FC = () => {
    const { DatePicker, linking } = useServices()
    const saveChange = useSaveChange()
    const today = useAppSelector(selectToday)
    const { isReminderDenied, reminderTime } = useAppSelector(selectSettings)
    const [isPickerOpen, setIsPickerOpen] = useState(false)

    const setTime = (time: TimeOfDay | null): void => {
        setIsPickerOpen(false)
        saveChange(
            time === null ? disableReminder() : enableReminder(time),
            FAILURE_TEXT,
        )
    }

    return (
        <>
            <Card>
                <SwitchRow
                    icon="bell-outline"
                    title="Daily links reminder"
                    description="A nudge to enter the links that are due."
                    isOn={reminderTime !== null}
                    onChange={isOn => setTime(isOn ? DEFAULT_TIME : null)}
                />
                {reminderTime !== null && (
                    <ListRow
                        icon="clock-outline"
                        title="Reminder time"
                        description={reminderTime}
                        onPress={() => setIsPickerOpen(true)}
                    />
                )}
            </Card>
            {isReminderDenied && (
                <Card isPadded>
                    <InlineNote
                        isWarning
                        text="The reminder is off because notifications aren’t allowed. Allow them, then turn it on again."
                    />
                    <AppButton
                        label="Open phone settings"
                        variant="outlined"
                        onPress={() => linking.openNotificationSettings()}
                    />
                </Card>
            )}
            {isPickerOpen && (
                <DatePicker
                    mode="time"
                    title="Reminder time"
                    date={dayjs(
                        `${today}T${reminderTime ?? DEFAULT_TIME}`,
                    ).toDate()}
                    onConfirm={date => setTime(dayjs(date).format('HH:mm'))}
                    onCancel={() => setIsPickerOpen(false)}
                />
            )}
        </>
    )
}

export default ReminderSettings
