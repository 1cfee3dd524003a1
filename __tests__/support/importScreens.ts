import { advanceTime, pressButton } from './app'

/** For a button whose task starts only after its busy state is drawn. */
export const pressAndFinishTask = async (name: string) => {
    await pressButton(name)
    await advanceTime(100)
}
