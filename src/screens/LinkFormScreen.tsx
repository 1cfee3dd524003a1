import React from 'react'
import { useForm } from 'react-hook-form'
import DeleteRecordButton from '../components/molecules/DeleteRecordButton'
import SubmitButton from '../components/molecules/SubmitButton'
import LinkFormFields from '../components/organisms/LinkFormFields'
import StackScreenLayout from '../components/organisms/StackScreenLayout'
import { useAppSelector } from '../hooks/useAppStore'
import { useSaveAndClose } from '../hooks/useSaveAndClose'
import { createLinkFormValues, toLinkFields } from '../models/linkForm'
import { selectToday } from '../store/calendar/slice'
import { selectLinkById } from '../store/links/selectors'
import { addLink, updateLinks } from '../store/links/thunks'
import type { RootScreenProps } from '../types/navigation'

const LinkFormScreen: React.FC<RootScreenProps<'LinkForm'>> = ({ route }) => {
    const { linkId, url, title } = route.params ?? {}
    const link = useAppSelector(state => selectLinkById(state, linkId))
    const today = useAppSelector(selectToday)
    const form = useForm({
        defaultValues: link
            ? toLinkFields(link)
            : createLinkFormValues(today, url, title),
    })
    const saveAndClose = useSaveAndClose(form.formState.isDirty)

    const saveLink = form.handleSubmit(values => {
        const fields = toLinkFields(values)
        // Saving also overrides a deletion that synced while the form was open.
        return saveAndClose(
            link
                ? updateLinks([link.id], { ...fields, deleted: false })
                : addLink(fields),
            'Link saved',
        )
    })

    return (
        <StackScreenLayout
            footer={
                <SubmitButton
                    label="Save"
                    formState={form.formState}
                    onPress={saveLink}
                />
            }>
            <LinkFormFields form={form} link={link} />
            {link && (
                <DeleteRecordButton
                    recordKind="link"
                    name={link.title}
                    onDelete={() =>
                        saveAndClose(updateLinks([link.id], { deleted: true }))
                    }
                />
            )}
        </StackScreenLayout>
    )
}

export default LinkFormScreen
