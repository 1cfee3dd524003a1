import React, { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore'
import { addDays, formatDayHeading } from '../../models/day'
import {
    dayPicked,
    selectShownDay,
    selectToday,
} from '../../store/calendar/slice'
import AppText from '../atoms/AppText'
import Icon from '../atoms/Icon'
import Touchable from '../atoms/Touchable'
import DayPicker from '../molecules/DayPicker'
import Stepper from '../molecules/Stepper'

const DayHeader: React.FC = () => {
    const dispatch = useAppDispatch()
    const today = useAppSelector(selectToday)
    const shownDay = useAppSelector(selectShownDay)
    const [isPickerOpen, setIsPickerOpen] = useState(false)
    const heading = formatDayHeading(shownDay, today)
    const color = shownDay === today ? 'text' : 'accent'

    return (
        <Stepper
            unit="day"
            hasNext={shownDay < today}
            onStep={step => dispatch(dayPicked(addDays(shownDay, step)))}>
            <Touchable
                aria-label="Choose a day"
                aria-valuetext={heading}
                onPress={() => setIsPickerOpen(true)}
                style={styles.button}>
                <AppText variant="title" color={color} style={styles.heading}>
                    {heading}
                </AppText>
                <Icon name="menu-down" color={color} />
            </Touchable>
            {isPickerOpen && (
                <DayPicker
                    title="Choose a day"
                    dayDate={shownDay}
                    maxDay={today}
                    onPick={dayDate => dispatch(dayPicked(dayDate))}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </Stepper>
    )
}

const styles = StyleSheet.create({
    button: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
    heading: { flexShrink: 1, textAlign: 'center' },
})

export default DayHeader
