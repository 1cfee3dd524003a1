import React from 'react'
import { useForm } from 'react-hook-form'
import DeleteRecordButton from '../components/molecules/DeleteRecordButton'
import SubmitButton from '../components/molecules/SubmitButton'
import StackScreenLayout from '../components/organisms/StackScreenLayout'
import WinFormFields from '../components/organisms/WinFormFields'
import { useAppSelector } from '../hooks/useAppStore'
import { useSaveAndClose } from '../hooks/useSaveAndClose'
import {
    createWinFormValues,
    prefillWinFormValues,
    toWinFields,
    toWinFormValues,
} from '../models/winForm'
import { selectShownDay, selectToday } from '../store/calendar/slice'
import { selectLinkById } from '../store/links/selectors'
import { selectWinById } from '../store/wins/selectors'
import { addWin, updateWins } from '../store/wins/thunks'
import type { RootScreenProps } from '../types/navigation'

const WinFormScreen: React.FC<RootScreenProps<'WinForm'>> = ({ route }) => {
    const { linkId, winId } = route.params
    const win = useAppSelector(state => selectWinById(state, winId))
    const link = useAppSelector(state => selectLinkById(state, linkId))
    const today = useAppSelector(selectToday)
    const shownDay = useAppSelector(selectShownDay)
    const newWinValues = link
        ? prefillWinFormValues(link, today)
        : createWinFormValues(shownDay)
    const form = useForm({
        defaultValues: win ? toWinFormValues(win) : newWinValues,
    })
    const saveAndClose = useSaveAndClose(form.formState.isDirty)

    const saveWin = form.handleSubmit(values => {
        const fields = toWinFields(values)
        // Saving also overrides a deletion that synced while the form was open.
        return saveAndClose(
            win
                ? updateWins([win.id], { ...fields, deleted: false })
                : addWin(fields),
        )
    })

    return (
        <StackScreenLayout
            footer={
                <SubmitButton
                    label="Save"
                    formState={form.formState}
                    onPress={saveWin}
                />
            }>
            <WinFormFields form={form} isCategoryRequired={!win?.imported} />
            {win && (
                <DeleteRecordButton
                    recordKind="win"
                    name={win.item}
                    onDelete={() =>
                        saveAndClose(updateWins([win.id], { deleted: true }))
                    }
                />
            )}
        </StackScreenLayout>
    )
}

export default WinFormScreen
