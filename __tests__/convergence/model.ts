import countBy from 'lodash/countBy'
import groupBy from 'lodash/groupBy'
import mapValues from 'lodash/mapValues'

interface Entry {
    /** Unique in a run, and copied by the entry's undo. */
    createdAt: string
    dayDate: string
    category: string
}

/** One save of a win or a link. */
export interface Version {
    id: string
    /** The win's item or the link's title. Unique in a run. */
    label: string
    deleted: boolean
    timeMs: number
}

/** What the users did, without queues, cursors or any of the app's code. */
export class Model {
    readonly entries: Entry[] = []
    readonly undoneCreationTimes = new Set<string>()
    readonly versionsByLabel = new Map<string, Version>()
    /** True from a deletion of the cloud data until something may refill the server. */
    mustCloudBeEmpty = false

    /** `previousLabel` is the version that the user edited, which the new one must outlast. */
    addVersion(version: Version, previousLabel?: string) {
        const previousTimeMs =
            this.versionsByLabel.get(previousLabel)?.timeMs ?? -Infinity
        this.versionsByLabel.set(version.label, {
            ...version,
            timeMs: Math.max(version.timeMs, previousTimeMs + 1),
        })
    }

    /** The counts above 0, by "dayDate category". */
    getEntryCounts() {
        return countBy(
            this.entries.filter(
                entry => !this.undoneCreationTimes.has(entry.createdAt),
            ),
            entry => `${entry.dayDate} ${entry.category}`,
        )
    }

    /** The latest versions of each record, by id. Any one of a tie may win. */
    getLatestVersions() {
        return mapValues(
            groupBy([...this.versionsByLabel.values()], 'id'),
            versions => {
                const latestTimeMs = Math.max(
                    ...versions.map(version => version.timeMs),
                )
                return versions
                    .filter(version => version.timeMs === latestTimeMs)
                    .map(({ label, deleted }) => ({ label, deleted }))
            },
        )
    }
}
