import React from 'react'
import type {
    FieldPath,
    FieldValues,
    UseControllerProps,
} from 'react-hook-form'
import { validateEmail } from '../../models/credentialsForm'
import FormTextField from './FormTextField'

interface EmailFieldProps<
    Values extends FieldValues,
    Name extends FieldPath<Values>,
> extends Pick<UseControllerProps<Values, Name>, 'control' | 'name'> {
    onNext?: () => void
    onSubmitEditing?: () => void
}

const EmailField = <Values extends FieldValues, Name extends FieldPath<Values>>(
    props: EmailFieldProps<Values, Name>,
): React.ReactElement => (
    <FormTextField
        label="Email"
        rules={{ validate: validateEmail }}
        inputMode="email"
        autoComplete="email"
        // iOS offers saved passwords only for a username field.
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        {...props}
    />
)

export default EmailField
