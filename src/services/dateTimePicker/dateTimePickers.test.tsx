import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { act, render, screen, userEvent } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'

import { createFakeServices } from '../../../test/fakes/fakeServices'
import { DialogProvider } from '../../context/DialogProvider'
import { ServicesProvider } from '../../context/ServicesProvider'
import { ThemeProvider } from '../../context/ThemeProvider'
import { AndroidDateTimePicker } from './AndroidDateTimePicker'
import { IosDateTimePicker } from './IosDateTimePicker'

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'NativeDateTimePicker',
    DateTimePickerAndroid: {
        open: jest.fn(),
        dismiss: jest.fn().mockResolvedValue(true),
    },
}))

jest.useFakeTimers()

const services = createFakeServices()
const handlers = { onConfirm: jest.fn(), onDismiss: jest.fn() }

// 02:30 does not exist on March 14, 2027 in the tests' time zone, and 00:30 UTC is the previous day there.
const PICKED_VALUES = [
    ['time', '16:00', '2027-03-14T02:30:00Z', '02:30'],
    ['date', '2027-01-01', '2027-03-14T00:30:00Z', '2027-03-14'],
]

function createPicker(Picker, mode = 'time', value = '16:00') {
    return (
        <ServicesProvider services={services}>
            <ThemeProvider>
                <DialogProvider>
                    <Picker
                        mode={mode}
                        title="Start"
                        value={value}
                        {...handlers}
                    />
                </DialogProvider>
            </ThemeProvider>
        </ServicesProvider>
    )
}

beforeEach(() => {
    jest.clearAllMocks()
})

describe('IosDateTimePicker', () => {
    const renderPicker = (mode, value) =>
        renderRouter({
            index: () => createPicker(IosDateTimePicker, mode, value),
        })

    it('opens on the wall-clock value in UTC', async () => {
        await renderPicker()

        expect(screen.getByTestId('native-picker').props).toMatchObject({
            value: new Date('2000-01-01T16:00:00Z'),
            timeZoneName: 'UTC',
        })
    })

    it.each(PICKED_VALUES)(
        'confirms the picked %s on OK',
        async (mode, value, picked, expected) => {
            await renderPicker(mode, value)

            const { onValueChange } = screen.getByTestId('native-picker').props
            await act(async () => onValueChange({}, new Date(picked)))
            await userEvent.press(screen.getByRole('button', { name: 'OK' }))

            expect(handlers.onConfirm.mock.calls).toEqual([[expected]])
        },
    )

    it('dismisses on Cancel', async () => {
        await renderPicker()

        await userEvent.press(screen.getByRole('button', { name: 'Cancel' }))

        expect(handlers.onDismiss).toHaveBeenCalledTimes(1)
    })
})

describe('AndroidDateTimePicker', () => {
    const getDialogOptions = () =>
        jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]

    it('opens on the wall-clock value in UTC', async () => {
        await render(createPicker(AndroidDateTimePicker, 'date', '2027-01-09'))

        expect(getDialogOptions()).toMatchObject({
            value: new Date('2027-01-09T12:00:00Z'),
            timeZoneName: 'UTC',
        })
    })

    it.each(PICKED_VALUES)(
        'confirms the picked %s',
        async (mode, value, picked, expected) => {
            await render(createPicker(AndroidDateTimePicker, mode, value))

            getDialogOptions().onValueChange({}, new Date(picked))

            expect(handlers.onConfirm.mock.calls).toEqual([[expected]])
        },
    )

    it('does not reset the dialog when its props change', async () => {
        await render(createPicker(AndroidDateTimePicker))

        await screen.rerender(
            createPicker(AndroidDateTimePicker, 'time', '16:01'),
        )

        expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
    })

    it('dismisses when the dialog cannot open', async () => {
        await render(createPicker(AndroidDateTimePicker))

        getDialogOptions().onError(new Error('no activity'))

        expect(handlers.onDismiss).toHaveBeenCalledTimes(1)
    })

    it('closes the dialog when it unmounts', async () => {
        await render(createPicker(AndroidDateTimePicker))

        await screen.unmount()

        expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time')
    })
})
