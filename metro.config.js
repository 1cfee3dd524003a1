const { existsSync } = require('node:fs')
const path = require('node:path')
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')
const escapeRegExp = require('lodash/escapeRegExp')

// react-native-dotenv prefers process.env to any file, so the API_URL that is
// validated below is the one that it inlines.
const envFilePath = path.join(__dirname, '.env')
if (existsSync(envFilePath)) {
    process.loadEnvFile(envFilePath)
}
const apiUrl = process.env.API_URL ?? ''

const validateReleaseApiUrl = () => {
    if (!/^https:\/\/[^\s?#]+$/.test(apiUrl) || !URL.canParse(apiUrl)) {
        throw new Error(
            `A release build requires API_URL to be the server's https URL; received "${apiUrl}". Set it in .env or in the environment`,
        )
    }
}

const serverDirectoryPattern = new RegExp(
    `^${escapeRegExp(path.join(__dirname, 'server'))}([\\\\/]|$)`,
)

const defaultConfig = getDefaultConfig(__dirname)

module.exports = mergeConfig(defaultConfig, {
    // Metro's cache key does not otherwise cover the values that Babel inlines.
    cacheVersion: `API_URL=${apiUrl}`,
    resolver: {
        // Metro would otherwise crawl and watch server/.venv.
        blockList: [defaultConfig.resolver.blockList, serverDirectoryPattern],
    },
    transformer: {
        // Metro calls this before every bundle, including a fully cached one.
        getTransformOptions: (entryFiles, options, getDependencies) => {
            if (!options.dev) {
                validateReleaseApiUrl()
            }
            return defaultConfig.transformer.getTransformOptions(
                entryFiles,
                options,
                getDependencies,
            )
        },
    },
})
