import { useCallback, useEffect, useState } from 'react'
import { type CloudSummary, fetchCloudSummary } from '../store/backup/thunks'
import type { Outcome } from '../store/outcome'
import { useAppDispatch } from './useAppStore'

interface CloudSummaryQuery {
    /** Null while loading. */
    outcome: Outcome<CloudSummary> | null
    loadSummary(): void
}

/** Fetches what the account's backup holds. */
export const useCloudSummary = (): CloudSummaryQuery => {
    const dispatch = useAppDispatch()
    const [outcome, setOutcome] = useState<Outcome<CloudSummary> | null>(null)

    const loadSummary = useCallback(() => {
        setOutcome(null)
        dispatch(fetchCloudSummary()).then(setOutcome)
    }, [dispatch])

    useEffect(loadSummary, [loadSummary])

    return { outcome, loadSummary }
}
