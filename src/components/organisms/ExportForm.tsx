import React, { useState } from 'react'
import { useServices } from '../../context/servicesContext'
import { useShowSnackbar } from '../../context/snackbarContext'
import { useAppSelector } from '../../hooks/useAppStore'
import { useBusyState } from '../../hooks/useBusyState'
import { createChoices } from '../../models/choice'
import { formatPeriod, type Period } from '../../models/period'
import { createCsvExport } from '../../services/data/csvExport'
import { selectToday } from '../../store/calendar/slice'
import { selectStats } from '../../store/stats/selectors'
import AppButton from '../atoms/AppButton'
import InlineNote from '../molecules/InlineNote'
import PeriodPicker from '../molecules/PeriodPicker'
import StackScreenLayout from './StackScreenLayout'
import StatGrid from './StatGrid'

const PERIOD_CHOICES = createChoices({
    month: 'Month',
    year: 'Year',
    all: 'All time',
})

const ExportForm: React.FC = () => {
    const { files } = useServices()
    const showSnackbar = useShowSnackbar()
    const [period, setPeriod] = useState<Period>({ kind: 'month', offset: 0 })
    const { isBusy, runTask } = useBusyState()
    const today = useAppSelector(selectToday)
    const stats = useAppSelector(state => selectStats(state, period))
    const isEmpty = stats.entryCount === 0 && stats.winCount === 0

    const shareExport = async (): Promise<void> => {
        try {
            await files.shareFile(
                createCsvExport(stats, formatPeriod(period, today)),
            )
        } catch {
            showSnackbar({
                text: 'The spreadsheet couldn’t be shared. Try again.',
            })
        }
    }

    return (
        <StackScreenLayout
            footer={
                <AppButton
                    label="Share spreadsheet"
                    icon="export-variant"
                    disabled={isEmpty}
                    isLoading={isBusy}
                    onPress={() => runTask(shareExport)}
                />
            }>
            <PeriodPicker
                choices={PERIOD_CHOICES}
                period={period}
                onChange={setPeriod}
            />
            <StatGrid stats={stats} isTotalsOnly />
            <InlineNote
                text={
                    isEmpty
                        ? 'There is nothing to export for this period.'
                        : 'A CSV file for Excel, Numbers or Google Sheets, with each day’s entries, your wins and the totals.'
                }
            />
        </StackScreenLayout>
    )
}

export default ExportForm
