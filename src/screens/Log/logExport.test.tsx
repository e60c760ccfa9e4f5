import { screen } from '@testing-library/react-native'

import { renderLog, THREE_DRIVES } from '../../../test/logScreen'
import { advanceTime } from '../../../test/renderApp'
import { getButton } from '../../../test/userSteps'

describe('export', () => {
    it('acceptance check 9: shares a PDF with 3 rows, totals and a signature line', async () => {
        const { user, services } = await renderLog({ drives: THREE_DRIVES })

        await user.press(getButton('Export PDF'))

        const [{ html }] = services.exporter.sharedPdfs
        const text = html.replace(/(<[^<>]+>|\s)+/g, ' ')
        expect(text).toContain(
            [
                'Jan 7, 2027 7:10 PM 7:45 PM 35 35 – Dana',
                'Jan 10, 2027 7:40 AM 8:00 AM 20 0 – Dana',
                'Jan 10, 2027 11:30 AM 12:15 PM 45 0 Rain Dana',
            ].join(' '),
        )
        expect(text).toContain('Total 1 h 40 min')
        expect(text).toContain('Signature of parent or guardian')
    })

    it('exports nothing from an empty log and says so', async () => {
        const { user, services } = await renderLog()

        await user.press(getButton('Export PDF'))

        expect(screen.getByText('No drives to export')).toBeOnTheScreen()
        expect(services.exporter.sharedPdfs).toEqual([])
    })

    it('ignores a second tap while exporting', async () => {
        const { user, services } = await renderLog({ drives: THREE_DRIVES })
        const shareSheet = Promise.withResolvers()
        services.exporter.completion = shareSheet.promise

        await user.press(getButton('Export PDF'))
        await user.press(getButton('Exporting…'))
        shareSheet.resolve()
        await advanceTime(0)

        expect(services.exporter.sharedPdfs).toHaveLength(1)
    })

    it('reports a failed export and offers it again', async () => {
        const { user, services } = await renderLog({ drives: THREE_DRIVES })
        services.exporter.isFailing = true

        await user.press(getButton('Export PDF'))

        expect(
            screen.getByText('Couldn’t export the PDF. Try again.'),
        ).toBeOnTheScreen()
        expect(getButton('Export PDF')).toBeEnabled()
    })
})
