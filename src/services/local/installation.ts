import type { Instant } from '../../models/day'
import type { Database } from './database'

const INSTALLATION_KEY = 'installation'
const FORMAT_VERSION = 1

interface Installation {
    formatVersion: number
    firstLaunchAt: Instant
}

export class UnsupportedFormatError extends Error {}

/** Records the first launch, and rejects storage written in another format version. */
export const openInstallation = (
    database: Database,
    now: Date,
): Promise<Installation> =>
    database.runTransaction(async transaction => {
        const stored = await transaction.readValue<Installation | null>(
            INSTALLATION_KEY,
            null,
        )
        if (stored === null) {
            const installation = {
                formatVersion: FORMAT_VERSION,
                firstLaunchAt: now.toISOString(),
            }
            transaction.writeValue(INSTALLATION_KEY, installation)
            return installation
        }
        if (stored.formatVersion !== FORMAT_VERSION) {
            throw new UnsupportedFormatError(
                `Stored formatVersion is ${stored.formatVersion}; expected ${FORMAT_VERSION}.`,
            )
        }
        return stored
    })
