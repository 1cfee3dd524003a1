import React from 'react'
import { useForm } from 'react-hook-form'
import { useAppSelector } from '../../hooks/useAppStore'
import { useSaveChange } from '../../hooks/useSaveChange'
import { type CategoryId, getCategoryLabel } from '../../models/category'
import { validateTypedCount } from '../../models/entry'
import { selectShownEntryCount } from '../../store/entries/selectors'
import { setEntryCount } from '../../store/entries/thunks'
import AppButton from '../atoms/AppButton'
import AppDialog from '../molecules/AppDialog'
import FormTextField from '../molecules/FormTextField'

interface EntryCountDialogProps {
    category: CategoryId
    onClose: () => void
}

const EntryCountDialog: React.FC<EntryCountDialogProps> = ({
    category,
    onClose,
}) => {
    const saveChange = useSaveChange()
    const storedCount = useAppSelector(state =>
        selectShownEntryCount(state, category),
    )
    const { control, handleSubmit } = useForm({
        defaultValues: { count: String(storedCount) },
    })

    const saveCount = handleSubmit(async ({ count }) => {
        onClose()
        await saveChange(setEntryCount(category, Number(count)))
    })

    return (
        <AppDialog
            title="Set count"
            onDismiss={onClose}
            actions={
                <>
                    <AppButton
                        label="Cancel"
                        variant="text"
                        onPress={onClose}
                    />
                    <AppButton
                        label="Save"
                        variant="text"
                        onPress={saveCount}
                    />
                </>
            }>
            <FormTextField
                control={control}
                name="count"
                label={`${getCategoryLabel(category)} entries`}
                rules={{ validate: validateTypedCount }}
                inputMode="numeric"
                autoFocus
                selectTextOnFocus
                onSubmitEditing={saveCount}
            />
        </AppDialog>
    )
}

export default EntryCountDialog
