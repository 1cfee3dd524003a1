module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
        ['module:react-native-dotenv', { allowlist: ['API_URL'], quiet: true }],
        // htmlparser2 uses `export * as`, which the preset does not transform.
        '@babel/plugin-transform-export-namespace-from',
        // The worklets plugin must be last.
        'react-native-worklets/plugin',
    ],
}
