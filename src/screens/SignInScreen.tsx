import React from 'react'
import AppButton from '../components/atoms/AppButton'
import EmailField from '../components/molecules/EmailField'
import InlineNote from '../components/molecules/InlineNote'
import PasswordField from '../components/molecules/PasswordField'
import PrivacyButton from '../components/molecules/PrivacyButton'
import SubmitButton from '../components/molecules/SubmitButton'
import StackScreenLayout from '../components/organisms/StackScreenLayout'
import { useAppStore } from '../hooks/useAppStore'
import { useCredentialsForm } from '../hooks/useCredentialsForm'
import { selectIsBackupOn } from '../store/backup/selectors'
import type { RootScreenProps } from '../types/navigation'

/** Also creates an account, so that switching between the two keeps what was typed. */
const SignInScreen: React.FC<RootScreenProps<'SignIn'>> = ({
    navigation,
    route,
}) => {
    const { isBackupRequested = false, isNewAccount = false } = route.params
    const store = useAppStore()

    const leaveScreen = (): void => {
        if (!navigation.isFocused()) {
            return
        }
        if (selectIsBackupOn(store.getState())) {
            navigation.goBack()
        } else {
            navigation.replace('Restore', {
                isBackupRequested: isBackupRequested || isNewAccount,
            })
        }
    }

    const { form, submitForm } = useCredentialsForm(isNewAccount, leaveScreen)

    const switchMode = (): void => {
        form.clearErrors()
        navigation.setParams({ isNewAccount: !isNewAccount })
    }

    return (
        <StackScreenLayout
            footer={
                <SubmitButton
                    label={isNewAccount ? 'Create account' : 'Sign in'}
                    formState={form.formState}
                    onPress={submitForm}
                />
            }>
            <InlineNote
                icon="cloud-check-outline"
                text="Your account holds your backup, so your comps come back on a new phone."
            />
            <EmailField
                control={form.control}
                name="email"
                onNext={() => form.setFocus('password')}
            />
            <PasswordField
                control={form.control}
                isNew={isNewAccount}
                onSubmitEditing={submitForm}
            />
            <AppButton
                label={
                    isNewAccount
                        ? 'I already have an account'
                        : 'New here? Create an account'
                }
                variant="outlined"
                onPress={switchMode}
            />
            {isNewAccount ? (
                <PrivacyButton />
            ) : (
                <AppButton
                    label="Forgotten password?"
                    variant="text"
                    onPress={() =>
                        navigation.navigate('PasswordReset', {
                            email: form.getValues('email'),
                        })
                    }
                />
            )}
        </StackScreenLayout>
    )
}

export default SignInScreen
