import React from 'react'
import DatePicker from 'react-native-date-picker'
import type { DatePickerProps } from '../../types/device'

/** Mount one at a time: on Android each instance removes the others' listeners. */
const NativeDatePicker: React.FC<DatePickerProps> = props => (
    <DatePicker modal open locale="en-GB" confirmText="Done" {...props} />
)

export default NativeDatePicker
