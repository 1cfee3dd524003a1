import { useCallback } from 'react'
import { useShowSnackbar } from '../context/snackbarContext'
import type { AppThunk } from '../store/types'
import { useAppDispatch } from './useAppStore'

const WRITE_FAILURE_TEXT = 'Not saved. Is your phone out of space?'

/** Resolves to whether the change was stored. */
type SaveChange = (thunk: AppThunk, failureText?: string) => Promise<boolean>

/** Dispatches a thunk that writes to storage, and tells the user when it fails. */
export const useSaveChange = (): SaveChange => {
    const dispatch = useAppDispatch()
    const showSnackbar = useShowSnackbar()

    return useCallback(
        async (thunk, failureText = WRITE_FAILURE_TEXT) => {
            try {
                await dispatch(thunk)
                return true
            } catch (error) {
                console.warn('A change was not stored.', error)
                showSnackbar({ text: failureText })
                return false
            }
        },
        [dispatch, showSnackbar],
    )
}
