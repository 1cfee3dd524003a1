import React from 'react'
import type { FieldValues, FormState } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { formatCount } from '../../models/text'
import AppButton from '../atoms/AppButton'
import AppText from '../atoms/AppText'

interface SubmitButtonProps {
    label: string
    formState: Pick<FormState<FieldValues>, 'errors' | 'isSubmitting'>
    onPress: () => void
}

/** Shows the form's own error, or else counts the invalid fields, which can be out of view. */
const SubmitButton: React.FC<SubmitButtonProps> = ({
    label,
    formState: { errors, isSubmitting },
    onPress,
}) => {
    const errorCount = Object.keys(errors).length
    return (
        <>
            {errorCount > 0 && (
                <AppText
                    aria-live="polite"
                    variant="label"
                    color="error"
                    style={styles.message}>
                    {errors.root?.message ??
                        `${formatCount(errorCount, 'thing')} to fix above`}
                </AppText>
            )}
            <AppButton
                label={label}
                isLoading={isSubmitting}
                onPress={onPress}
            />
        </>
    )
}

const styles = StyleSheet.create({
    message: { textAlign: 'center' },
})

export default SubmitButton
