import { signIn, signOut } from '../../src/store/account/thunks'
import {
    deleteCloudData,
    restoreFromCloud,
    turnOffBackup,
} from '../../src/store/backup/thunks'
import { CREDENTIALS } from '../support/phone'
import { defineCommand } from './command'

// These commands do not await their requests, so later commands overlap them.

export const pressSignIn = defineCommand('pressSignIn', {}, ({ phone }) => {
    phone.store.dispatch(signIn(CREDENTIALS))
})

export const pressSignOut = defineCommand('pressSignOut', {}, ({ phone }) => {
    phone.store.dispatch(signOut())
})

export const pressBackupOff = defineCommand(
    'pressBackupOff',
    {},
    ({ phone }) => {
        phone.store.dispatch(turnOffBackup())
    },
)

export const pressRestore = defineCommand(
    'pressRestore',
    {},
    ({ model, phone, system }) => {
        model.mustCloudBeEmpty = false
        system.pendingRestoreCount += 1
        phone.store.dispatch(restoreFromCloud()).then(() => {
            system.pendingRestoreCount -= 1
        })
    },
)

export const pressDeleteCloudData = defineCommand(
    'pressDeleteCloudData',
    {},
    async ({ model, phone, system }) => {
        const hasPendingRestore = system.pendingRestoreCount > 0
        let isDeleted = false
        phone.store.dispatch(deleteCloudData()).then(outcome => {
            isDeleted = outcome.isSuccess
        })
        await jest.advanceTimersByTimeAsync(0)
        model.mustCloudBeEmpty ||= isDeleted && !hasPendingRestore
    },
)
