import type { ConnectivityService } from '../../src/types/network'
import { createEmitter } from './emitter'

export class FakeConnectivity implements ConnectivityService {
    isConnected = true
    private readonly changes = createEmitter<boolean>()

    onChange(listener: (isConnected: boolean) => void): () => void {
        listener(this.isConnected)
        return this.changes.addListener(listener)
    }

    setConnected(isConnected: boolean): void {
        this.isConnected = isConnected
        this.changes.emitValue(isConnected)
    }
}
