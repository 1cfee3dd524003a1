import React, { useCallback, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import App from '../../App'
import LoadingIndicator from '../../src/components/atoms/LoadingIndicator'
import { toDayDate } from '../../src/models/day'
import { createDatabase } from '../../src/services/local/database'
import { generateHistory, type HistorySize } from '../generateHistory'
import { createEmitter } from '../stand-ins/emitter'
import DevPanel from './DevPanel'
import type { DevServices } from './devServices'
import {
    type DevSettings,
    loadDevSettings,
    updateDevSettings,
} from './devSettings'

const openRequests = createEmitter<void>()

export const openDevPanel = (): void => openRequests.emitValue()

/** The app, with the dev panel over it on request. */
const DevApp: React.FC<DevServices> = ({
    services,
    applySettings,
    setForeground,
}) => {
    const [settings, setSettings] = useState<DevSettings | null>(null)
    const [isPanelOpen, setIsPanelOpen] = useState(false)
    const [isGenerating, setIsGenerating] = useState(false)

    const showSettings = useCallback(
        (nextSettings: DevSettings) => {
            applySettings(nextSettings)
            setSettings(nextSettings)
        },
        [applySettings],
    )

    // The app is in the background behind the panel, so it reacts to the changes on resuming.
    const showPanel = useCallback(
        (isOpen: boolean) => {
            setForeground(!isOpen)
            setIsPanelOpen(isOpen)
        },
        [setForeground],
    )

    useEffect(() => {
        loadDevSettings().then(showSettings)
    }, [showSettings])

    useEffect(
        () => openRequests.addListener(() => showPanel(true)),
        [showPanel],
    )

    // The app is unmounted meanwhile, so storage has one writer.
    const loadHistory = async (size: HistorySize): Promise<void> => {
        setIsPanelOpen(false)
        setIsGenerating(true)
        const today = toDayDate(services.clock.getNow())
        await generateHistory(
            createDatabase(services.storage),
            size,
            today,
            Date.now(),
        )
        setIsGenerating(false)
    }

    if (settings === null || isGenerating) {
        return <LoadingIndicator />
    }
    return (
        <View style={styles.root}>
            <App services={services} />
            {isPanelOpen && (
                <DevPanel
                    settings={settings}
                    onChange={changes =>
                        updateDevSettings(changes).then(showSettings)
                    }
                    onLoadHistory={loadHistory}
                    onClose={() => showPanel(false)}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    root: { flex: 1 },
})

export default DevApp
