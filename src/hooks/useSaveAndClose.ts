import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useRef, useState } from 'react'
import { useRequestConfirmation } from '../context/confirmationContext'
import { useShowSnackbar } from '../context/snackbarContext'
import type { AppThunk } from '../store/types'
import { useSaveChange } from './useSaveChange'

/**
 * Returns the function that stores a form's change once and closes its screen.
 * While `isDirty`, leaving the screen in any other way asks first.
 */
export const useSaveAndClose = (
    isDirty: boolean,
): ((thunk: AppThunk, successText?: string) => Promise<void>) => {
    const navigation = useNavigation()
    const requestConfirmation = useRequestConfirmation()
    const saveChange = useSaveChange()
    const showSnackbar = useShowSnackbar()
    const [isSaved, setIsSaved] = useState(false)
    // A ref, because the second press of a double tap can come before a render.
    const isLockedRef = useRef(false)

    usePreventRemove(isDirty && !isSaved, async ({ data }) => {
        const isConfirmed = await requestConfirmation({
            title: 'Discard your changes?',
            message: 'They have not been saved.',
            confirmLabel: 'Discard',
            cancelLabel: 'Keep editing',
            isDestructive: true,
        })
        if (isConfirmed) {
            navigation.dispatch(data.action)
        }
    })

    useEffect(() => {
        if (isSaved) {
            navigation.goBack()
        }
    }, [isSaved, navigation])

    return async (thunk, successText) => {
        if (isLockedRef.current) {
            return
        }
        isLockedRef.current = true
        if (await saveChange(thunk)) {
            setIsSaved(true)
            showSnackbar(
                successText === undefined ? null : { text: successText },
            )
        } else {
            isLockedRef.current = false
        }
    }
}
