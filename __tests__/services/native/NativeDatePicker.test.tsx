import { render } from '@testing-library/react-native'
import DatePicker from 'react-native-date-picker'
import NativeDatePicker from '../../../src/services/native/NativeDatePicker'

jest.mock('react-native-date-picker', () => jest.fn(() => null))

const MIDNIGHT = new Date('2027-07-01T00:00')

const getLibraryProps = () => DatePicker.mock.lastCall[0]

describe('NativeDatePicker', () => {
    it('opens at local noon in date mode', () => {
        render(<NativeDatePicker mode="date" date={MIDNIGHT} />)

        expect(getLibraryProps().date).toEqual(new Date('2027-07-01T12:00'))
    })

    it('opens at the given time in time mode', () => {
        render(<NativeDatePicker mode="time" date={MIDNIGHT} />)

        expect(getLibraryProps().date).toEqual(MIDNIGHT)
    })

    it('allows the whole day of maximumDate', () => {
        render(
            <NativeDatePicker
                mode="date"
                date={MIDNIGHT}
                maximumDate={MIDNIGHT}
            />,
        )

        expect(getLibraryProps().maximumDate).toEqual(
            new Date('2027-07-01T23:59:59.999'),
        )
    })

    it('has no limit without maximumDate', () => {
        render(<NativeDatePicker mode="date" date={MIDNIGHT} />)

        expect(getLibraryProps().maximumDate).toBeUndefined()
    })
})
