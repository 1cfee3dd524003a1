jest.mock('react-native-worklets', () =>
    require('react-native-worklets/src/mock'),
)
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
)
require('react-native-reanimated').setUpTests()

const { NOW } = require('./__tests__/test-data/records')

beforeEach(() => {
    jest.useFakeTimers({ now: new Date(NOW) })
})
