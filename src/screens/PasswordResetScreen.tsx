import React from 'react'
import { useForm } from 'react-hook-form'
import AppButton from '../components/atoms/AppButton'
import EmailField from '../components/molecules/EmailField'
import EmptyState from '../components/molecules/EmptyState'
import InlineNote from '../components/molecules/InlineNote'
import SubmitButton from '../components/molecules/SubmitButton'
import StackScreenLayout from '../components/organisms/StackScreenLayout'
import { useAppDispatch } from '../hooks/useAppStore'
import { requestPasswordReset } from '../store/account/thunks'
import { describeFailure } from '../text/failures'
import type { RootScreenProps } from '../types/navigation'

const PasswordResetScreen: React.FC<RootScreenProps<'PasswordReset'>> = ({
    navigation,
    route,
}) => {
    const dispatch = useAppDispatch()
    const form = useForm({ defaultValues: { email: route.params.email } })

    const submitForm = form.handleSubmit(async ({ email }) => {
        const outcome = await dispatch(requestPasswordReset(email))
        if (!outcome.isSuccess) {
            form.setError('root', { message: describeFailure(outcome) })
        }
    })

    if (form.formState.isSubmitSuccessful) {
        return (
            <EmptyState
                icon="email-check-outline"
                title="Check your email"
                message={`If ${form.getValues('email').trim()} has an account, a link is on its way. It can end up in junk.`}>
                <AppButton
                    label="Back to sign in"
                    onPress={() => navigation.goBack()}
                />
            </EmptyState>
        )
    }
    return (
        <StackScreenLayout
            footer={
                <SubmitButton
                    label="Send the link"
                    formState={form.formState}
                    onPress={submitForm}
                />
            }>
            <InlineNote text="We’ll email you a link to choose a new password. Your backup stays as it is." />
            <EmailField
                control={form.control}
                name="email"
                onSubmitEditing={submitForm}
            />
        </StackScreenLayout>
    )
}

export default PasswordResetScreen
