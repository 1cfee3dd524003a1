import type { Instant } from '../../models/day'
import type { Database } from './database'

const INSTALLATION_KEY = 'installation'
const FORMAT_VERSION = 1

interface StoredInstallation {
    formatVersion: number
    firstLaunchAt: Instant
}

export interface Installation {
    firstLaunchAt: Instant
    isFirstLaunch: boolean
}

export class UnsupportedFormatError extends Error {}

/** Records the first launch, and rejects storage written in another format version. */
export const openInstallation = (
    database: Database,
    now: Date,
): Promise<Installation> =>
    database.runTransaction(async transaction => {
        const stored = await transaction.readValue<StoredInstallation | null>(
            INSTALLATION_KEY,
            null,
        )
        if (stored === null) {
            const firstLaunchAt = now.toISOString()
            transaction.writeValue(INSTALLATION_KEY, {
                formatVersion: FORMAT_VERSION,
                firstLaunchAt,
            })
            return { firstLaunchAt, isFirstLaunch: true }
        }
        if (stored.formatVersion !== FORMAT_VERSION) {
            throw new UnsupportedFormatError(
                `Stored formatVersion is ${stored.formatVersion}; expected ${FORMAT_VERSION}.`,
            )
        }
        return { firstLaunchAt: stored.firstLaunchAt, isFirstLaunch: false }
    })
