import React, { useDeferredValue, useMemo, useState } from 'react'
import { useAppSelector } from '../../hooks/useAppStore'
import { formatShortDay } from '../../models/day'
import { readWins } from '../../models/import/readWins'
import {
    getTableName,
    listTableWarnings,
} from '../../models/import/tableMessages'
import { findNewWins } from '../../models/import/winPlan'
import { isOwnExport, type WinTable } from '../../models/import/winTable'
import { formatPounds } from '../../models/money'
import { formatCount } from '../../models/text'
import { sumPrizePence } from '../../models/win'
import { selectToday } from '../../store/calendar/slice'
import { importWins } from '../../store/import/thunks'
import { selectWins } from '../../store/wins/selectors'
import ImportButton from '../molecules/ImportButton'
import ImportSample from '../molecules/ImportSample'
import ImportSourceCard from '../molecules/ImportSourceCard'
import InlineNote from '../molecules/InlineNote'
import RowMessageList from '../molecules/RowMessageList'
import WinSummary from '../molecules/WinSummary'
import StackScreenLayout from './StackScreenLayout'
import WinTableSettings from './WinTableSettings'

interface WinImportPreviewProps {
    fileName: string | null
    initialTables: WinTable[]
    onChangeSource: () => void
}

const WinImportPreview: React.FC<WinImportPreviewProps> = ({
    fileName,
    initialTables,
    onChangeSource,
}) => {
    const today = useAppSelector(selectToday)
    const savedWins = useAppSelector(selectWins)
    const [tables, setTables] = useState(initialTables)
    const previewTables = useDeferredValue(tables)
    const { wins, errors, warnings } = useMemo(
        () => readWins(previewTables, today),
        [previewTables, today],
    )
    const newWins = useMemo(
        () => findNewWins(wins, savedWins),
        [wins, savedWins],
    )
    const savedCount = wins.length - newWins.length

    const replaceTable = (tableIndex: number, newTable: WinTable): void =>
        setTables(
            tables.map((table, index) =>
                index === tableIndex ? newTable : table,
            ),
        )

    return (
        <StackScreenLayout
            footer={
                <ImportButton
                    recordKind="win"
                    recordCount={newWins.length}
                    isPreviewStale={previewTables !== tables}
                    importThunk={importWins(fileName, newWins)}
                />
            }>
            <ImportSourceCard fileName={fileName} onPress={onChangeSource} />
            {listTableWarnings(tables).map((text, index) => (
                <InlineNote key={index} isWarning text={text} />
            ))}
            {tables.some(isOwnExport) && (
                <InlineNote text="This is a Luckpenny export, so only its wins are imported. Entries come back through Restore, in Plan & account." />
            )}
            {savedCount > 0 && (
                <InlineNote
                    text={`${formatCount(savedCount, 'win is', 'wins are')} already in Luckpenny.`}
                />
            )}
            {errors.length > 0 && (
                <InlineNote
                    isWarning
                    text={`${formatCount(errors.length, 'row')} will be left out. See why below.`}
                />
            )}
            <ImportSample
                title={formatCount(newWins.length, 'new win')}
                detail={formatPounds(sumPrizePence(newWins))}
                items={newWins}
                renderRow={win => (
                    <WinSummary
                        win={win}
                        dateText={formatShortDay(win.dayDate, today)}
                    />
                )}
            />
            <RowMessageList
                title="Rows left out"
                color="error"
                messages={errors}
            />
            <RowMessageList
                title="Rows to check"
                color="accent"
                messages={warnings}
            />
            {tables.map((table, index) => (
                <WinTableSettings
                    key={index}
                    table={table}
                    name={getTableName(tables, index)}
                    onChange={newTable => replaceTable(index, newTable)}
                />
            ))}
        </StackScreenLayout>
    )
}

export default WinImportPreview
