module.exports = {
    rootDir: '..',
    roots: ['<rootDir>/phone-checks'],
    testEnvironment: 'node',
    // A bundle with an empty Metro cache can take several minutes.
    testTimeout: 900_000,
}
