import { execFile } from 'node:child_process'
import { mkdirSync, readFileSync, rmSync } from 'node:fs'
import path from 'node:path'
import { promisify } from 'node:util'

export const PLATFORMS = ['android', 'ios']

export const resolvePath = (...segments) =>
    path.resolve(__dirname, '..', ...segments)

export const readText = (...segments) =>
    readFileSync(resolvePath(...segments), 'utf8')

/** Returns the first capture group of each match of `pattern` in `text`. */
export const findCaptures = (text, pattern) =>
    [...text.matchAll(pattern)].map(match => match[1])

/** Returns the path of the empty directory build/phone-checks/`name`. */
export const createOutputDirectory = name => {
    const directory = resolvePath('build/phone-checks', name)
    rmSync(directory, { recursive: true, force: true })
    mkdirSync(directory, { recursive: true })
    return directory
}

/** Resolves to stdout. Rejects with stderr in the message if the exit code is not 0. */
export const runCommand = async (executable, args, environment = {}) => {
    const { stdout } = await promisify(execFile)(executable, args, {
        cwd: resolvePath(),
        // Jest sets NODE_ENV, which a native build does not.
        env: { ...process.env, NODE_ENV: undefined, ...environment },
    })
    return stdout
}

export const runReactNative = (args, environment = {}) =>
    runCommand(resolvePath('node_modules/.bin/react-native'), args, environment)

/** Resolves to the autolinked packages by name. */
export const getAutolinkedPackages = async () =>
    JSON.parse(await runReactNative(['config'])).dependencies
