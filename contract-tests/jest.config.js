const appConfig = require('../jest.config')

module.exports = {
    ...appConfig,
    rootDir: '..',
    roots: ['<rootDir>/contract-tests'],
    globalSetup: '<rootDir>/contract-tests/startServer.ts',
    globalTeardown: '<rootDir>/contract-tests/stopServer.ts',
    // The app's set-up installs fake timers, which a real server does not follow.
    setupFilesAfterEnv: [],
}
