import React from 'react'
import type { FallbackProps } from 'react-error-boundary'
import AppButton from '../components/atoms/AppButton'
import EmptyState from '../components/molecules/EmptyState'

const RenderErrorScreen: React.FC<FallbackProps> = ({ resetErrorBoundary }) => (
    <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Everything you have saved is still on this phone.">
        <AppButton label="Back to Today" onPress={() => resetErrorBoundary()} />
    </EmptyState>
)

export default RenderErrorScreen
