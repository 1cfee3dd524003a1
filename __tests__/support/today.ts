import { screen, userEvent } from '@testing-library/react-native'
import { confirmPicker, flushUpdates, getButton, pressButton } from './app'

export const tapTile = async (label: string, tapCount = 1) => {
    for (let index = 0; index < tapCount; index++) {
        await pressButton(`Add ${label} entry`)
    }
}

export const openTileMenu = async (label: string) => {
    await userEvent.longPress(getButton(`Add ${label} entry`))
    await flushUpdates()
}

export const pickDay = async (dayDate: string) => {
    await pressButton('Choose a day')
    await confirmPicker(`${dayDate}T12:00`)
}

export const getTileCount = (category: string) =>
    screen.getByTestId(`entry-count-${category}`)

export const getDayTotal = () => screen.getByTestId('day-total')
