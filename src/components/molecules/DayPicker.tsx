import dayjs from 'dayjs'
import React from 'react'
import { useServices } from '../../context/servicesContext'
import { type DayDate, toDayDate } from '../../models/day'

interface DayPickerProps {
    title: string
    dayDate: DayDate
    maxDay?: DayDate
    onPick: (dayDate: DayDate) => void
    onClose: () => void
}

/** Open for as long as it is mounted. */
const DayPicker: React.FC<DayPickerProps> = ({
    title,
    dayDate,
    maxDay,
    onPick,
    onClose,
}) => {
    const { DatePicker } = useServices()

    const confirmDate = (date: Date): void => {
        onClose()
        onPick(toDayDate(date))
    }

    return (
        <DatePicker
            mode="date"
            title={title}
            // Noon exists exactly once on every day, also when the clocks change.
            date={dayjs(dayDate).hour(12).toDate()}
            maximumDate={
                maxDay ? dayjs(maxDay).endOf('day').toDate() : undefined
            }
            onConfirm={confirmDate}
            onCancel={onClose}
        />
    )
}

export default DayPicker
