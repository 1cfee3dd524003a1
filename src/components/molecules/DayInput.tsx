import React, { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAppSelector } from '../../hooks/useAppStore'
import { useTheme } from '../../hooks/useTheme'
import { type DayDate, formatLongDay } from '../../models/day'
import { selectToday } from '../../store/calendar/slice'
import { RADIUS, SPACING } from '../../theme/metrics'
import AppText from '../atoms/AppText'
import Icon from '../atoms/Icon'
import IconButton from '../atoms/IconButton'
import Touchable from '../atoms/Touchable'
import DayPicker from './DayPicker'

export interface DayInputProps {
    label: string
    value: DayDate | null
    onChange: (dayDate: DayDate | null) => void
    maxDay?: DayDate
    isClearable?: boolean
}

const DayInput: React.FC<DayInputProps> = ({
    label,
    value,
    onChange,
    maxDay,
    isClearable = false,
}) => {
    const { colors } = useTheme()
    const today = useAppSelector(selectToday)
    const [isPickerOpen, setIsPickerOpen] = useState(false)
    const valueText = value === null ? 'None' : formatLongDay(value)

    return (
        <View
            style={[
                styles.input,
                {
                    backgroundColor: colors.surface,
                    borderColor: colors.outline,
                },
            ]}>
            <Touchable
                aria-label={label}
                aria-valuetext={valueText}
                onPress={() => setIsPickerOpen(true)}
                style={styles.value}>
                <Icon name="calendar-blank-outline" color="primary" size={20} />
                <AppText
                    color={value === null ? 'secondaryText' : 'text'}
                    style={styles.text}>
                    {valueText}
                </AppText>
            </Touchable>
            {isClearable && value !== null && (
                <IconButton
                    icon="close"
                    label={`Clear ${label}`}
                    onPress={() => onChange(null)}
                />
            )}
            {isPickerOpen && (
                <DayPicker
                    title={label}
                    dayDate={value ?? today}
                    maxDay={maxDay}
                    onPick={onChange}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    input: {
        flexDirection: 'row',
        borderWidth: 1,
        borderRadius: RADIUS.control,
    },
    value: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.lg,
    },
    text: { flex: 1 },
})

export default DayInput
