import fc from 'fast-check'
import { addDays } from '../../src/models/day'

/** Any day of 2027 and 2028, which have four clock changes and a leap day. */
export const dayDateArbitrary = fc
    .nat(730)
    .map(offset => addDays('2027-01-01', offset))
