import React from 'react'
import {
    type FieldPath,
    type FieldValues,
    useController,
    type UseControllerProps,
} from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import AppTextInput, { type AppTextInputProps } from '../atoms/AppTextInput'
import LabelledField from './LabelledField'

interface FormTextFieldProps<
    Values extends FieldValues,
    Name extends FieldPath<Values>,
>
    extends
        Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'>,
        AppTextInputProps {
    /** An icon button, shown after the input. */
    button?: React.ReactNode
    /** Makes the return key call this instead of closing the keyboard. */
    onNext?: () => void
}

const FormTextField = <
    Values extends FieldValues,
    Name extends FieldPath<Values>,
>({
    control,
    name,
    rules,
    button,
    onNext,
    ...inputProps
}: FormTextFieldProps<Values, Name>): React.ReactElement => {
    const { field, fieldState } = useController({ control, name, rules })
    return (
        <LabelledField
            label={inputProps.label}
            errorMessage={fieldState.error?.message}>
            <View style={styles.row}>
                <AppTextInput
                    style={styles.input}
                    ref={field.ref}
                    value={field.value}
                    error={fieldState.invalid}
                    onChangeText={field.onChange}
                    onBlur={field.onBlur}
                    {...(onNext && {
                        enterKeyHint: 'next',
                        submitBehavior: 'submit',
                        onSubmitEditing: onNext,
                    })}
                    {...inputProps}
                />
                {button}
            </View>
        </LabelledField>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    input: { flex: 1 },
})

export default FormTextField
