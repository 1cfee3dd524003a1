import React from 'react'
import { type UseFormReturn, useWatch } from 'react-hook-form'
import { useServices } from '../../context/servicesContext'
import { useShowSnackbar } from '../../context/snackbarContext'
import { useAppSelector } from '../../hooks/useAppStore'
import type { LinkFields } from '../../models/link'
import { suggestTitle, validateUrl } from '../../models/linkForm'
import { findFirstUrl, getUrlKey } from '../../models/url'
import { selectLinksByUrlKey } from '../../store/links/selectors'
import IconButton from '../atoms/IconButton'
import FormTextField from '../molecules/FormTextField'
import InlineNote from '../molecules/InlineNote'

interface LinkUrlFieldProps {
    form: UseFormReturn<LinkFields>
    /** The link being edited, which is not a duplicate of itself. */
    linkId: string | undefined
    onUrlChange: (url: string) => void
}

const LinkUrlField: React.FC<LinkUrlFieldProps> = ({
    form,
    linkId,
    onUrlChange,
}) => {
    const { clipboard } = useServices()
    const showSnackbar = useShowSnackbar()
    const urlKey = getUrlKey(
        useWatch({ control: form.control, name: 'url' }).trim(),
    )
    const savedLink = useAppSelector(state =>
        selectLinksByUrlKey(state).get(urlKey),
    )

    const pasteUrl = async (): Promise<void> => {
        const text = await clipboard.readText().catch(() => '')
        const url = findFirstUrl(text)
        if (url === null) {
            showSnackbar({ text: 'Copy a web address first, then paste it.' })
            return
        }
        form.setValue('url', url, { shouldDirty: true, shouldValidate: true })
        onUrlChange(url)
        if (form.getValues('title') === '') {
            form.setValue('title', suggestTitle(text, url), {
                shouldValidate: true,
            })
        }
    }

    return (
        <>
            <FormTextField
                control={form.control}
                name="url"
                label="Web address"
                rules={{
                    validate: validateUrl,
                    onChange: () => onUrlChange(form.getValues('url')),
                }}
                onNext={() => form.setFocus('title')}
                inputMode="url"
                textContentType="URL"
                autoCapitalize="none"
                autoCorrect={false}
                button={
                    <IconButton
                        icon="content-paste"
                        label="Paste"
                        color="primary"
                        onPress={pasteUrl}
                    />
                }
            />
            {savedLink && savedLink.id !== linkId && (
                <InlineNote
                    isWarning
                    text={`Already saved as “${savedLink.title}”.`}
                />
            )}
        </>
    )
}

export default LinkUrlField
