import React from 'react'
import AppButton from '../components/atoms/AppButton'
import LoadingIndicator from '../components/atoms/LoadingIndicator'
import EmptyState from '../components/molecules/EmptyState'
import WinImportPreview from '../components/organisms/WinImportPreview'
import { useImportSource } from '../hooks/useImportSource'
import { readWinFile } from '../services/data/import/winFile'

const INSTRUCTIONS =
    'Choose an Excel (.xlsx), CSV or TSV file with a date and a prize for each win. From Google Sheets or Numbers, save a copy as Excel first.'

const ImportWinsScreen: React.FC = () => {
    const { source, errorMessage, isLoading, chooseFile } =
        useImportSource(readWinFile)

    if (isLoading) {
        return <LoadingIndicator />
    }
    if (source) {
        return (
            <WinImportPreview
                fileName={source.fileName}
                initialTables={source.content}
                onChangeSource={chooseFile}
            />
        )
    }
    return (
        <EmptyState
            icon={errorMessage ? 'file-alert-outline' : 'file-table-outline'}
            title={
                errorMessage
                    ? 'That can’t be imported'
                    : 'Bring your wins with you'
            }
            message={errorMessage ?? INSTRUCTIONS}>
            <AppButton
                label="Choose a spreadsheet"
                icon="folder-open-outline"
                onPress={chooseFile}
            />
        </EmptyState>
    )
}

export default ImportWinsScreen
