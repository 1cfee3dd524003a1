import React from 'react'
import AppButton from '../components/atoms/AppButton'
import LoadingIndicator from '../components/atoms/LoadingIndicator'
import EmptyState from '../components/molecules/EmptyState'
import LinkImportPreview from '../components/organisms/LinkImportPreview'
import { useImportSource } from '../hooks/useImportSource'
import { parsePastedLinks } from '../models/import/textLinks'
import { readLinkFile } from '../services/data/import/linkFile'

const INSTRUCTIONS =
    'Export your browser’s bookmarks as an HTML file, or copy any text with web addresses in it.'

const ImportLinksScreen: React.FC = () => {
    const {
        source,
        errorMessage,
        isLoading,
        chooseFile,
        pasteText,
        clearSource,
    } = useImportSource(readLinkFile)

    if (isLoading) {
        return <LoadingIndicator />
    }
    if (source) {
        return (
            <LinkImportPreview
                fileName={source.fileName}
                source={source.content}
                onChangeSource={clearSource}
            />
        )
    }
    return (
        <EmptyState
            icon={
                errorMessage
                    ? 'file-alert-outline'
                    : 'bookmark-multiple-outline'
            }
            title={
                errorMessage
                    ? 'That can’t be imported'
                    : 'Bring your dailies with you'
            }
            message={errorMessage ?? INSTRUCTIONS}>
            <AppButton
                label="Choose a bookmarks file"
                icon="folder-open-outline"
                onPress={chooseFile}
            />
            <AppButton
                label="Paste copied links"
                variant="outlined"
                icon="content-paste"
                onPress={() => pasteText(parsePastedLinks)}
            />
        </EmptyState>
    )
}

export default ImportLinksScreen
