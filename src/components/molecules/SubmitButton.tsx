import React, { useEffect } from 'react'
import type { FieldValues, FormState } from 'react-hook-form'
import { AccessibilityInfo, StyleSheet } from 'react-native'
import AppButton from '../atoms/AppButton'
import AppText from '../atoms/AppText'

interface SubmitButtonProps {
    label: string
    formState: Pick<
        FormState<FieldValues>,
        'errors' | 'isSubmitting' | 'submitCount'
    >
    onPress: () => void
}

/** Also shows and announces the form's first error, whose field can be out of view. */
const SubmitButton: React.FC<SubmitButtonProps> = ({
    label,
    formState: { errors, isSubmitting, submitCount },
    onPress,
}) => {
    const errorMessage = Object.values(errors).at(0)?.message?.toString()

    useEffect(() => {
        if (errorMessage !== undefined) {
            AccessibilityInfo.announceForAccessibility(errorMessage)
        }
    }, [errorMessage, submitCount])

    return (
        <>
            {errorMessage !== undefined && (
                <AppText variant="label" color="error" style={styles.message}>
                    {errorMessage}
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
