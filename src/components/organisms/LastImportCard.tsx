import { useFocusEffect, useNavigation } from '@react-navigation/native'
import React, { useCallback, useState } from 'react'
import { useRequestConfirmation } from '../../context/confirmationContext'
import { useShowSnackbar } from '../../context/snackbarContext'
import { useAppDispatch } from '../../hooks/useAppStore'
import { useBusyState } from '../../hooks/useBusyState'
import { useSaveChange } from '../../hooks/useSaveChange'
import {
    describeImportResult,
    describeImportSource,
    describeImportUndo,
    type ImportSummary,
} from '../../models/import/importSummary'
import { fetchLastImport, undoLastImport } from '../../store/import/thunks'
import type { RootNavigation } from '../../types/navigation'
import AppButton from '../atoms/AppButton'
import TextCard from '../molecules/TextCard'

/** Renders nothing when there is no import to undo. */
const LastImportCard: React.FC = () => {
    const dispatch = useAppDispatch()
    const navigation = useNavigation<RootNavigation>()
    const requestConfirmation = useRequestConfirmation()
    const saveChange = useSaveChange()
    const showSnackbar = useShowSnackbar()
    const { isBusy, runTask } = useBusyState()
    const [summary, setSummary] = useState<ImportSummary | null>(null)

    useFocusEffect(
        useCallback(() => {
            dispatch(fetchLastImport()).then(setSummary, () =>
                showSnackbar({ text: 'Your last import couldn’t be loaded.' }),
            )
        }, [dispatch, showSnackbar]),
    )

    if (summary === null) {
        return null
    }

    const undoImport = async (): Promise<void> => {
        if (await saveChange(undoLastImport())) {
            setSummary(null)
            showSnackbar({ text: 'Import undone.' })
        }
    }

    const confirmUndo = async (): Promise<void> => {
        const isConfirmed = await requestConfirmation({
            title: 'Undo this import?',
            message: describeImportUndo(summary),
            confirmLabel: 'Undo import',
            isDestructive: true,
        })
        if (isConfirmed) {
            await runTask(undoImport)
        }
    }

    return (
        <TextCard
            title={describeImportResult(summary)}
            text={describeImportSource(summary)}>
            <AppButton
                label={`See your ${summary.kind}`}
                onPress={() =>
                    navigation.popTo('Tabs', {
                        screen: summary.kind === 'wins' ? 'Wins' : 'Links',
                    })
                }
            />
            <AppButton
                label="Undo this import"
                variant="outlined"
                icon="undo"
                isLoading={isBusy}
                onPress={confirmUndo}
            />
        </TextCard>
    )
}

export default LastImportCard
