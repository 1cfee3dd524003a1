import React, { useState } from 'react'
import type { Control } from 'react-hook-form'
import type { Credentials } from '../../store/account/thunks'
import IconButton from '../atoms/IconButton'
import FormTextField from './FormTextField'

interface PasswordFieldProps {
    control: Control<Credentials>
    isNew: boolean
    onSubmitEditing: () => void
}

const PasswordField: React.FC<PasswordFieldProps> = ({
    isNew,
    ...fieldProps
}) => {
    const [isVisible, setIsVisible] = useState(false)
    return (
        <FormTextField
            name="password"
            label="Password"
            placeholder={isNew ? 'At least 8 characters' : undefined}
            rules={{ required: 'Enter a password.' }}
            secureTextEntry={!isVisible}
            autoComplete={isNew ? 'new-password' : 'current-password'}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            button={
                <IconButton
                    icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
                    label={isVisible ? 'Hide password' : 'Show password'}
                    color="primary"
                    onPress={() => setIsVisible(!isVisible)}
                />
            }
            {...fieldProps}
        />
    )
}

export default PasswordField
