import React from 'react'
import type { FieldErrors } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { formatCount } from '../../models/text'
import AppButton from '../atoms/AppButton'
import AppText from '../atoms/AppText'

interface SaveButtonProps {
    errors: FieldErrors
    onPress: () => void
}

/** Also counts the form's errors, because the invalid fields can be scrolled out of view. */
const SaveButton: React.FC<SaveButtonProps> = ({ errors, onPress }) => {
    const errorCount = Object.keys(errors).length
    return (
        <>
            {errorCount > 0 && (
                <AppText variant="label" color="error" style={styles.message}>
                    {formatCount(errorCount, 'thing')} to fix above
                </AppText>
            )}
            <AppButton label="Save" onPress={onPress} />
        </>
    )
}

const styles = StyleSheet.create({
    message: { textAlign: 'center' },
})

export default SaveButton
