interface Emitter<T> {
    /** Returns the unsubscribe function. */
    addListener(listener: (value: T) => void): () => void
    emitValue(value: T): void
}

export const createEmitter = <T>(): Emitter<T> => {
    const listeners = new Set<(value: T) => void>()
    return {
        addListener: listener => {
            listeners.add(listener)
            return () => listeners.delete(listener)
        },
        emitValue: value => listeners.forEach(listener => listener(value)),
    }
}
