import fc from 'fast-check'
import { parse as parseUuid, v5 } from 'uuid'
import { deriveUuid } from '../../src/models/deriveUuid'

describe('a derived UUID', () => {
    it('equals the version 5 UUID of the uuid package', () => {
        fc.assert(
            fc.property(
                fc.string({ unit: 'grapheme' }),
                fc.uuid(),
                (name, namespace) => {
                    expect(deriveUuid(name, parseUuid(namespace))).toBe(
                        v5(name, namespace),
                    )
                },
            ),
            { seed: 1 },
        )
    })
})
