import { CATEGORY_IDS, getCategoryLabel } from './category'
import { addDays } from './day'
import { formatDecimalPounds } from './money'
import { sortByKey } from './sort'
import type { Stats } from './stats'
import {
    DELIVERY_STATUS_LABELS,
    NOTIFICATION_METHOD_LABELS,
    type Win,
} from './win'

type Row = (string | number | null)[]

/** The heading of each column of the wins section, in order. */
export const WIN_HEADINGS = {
    dayDate: 'Date',
    item: 'Prize',
    valuePence: 'Value (£)',
    promoter: 'Promoter',
    category: 'Category',
    notifiedBy: 'Notified by',
    deliveryStatus: 'Status',
    notes: 'Notes',
    imported: 'Imported',
    createdAt: 'Recorded at',
    id: 'Luckpenny ID',
}

/**
 * Text that a spreadsheet could run as a formula. An export puts one apostrophe
 * before it. Leading apostrophes match too, so that an import can remove exactly one.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/

const EMPTY_DAY = { categoryCounts: CATEGORY_IDS.map(() => 0), entryCount: 0 }

const createDayRows = ({ activeRange, loggedDays }: Stats): Row[] => {
    if (activeRange === null) {
        return []
    }
    const daysByDate = new Map(loggedDays.map(day => [day.dayDate, day]))
    const rows: Row[] = []
    for (
        let dayDate = activeRange.firstDay;
        dayDate <= activeRange.lastDay;
        dayDate = addDays(dayDate, 1)
    ) {
        const { categoryCounts, entryCount } =
            daysByDate.get(dayDate) ?? EMPTY_DAY
        rows.push([dayDate, ...categoryCounts, entryCount])
    }
    return rows
}

const createWinRow = (win: Win): Row => [
    win.dayDate,
    win.item,
    win.valuePence === null ? null : formatDecimalPounds(win.valuePence),
    win.promoter,
    win.category && getCategoryLabel(win.category),
    NOTIFICATION_METHOD_LABELS[win.notifiedBy],
    win.deliveryStatus && DELIVERY_STATUS_LABELS[win.deliveryStatus],
    win.notes,
    win.imported ? 'Yes' : 'No',
    win.createdAt,
    win.id,
]

/** One row a day from the first logged day, then the wins, then the totals. */
export const createExportRows = (stats: Stats): Row[] => [
    ['Date', ...CATEGORY_IDS.map(getCategoryLabel), 'Total'],
    ...createDayRows(stats),
    [],
    ['Wins'],
    Object.values(WIN_HEADINGS),
    ...sortByKey(stats.wins, win => win.dayDate + win.createdAt).map(
        createWinRow,
    ),
    [],
    ['Totals'],
    ['Total entries', stats.entryCount],
    ['Total wins', stats.winCount],
    ['Total prize value (£)', formatDecimalPounds(stats.prizePence)],
]
