import { useCallback, useState } from 'react'
import { useShowSnackbar } from '../context/snackbarContext'
import type { Outcome } from '../store/outcome'
import type { AppThunk } from '../store/types'
import { describeFailure } from '../text/failures'
import { useAppDispatch } from './useAppStore'

interface AccountRequest {
    isPending: boolean
    /** Resolves to whether the request succeeded. */
    sendRequest(
        thunk: AppThunk<Promise<Outcome>>,
        successText?: string,
    ): Promise<boolean>
}

/** Dispatches an account or backup thunk, and tells the user when it fails. */
export const useAccountRequest = (): AccountRequest => {
    const dispatch = useAppDispatch()
    const showSnackbar = useShowSnackbar()
    const [isPending, setIsPending] = useState(false)

    const sendRequest = useCallback<AccountRequest['sendRequest']>(
        async (thunk, successText) => {
            // Removes the failure of an earlier attempt.
            showSnackbar(null)
            setIsPending(true)
            const outcome = await dispatch(thunk)
            setIsPending(false)
            if (outcome.isSuccess && successText !== undefined) {
                showSnackbar({ text: successText })
            } else if (!outcome.isSuccess && outcome.code !== 'cancelled') {
                showSnackbar({ text: describeFailure(outcome) })
            }
            return outcome.isSuccess
        },
        [dispatch, showSnackbar],
    )

    return { isPending, sendRequest }
}
