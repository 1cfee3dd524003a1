import { AppState } from 'react-native'
import { lifecycle } from '../../../src/services/native/lifecycle'

describe('lifecycle', () => {
    it.each([
        [
            ['background', 'active'],
            [false, true],
        ],
        [['inactive'], []],
        [['active', 'inactive', 'active'], [true]],
    ])('reports the app states %j as %j', (states, expected) => {
        const listener = jest.fn()
        lifecycle.onChange(listener)
        const [, emitState] = AppState.addEventListener.mock.lastCall

        states.forEach(state => emitState(state))

        expect(listener.mock.calls.flat()).toEqual(expected)
    })
})
