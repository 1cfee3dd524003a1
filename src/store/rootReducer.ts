import { combineSlices } from '@reduxjs/toolkit'
import { calendarSlice } from './calendar/slice'
import { celebrationSlice } from './celebration/slice'
import { linkQueueSlice } from './linkQueue/slice'
import { planSlice } from './plan/slice'
import { linksReducer, summariesReducer, winsReducer } from './recordReducers'
import { settingsSlice } from './settings/slice'
import { startupSlice } from './startup/slice'

export const rootReducer = combineSlices(
    { links: linksReducer, summaries: summariesReducer, wins: winsReducer },
    calendarSlice,
    celebrationSlice,
    linkQueueSlice,
    planSlice,
    settingsSlice,
    startupSlice,
)
