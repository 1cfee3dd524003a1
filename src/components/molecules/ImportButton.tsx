import React from 'react'
import { useBusyState } from '../../hooks/useBusyState'
import { useSaveAndClose } from '../../hooks/useSaveAndClose'
import { formatCount } from '../../models/text'
import type { AppThunk } from '../../store/types'
import AppButton from '../atoms/AppButton'

interface ImportButtonProps {
    recordKind: 'win' | 'link'
    recordCount: number
    /** True while the preview does not reflect the user's latest choice. */
    isPreviewStale: boolean
    disabled?: boolean
    importThunk: AppThunk
}

/** Stores an import and closes its screen. */
const ImportButton: React.FC<ImportButtonProps> = ({
    recordKind,
    recordCount,
    isPreviewStale,
    disabled,
    importThunk,
}) => {
    const saveAndClose = useSaveAndClose(false)
    const { isBusy, runTask } = useBusyState()
    const label =
        recordCount === 0
            ? 'Nothing to import'
            : `Import ${formatCount(recordCount, recordKind)}`

    return (
        <AppButton
            label={isBusy ? 'Importing…' : label}
            icon="tray-arrow-down"
            disabled={disabled || recordCount === 0}
            isLoading={isBusy || isPreviewStale}
            onPress={() => runTask(() => saveAndClose(importThunk))}
        />
    )
}

export default ImportButton
