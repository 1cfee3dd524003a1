import React from 'react'
import {
    type FieldPath,
    type FieldValues,
    useController,
    type UseControllerProps,
} from 'react-hook-form'
import type { Choice } from '../../models/choice'
import ChoiceGroup from './ChoiceGroup'
import LabelledField from './LabelledField'

interface FormChoiceFieldProps<
    Values extends FieldValues,
    Name extends FieldPath<Values>,
> extends UseControllerProps<Values, Name> {
    label: string
    choices: Choice<string>[]
}

const FormChoiceField = <
    Values extends FieldValues,
    Name extends FieldPath<Values>,
>({
    label,
    choices,
    ...controllerProps
}: FormChoiceFieldProps<Values, Name>): React.ReactElement => {
    const { field, fieldState } = useController(controllerProps)
    return (
        <LabelledField label={label} errorMessage={fieldState.error?.message}>
            <ChoiceGroup
                label={label}
                choices={choices}
                value={field.value}
                onChange={field.onChange}
            />
        </LabelledField>
    )
}

export default FormChoiceField
