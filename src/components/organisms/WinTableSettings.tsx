import React from 'react'
import { View } from 'react-native'
import type { WinTable } from '../../models/import/winTable'
import { formatCount } from '../../models/text'
import AppText from '../atoms/AppText'
import Card from '../atoms/Card'
import SectionHeader from '../molecules/SectionHeader'
import SwitchRow from '../molecules/SwitchRow'
import ColumnMatchRow from './ColumnMatchRow'

interface WinTableSettingsProps {
    table: WinTable
    /** Null for a file's only table, which cannot be left out. */
    name: string | null
    onChange: (table: WinTable) => void
}

const WinTableSettings: React.FC<WinTableSettingsProps> = ({
    table,
    name,
    onChange,
}) => (
    <View>
        <SectionHeader title={name === null ? 'Columns' : `Columns of ${name}`}>
            <AppText variant="caption" color="secondaryText">
                Tap one to change it
            </AppText>
        </SectionHeader>
        <Card>
            {name !== null && (
                <SwitchRow
                    icon="table"
                    title={`Include ${name}`}
                    description={formatCount(table.rows.length, 'row')}
                    isOn={table.isIncluded}
                    onChange={isIncluded => onChange({ ...table, isIncluded })}
                />
            )}
            {table.isIncluded && table.detectedDateOrder !== 'dayFirst' && (
                <SwitchRow
                    icon="swap-horizontal"
                    title="Month comes first"
                    description={`03/01 is ${table.isMonthFirst ? '1 March' : '3 January'}`}
                    isOn={table.isMonthFirst}
                    onChange={isMonthFirst =>
                        onChange({ ...table, isMonthFirst })
                    }
                />
            )}
            {table.isIncluded &&
                table.fields.map((_field, columnIndex) => (
                    <ColumnMatchRow
                        key={columnIndex}
                        table={table}
                        columnIndex={columnIndex}
                        onChange={onChange}
                    />
                ))}
        </Card>
    </View>
)

export default WinTableSettings
