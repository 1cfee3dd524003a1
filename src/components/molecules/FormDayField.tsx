import React from 'react'
import {
    type FieldPath,
    type FieldValues,
    useController,
    type UseControllerProps,
} from 'react-hook-form'
import DayInput, { type DayInputProps } from './DayInput'
import LabelledField from './LabelledField'

interface FormDayFieldProps<
    Values extends FieldValues,
    Name extends FieldPath<Values>,
>
    extends
        UseControllerProps<Values, Name>,
        Omit<DayInputProps, 'value' | 'onChange'> {}

const FormDayField = <
    Values extends FieldValues,
    Name extends FieldPath<Values>,
>({
    label,
    maxDay,
    isClearable,
    ...controllerProps
}: FormDayFieldProps<Values, Name>): React.ReactElement => {
    const { field, fieldState } = useController(controllerProps)
    return (
        <LabelledField label={label} errorMessage={fieldState.error?.message}>
            <DayInput
                label={label}
                value={field.value}
                onChange={field.onChange}
                maxDay={maxDay}
                isClearable={isClearable}
            />
        </LabelledField>
    )
}

export default FormDayField
