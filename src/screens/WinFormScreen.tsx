import React from 'react'
import { useForm } from 'react-hook-form'
import AppButton from '../components/atoms/AppButton'
import SaveButton from '../components/molecules/SaveButton'
import StackScreenLayout from '../components/organisms/StackScreenLayout'
import WinFormFields from '../components/organisms/WinFormFields'
import { useAppSelector } from '../hooks/useAppStore'
import { useDeleteConfirmation } from '../hooks/useDeleteConfirmation'
import { useSaveAndClose } from '../hooks/useSaveAndClose'
import type { Win } from '../models/win'
import {
    createWinFormValues,
    toWinFields,
    toWinFormValues,
} from '../models/winForm'
import { selectShownDay } from '../store/calendar/slice'
import { selectWinById } from '../store/wins/selectors'
import { addWin, updateWins } from '../store/wins/thunks'
import type { RootScreenProps } from '../types/navigation'

const WinFormScreen: React.FC<RootScreenProps<'WinForm'>> = ({ route }) => {
    const { winId } = route.params
    const win = useAppSelector(state => selectWinById(state, winId))
    const shownDay = useAppSelector(selectShownDay)
    const { control, formState, handleSubmit } = useForm({
        defaultValues: win
            ? toWinFormValues(win)
            : createWinFormValues(shownDay),
    })
    const saveAndClose = useSaveAndClose(formState.isDirty)
    const confirmDeletion = useDeleteConfirmation('win')

    const saveWin = handleSubmit(values => {
        const fields = toWinFields(values)
        return saveAndClose(win ? updateWins([win.id], fields) : addWin(fields))
    })

    const deleteWin = async ({ id, item }: Win): Promise<void> => {
        if (await confirmDeletion(item)) {
            await saveAndClose(updateWins([id], { deleted: true }))
        }
    }

    return (
        <StackScreenLayout
            footer={<SaveButton errors={formState.errors} onPress={saveWin} />}>
            <WinFormFields
                control={control}
                isCategoryRequired={!win?.imported}
            />
            {win && (
                <AppButton
                    label="Delete win"
                    icon="trash-can-outline"
                    variant="text"
                    color="error"
                    onPress={() => deleteWin(win)}
                />
            )}
        </StackScreenLayout>
    )
}

export default WinFormScreen
