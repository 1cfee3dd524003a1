import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { type Backup, DEFAULT_BACKUP } from '../../models/backup'

export const backupSlice = createSlice({
    name: 'backup',
    initialState: DEFAULT_BACKUP,
    reducers: {
        backupChanged: (_state, { payload }: PayloadAction<Backup>) => payload,
    },
})

export const { backupChanged } = backupSlice.actions
