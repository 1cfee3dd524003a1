import React from 'react'
import { useAppSelector } from '../../hooks/useAppStore'
import { type BillingStatus, selectPlan } from '../../store/plan/slice'
import InlineNote from './InlineNote'

const NOTES: Partial<Record<BillingStatus, string>> = {
    purchasePending:
        'Your purchase is waiting for approval. Premium starts when the store confirms it.',
    unavailable: 'The store is unavailable, so your plan stays as it is.',
}

const BillingStatusNote: React.FC = () => {
    const text = NOTES[useAppSelector(selectPlan).billingStatus]
    return text === undefined ? null : <InlineNote isWarning text={text} />
}

export default BillingStatusNote
