import zipObject from 'lodash/zipObject'
import type { Month } from '../../models/day'
import type { MonthSummaries, MonthSummary } from '../../models/daySummary'
import type { Database, Transaction } from './database'

// Lists the months that have a summary, so start-up need not list every key.
const MONTH_INDEX_KEY = 'months'

const getSummaryKey = (month: Month): string => `summaries/${month}`

const readMonthIndex = (transaction: Transaction): Promise<Month[]> =>
    transaction.readValue(MONTH_INDEX_KEY, [])

export const addToMonthIndex = async (
    transaction: Transaction,
    month: Month,
): Promise<void> => {
    const months = await readMonthIndex(transaction)
    transaction.writeValue(MONTH_INDEX_KEY, [...months, month])
}

export const readMonthSummary = (
    transaction: Transaction,
    month: Month,
): Promise<MonthSummary> => transaction.readValue(getSummaryKey(month), {})

export const writeMonthSummary = (
    transaction: Transaction,
    month: Month,
    summary: MonthSummary,
): void => transaction.writeValue(getSummaryKey(month), summary)

export const loadMonthSummaries = (
    database: Database,
): Promise<MonthSummaries> =>
    database.runTransaction(async transaction => {
        const months = await readMonthIndex(transaction)
        const summaries = await transaction.readValues<MonthSummary>(
            months.map(getSummaryKey),
            {},
        )
        return zipObject(months, summaries)
    })
