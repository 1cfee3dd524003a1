import { type Context, createContext, useContext } from 'react'

/** Returns a context without a default value, and the hook that reads it. */
export const createRequiredContext = <T>(
    name: string,
): [Context<T | null>, () => T] => {
    const context = createContext<T | null>(null)
    const useValue = (): T => {
        const value = useContext(context)
        if (value === null) {
            throw new Error(`${name} has no provider above this component.`)
        }
        return value
    }
    return [context, useValue]
}
