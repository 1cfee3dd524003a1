import { Platform } from 'react-native'

// react-native-web reports no version. From version 0.87 gifted-charts uses a
// CSS gradient instead of requiring a native gradient library.
Object.assign(Platform, {
    constants: { reactNativeVersion: { major: 0, minor: 87, patch: 0 } },
})
