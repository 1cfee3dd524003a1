import dayjs from 'dayjs'
import React, { useState } from 'react'
import AppButton from '../../src/components/atoms/AppButton'
import AppDialog from '../../src/components/molecules/AppDialog'
import { toDayDate } from '../../src/models/day'
import type { DatePickerProps } from '../../src/types/device'

const INPUT_STYLE = { padding: 12, font: '16px Nunito-Regular' }

const BrowserDatePicker: React.FC<DatePickerProps> = ({
    mode,
    title,
    date,
    maximumDate,
    onConfirm,
    onCancel,
}) => {
    const [parts, setParts] = useState({
        date: toDayDate(date),
        time: dayjs(date).format('HH:mm'),
    })
    const pickedDate = dayjs(`${parts.date}T${parts.time}`)
    const isValid =
        parts[mode] !== '' && !(maximumDate && pickedDate.isAfter(maximumDate))

    return (
        <AppDialog
            title={title}
            onDismiss={onCancel}
            actions={
                <>
                    <AppButton
                        label="Cancel"
                        variant="text"
                        onPress={onCancel}
                    />
                    <AppButton
                        label="Confirm"
                        variant="text"
                        disabled={!isValid}
                        onPress={() => onConfirm(pickedDate.toDate())}
                    />
                </>
            }>
            <input
                type={mode}
                aria-label={`Picked ${mode}`}
                defaultValue={parts[mode]}
                max={maximumDate && toDayDate(maximumDate)}
                onChange={event =>
                    setParts({ ...parts, [mode]: event.target.value })
                }
                style={INPUT_STYLE}
            />
        </AppDialog>
    )
}

export default BrowserDatePicker
