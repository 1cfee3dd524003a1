import partition from 'lodash/partition'
import sumBy from 'lodash/sumBy'
import uniqueId from 'lodash/uniqueId'
import type { Schemas } from '../../../src/services/network/schemas'
import { createFieldError, ErrorResponse } from './responses'
import { type ApiRecord, isValidRecord } from './validation'

const MAX_RECORDS_PER_PUSH = 1000
const CURSOR_PATTERN = /^(\d+)\.(\d+)\.(\d+)$/

type RecordSet = Omit<Schemas['PushRequest'], 'cursor'>

const groupRecords = (records: ApiRecord[]): RecordSet => ({
    entryEvents: records.filter(record => 'delta' in record),
    wins: records.filter(record => 'item' in record),
    links: records.filter(record => 'url' in record),
})

/** An event has one version. */
const getVersion = (record: ApiRecord): string =>
    'updatedAt' in record ? record.updatedAt : ''

/** One account's records and sync state. */
export class FakeBackup {
    /** Every version written. A version's sequence number is its index plus 1. */
    private writeLog: ApiRecord[] = []
    private recordsById = new Map<string, ApiRecord>()
    private generationId = uniqueId()
    /** Increases with each deletion, also across a database restore, as a time would. */
    private deletionId = 0
    private lastBackupAt: string | null = null

    getCursor(sequenceNumber: number = this.writeLog.length): string {
        return `${sequenceNumber}.${this.generationId}.${this.deletionId}`
    }

    getRecords(): RecordSet {
        return groupRecords([...this.recordsById.values()])
    }

    getStatus(): Schemas['SyncStatus'] {
        const { entryEvents, wins, links } = this.getRecords()
        return {
            entryCount: Math.max(
                0,
                sumBy(entryEvents, event => event.delta),
            ),
            winCount: wins.filter(win => !win.deleted).length,
            linkCount: links.filter(link => !link.deleted).length,
            lastBackupAt: this.lastBackupAt,
        }
    }

    /** Skips duplicates and older versions. */
    writeRecords(records: ApiRecord[]): void {
        for (const record of records) {
            const stored = this.recordsById.get(record.id)
            if (!stored || getVersion(record) > getVersion(stored)) {
                this.writeLog.push(record)
                this.recordsById.set(record.id, record)
                this.lastBackupAt = new Date().toISOString()
            }
        }
    }

    pushRecords(request: Schemas['PushRequest']): Schemas['PushResponse'] {
        const records = [
            ...request.entryEvents,
            ...request.wins,
            ...request.links,
        ]
        if (records.length > MAX_RECORDS_PER_PUSH) {
            throw new ErrorResponse(413, 'request_too_large')
        }
        this.checkCursor(request.cursor)
        const [validRecords, invalidRecords] = partition(records, isValidRecord)
        this.writeRecords(validRecords)
        return {
            acceptedIds: validRecords.map(record => record.id),
            rejectedRecords: invalidRecords.map(({ id }) => ({
                id,
                message: 'The record is invalid.',
            })),
        }
    }

    pullRecords(since: string, windowSize: number): Schemas['PullResponse'] {
        const start = since === '' ? 0 : this.checkCursor(since)
        const end = Math.min(start + windowSize, this.writeLog.length)
        const records = this.writeLog
            .slice(start, end)
            .filter(record => this.recordsById.get(record.id) === record)
        return {
            ...groupRecords(records),
            cursor: this.getCursor(end),
            hasMore: end < this.writeLog.length,
        }
    }

    deleteRecords(): void {
        this.writeLog = []
        this.recordsById.clear()
        this.deletionId = Number(uniqueId())
        this.lastBackupAt = null
    }

    replaceGeneration(): void {
        this.generationId = uniqueId()
    }

    /** Returns the sequence number of `cursor`, or throws if a phone must not continue from it. */
    private checkCursor(cursor: string): number {
        const match = CURSOR_PATTERN.exec(cursor)
        if (match === null) {
            throw createFieldError('cursor', 'invalid')
        }
        const sequenceNumber = Number(match[1])
        const deletionId = Number(match[3])
        if (deletionId < this.deletionId) {
            throw new ErrorResponse(409, 'backup_deleted')
        }
        if (match[2] === this.generationId) {
            if (
                sequenceNumber <= this.writeLog.length &&
                deletionId === this.deletionId
            ) {
                return sequenceNumber
            }
            this.replaceGeneration()
        }
        throw new ErrorResponse(409, 'resync_required', {
            cursor: this.getCursor(0),
        })
    }
}
