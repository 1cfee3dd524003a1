import fc from 'fast-check'
import {
    readClock,
    reportLifecycleChange,
} from '../../src/store/calendar/thunks'
import {
    delayResponseBy,
    loseRequest,
    loseResponse,
    respondWith,
    respondWithLoginPage,
} from '../support/network'
import { defineCommand } from './command'

const MS_PER_HOUR = 60 * 60 * 1000

const INTERCEPTORS = {
    loseRequest,
    loseResponse,
    respondWithLoginPage,
    respondWithServerError: respondWith(503),
    timeOut: delayResponseBy(60_000),
}

export const failNextRequest = defineCommand(
    'failNextRequest',
    {
        path: fc.constantFrom(
            '/sync/push',
            '/sync/pull',
            '/sync/data',
            '/auth/refresh',
        ),
        fault: fc.constantFrom(...Object.keys(INTERCEPTORS)),
    },
    ({ phone }, { path, fault }) =>
        phone.network.interceptNext(path, INTERCEPTORS[fault]),
)

export const setLatency = defineCommand(
    'setLatency',
    {
        path: fc.constantFrom('/sync/push', '/sync/pull'),
        delayMs: fc.constantFrom(0, 3000, 12_000),
    },
    ({ phone }, { path, delayMs }) =>
        phone.network.interceptAll(path, delayResponseBy(delayMs)),
)

export const setConnected = defineCommand(
    'setConnected',
    { isConnected: fc.boolean() },
    ({ phone }, { isConnected }) =>
        phone.services.connectivity.setConnected(isConnected),
)

export const setForeground = defineCommand(
    'setForeground',
    { isForeground: fc.boolean() },
    ({ phone }, { isForeground }) =>
        phone.store.dispatch(reportLifecycleChange(isForeground)),
)

export const setClock = defineCommand(
    'setClock',
    { offsetHours: fc.constantFrom(0, -1, 1, -24 * 365, 24 * 365) },
    ({ phone }, { offsetHours }) => {
        phone.services.clock.offsetMs = offsetHours * MS_PER_HOUR
        phone.store.dispatch(readClock())
    },
)

export const killProcess = defineCommand('killProcess', {}, ({ phone }) =>
    phone.killProcess(),
)

export const killAfterWrites = defineCommand(
    'killAfterWrites',
    { writeCount: fc.nat(8) },
    ({ phone }, { writeCount }) => {
        phone.remainingWriteCount = writeCount
    },
)

export const expireTokens = defineCommand(
    'expireTokens',
    { includesRefreshTokens: fc.constantFrom(false, false, true) },
    ({ system: { server } }, { includesRefreshTokens }) =>
        includesRefreshTokens
            ? server.expireAllTokens()
            : server.expireAccessTokens(),
)

export const dumpDatabase = defineCommand('dumpDatabase', {}, ({ system }) => {
    system.dump = system.server.dumpDatabase()
})

export const restoreDatabase = defineCommand(
    'restoreDatabase',
    {},
    ({ model, system }) => {
        system.server.restoreDatabase(system.dump)
        system.server.resetSyncGenerations()
        model.mustCloudBeEmpty = false
    },
)
