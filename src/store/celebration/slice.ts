import { createSlice } from '@reduxjs/toolkit'

export const celebrationSlice = createSlice({
    name: 'celebration',
    initialState: { isConfettiVisible: false },
    reducers: {
        confettiStarted: state => {
            state.isConfettiVisible = true
        },
        confettiFinished: state => {
            state.isConfettiVisible = false
        },
    },
    selectors: {
        selectIsConfettiVisible: state => state.isConfettiVisible,
    },
})

export const { confettiFinished, confettiStarted } = celebrationSlice.actions
export const { selectIsConfettiVisible } = celebrationSlice.selectors
