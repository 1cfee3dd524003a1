import { useForm, type UseFormReturn } from 'react-hook-form'
import { INVALID_EMAIL_TEXT } from '../models/credentialsForm'
import { selectAccount } from '../store/account/slice'
import {
    type Credentials,
    registerAccount,
    signIn,
} from '../store/account/thunks'
import type { Failure } from '../store/outcome'
import { describeFailure, describePasswordError } from '../text/failures'
import { useAppDispatch, useAppSelector } from './useAppStore'

interface CredentialsForm {
    form: UseFormReturn<Credentials>
    submitForm(): Promise<void>
}

/** Signs in or creates an account, and puts each of the server's errors on its field. */
export const useCredentialsForm = (
    isNewAccount: boolean,
    onSignedIn: () => void,
): CredentialsForm => {
    const dispatch = useAppDispatch()
    const account = useAppSelector(selectAccount)
    const form = useForm({
        defaultValues: { email: account?.email ?? '', password: '' },
    })

    const showFailure = (failure: Failure): void => {
        const { email, password } = failure.fieldErrors
        if (email) {
            form.setError('email', { message: INVALID_EMAIL_TEXT })
        } else if (password) {
            form.setError('password', {
                message: describePasswordError(password[0]),
            })
        } else {
            form.setError('root', { message: describeFailure(failure) })
        }
    }

    const submitForm = form.handleSubmit(async credentials => {
        const outcome = await dispatch(
            isNewAccount ? registerAccount(credentials) : signIn(credentials),
        )
        if (outcome.isSuccess) {
            onSignedIn()
        } else {
            showFailure(outcome)
        }
    })

    return { form, submitForm }
}
