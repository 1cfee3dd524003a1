import dayjs from 'dayjs'
import React from 'react'
import DatePicker from 'react-native-date-picker'
import type { DatePickerProps } from '../../types/device'

/**
 * In date mode the library still compares times of day, so `date` is moved to
 * noon and `maximumDate` to the end of its day to keep that day selectable.
 * Mount one at a time: each instance removes the others' Android listeners.
 */
const NativeDatePicker: React.FC<DatePickerProps> = ({
    mode,
    date,
    maximumDate,
    ...modalProps
}) => (
    <DatePicker
        modal
        open
        locale="en-GB"
        confirmText="Done"
        mode={mode}
        date={mode === 'date' ? dayjs(date).hour(12).toDate() : date}
        maximumDate={maximumDate && dayjs(maximumDate).endOf('day').toDate()}
        {...modalProps}
    />
)

export default NativeDatePicker
