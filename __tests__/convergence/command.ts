import fc from 'fast-check'
import { CREDENTIALS } from '../support/phone'
import type { KillablePhone } from './killablePhone'
import type { Model } from './model'
import { PHONE_COUNT, type System } from './system'

interface CommandContext {
    model: Model
    system: System
    /** One of the phones, at random. */
    phone: KillablePhone
}

/** After `runCommand`, time passes, killed phones launch again, and deleted cloud data must still be gone. */
export const defineCommand = <CommandParameters>(
    name: string,
    arbitraries: {
        [Key in keyof CommandParameters]: fc.Arbitrary<CommandParameters[Key]>
    },
    runCommand: (
        context: CommandContext,
        parameters: CommandParameters,
    ) => unknown,
): fc.Arbitrary<fc.AsyncCommand<Model, System>> =>
    fc
        .record({
            ...arbitraries,
            phoneIndex: fc.nat(PHONE_COUNT - 1),
            // Each ends in 1 and clock offsets end in 000, so no two taps share a createdAt.
            pauseMs: fc.constantFrom(1, 1, 1001, 1001, 4001),
        })
        .map(parameters => ({
            check: () => true,
            toString: () => `${name}(${JSON.stringify(parameters)})`,
            run: async (model, system) => {
                const { phones, server } = system
                await runCommand(
                    { model, system, phone: phones[parameters.phoneIndex] },
                    parameters,
                )
                await jest.advanceTimersByTimeAsync(parameters.pauseMs)
                await Promise.all(phones.map(phone => phone.launchIfKilled()))
                await jest.advanceTimersByTimeAsync(0)

                if (model.mustCloudBeEmpty) {
                    const records = server
                        .getBackup(CREDENTIALS.email)
                        .getRecords()
                    expect(Object.values(records).flat()).toEqual([])
                }
            },
        }))
