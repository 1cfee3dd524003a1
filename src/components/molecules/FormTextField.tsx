import React from 'react'
import {
    type FieldPath,
    type FieldValues,
    useController,
    type UseControllerProps,
} from 'react-hook-form'
import AppTextInput, { type AppTextInputProps } from '../atoms/AppTextInput'
import LabelledField from './LabelledField'

interface FormTextFieldProps<
    Values extends FieldValues,
    Name extends FieldPath<Values>,
>
    extends
        Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'>,
        AppTextInputProps {}

const FormTextField = <
    Values extends FieldValues,
    Name extends FieldPath<Values>,
>({
    control,
    name,
    rules,
    ...inputProps
}: FormTextFieldProps<Values, Name>): React.ReactElement => {
    const { field, fieldState } = useController({ control, name, rules })
    return (
        <LabelledField
            label={inputProps.label}
            errorMessage={fieldState.error?.message}>
            <AppTextInput
                ref={field.ref}
                value={field.value}
                error={fieldState.invalid}
                onChangeText={field.onChange}
                onBlur={field.onBlur}
                {...inputProps}
            />
        </LabelledField>
    )
}

export default FormTextField
