import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { EMPTY_LINK_QUEUE, type LinkQueue } from '../../models/linkQueue'

export const linkQueueSlice = createSlice({
    name: 'linkQueue',
    initialState: EMPTY_LINK_QUEUE,
    reducers: {
        linkQueueChanged: (_state, { payload }: PayloadAction<LinkQueue>) =>
            payload,
    },
    selectors: {
        selectLinkQueue: state => state,
    },
})

export const { linkQueueChanged } = linkQueueSlice.actions
export const { selectLinkQueue } = linkQueueSlice.selectors
