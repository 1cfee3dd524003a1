import { combineSlices } from '@reduxjs/toolkit'
import { accountSlice } from './account/slice'
import { backupSlice } from './backup/slice'
import { calendarSlice } from './calendar/slice'
import { celebrationSlice } from './celebration/slice'
import { linkQueueSlice } from './linkQueue/slice'
import { planSlice } from './plan/slice'
import { linksReducer, summariesReducer, winsReducer } from './recordReducers'
import { settingsSlice } from './settings/slice'
import { startupSlice } from './startup/slice'
import { syncSlice } from './sync/slice'

export const rootReducer = combineSlices(
    { links: linksReducer, summaries: summariesReducer, wins: winsReducer },
    accountSlice,
    backupSlice,
    calendarSlice,
    celebrationSlice,
    linkQueueSlice,
    planSlice,
    settingsSlice,
    startupSlice,
    syncSlice,
)
