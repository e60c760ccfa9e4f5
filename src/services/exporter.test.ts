import { setStringAsync } from 'expo-clipboard'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

import { exporter } from './exporter'

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }))
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

beforeEach(() => {
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///log.pdf' })
})

it('prints with half-inch margins at a fixed text size', async () => {
    await exporter.sharePdf('<p>Log</p>', 'Driving log')

    expect(printToFileAsync).toHaveBeenCalledWith({
        html: '<p>Log</p>',
        margins: { top: 36, right: 36, bottom: 36, left: 36 },
        textZoom: 100,
    })
})

it('shares the printed file as a PDF', async () => {
    await exporter.sharePdf('<p>Log</p>', 'Driving log')

    expect(shareAsync).toHaveBeenCalledWith('file:///log.pdf', {
        mimeType: 'application/pdf',
        UTI: 'com.adobe.pdf',
        dialogTitle: 'Driving log',
    })
})

it('rejects when printing fails', async () => {
    jest.mocked(printToFileAsync).mockRejectedValue(new Error('disk full'))

    await expect(exporter.sharePdf('', '')).rejects.toThrow('disk full')
})

it('shares text through the system share sheet', async () => {
    const share = jest
        .spyOn(Share, 'share')
        .mockResolvedValue({ action: 'sharedAction' })

    await exporter.shareText('KTRMWD')

    expect(share).toHaveBeenCalledWith({ message: 'KTRMWD' })
})

it('copies text to the clipboard', async () => {
    await exporter.copyText('KTRMWD')

    expect(setStringAsync).toHaveBeenCalledWith('KTRMWD')
})
