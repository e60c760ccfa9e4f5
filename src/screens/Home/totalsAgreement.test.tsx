import { screen } from '@testing-library/react-native'

import { buildPhoneSeed, SAM } from '../../../dev/demoFamily'
import { buildDrive } from '../../../test/builders'
import { createFakeNotifier } from '../../../test/fakes/fakeNotifier'
import { renderApp } from '../../../test/renderApp'

/** `start` is a January 2027 day and time in New York, such as `05T14:00`. */
function buildJanuaryDrive(start, minutes, overrides = {}) {
    return buildDrive({
        start: `2027-01-${start}-05:00`,
        minutes,
        ...overrides,
    })
}

/** In each log, the state counts something other than what was logged. */
const LOGS = [
    {
        stateCode: 'TX',
        drives: [
            buildJanuaryDrive('05T10:00', 50),
            buildJanuaryDrive('05T12:00', 150),
            buildJanuaryDrive('06T21:00', 60),
        ],
        nightLabel: 'Night',
        total: { hours: '3.0', counted: '3 h 0 min', logged: '4 h 20 min' },
        night: { hours: '1.0', counted: '1 h 0 min', logged: '1 h 0 min' },
        reason: 'Texas counts 2 hours a day.',
        hoursToGo: '27.0 hours to go',
        nightToGo: '(9.0 at night)',
    },
    {
        stateCode: 'NC',
        drives: [
            buildJanuaryDrive('04T09:00', 360),
            buildJanuaryDrive('05T09:00', 360),
            buildJanuaryDrive('06T21:00', 60),
        ],
        nightLabel: 'Night',
        total: { hours: '10.0', counted: '10 h 0 min', logged: '13 h 0 min' },
        night: { hours: '1.0', counted: '1 h 0 min', logged: '1 h 0 min' },
        reason: 'North Carolina counts 10 hours a week.',
        hoursToGo: '50.0 hours to go',
        nightToGo: '(9.0 at night)',
    },
    {
        stateCode: 'AK',
        drives: [
            buildJanuaryDrive('04T10:00', 60, { snow: true }),
            buildJanuaryDrive('05T10:00', 90),
            buildJanuaryDrive('06T21:00', 30),
        ],
        nightLabel: 'Night or bad weather',
        total: { hours: '3.0', counted: '3 h 0 min', logged: '3 h 0 min' },
        night: { hours: '1.5', counted: '1 h 30 min', logged: '0 h 30 min' },
        reason: 'Alaska counts bad weather toward the night hours.',
        hoursToGo: '37.0 hours to go',
        nightToGo: '(8.5 at night or in bad weather)',
    },
]

describe.each(LOGS)('one log in $stateCode', (log) => {
    const { stateCode, drives, nightLabel, total, night, reason } = log
    const seed = buildPhoneSeed({ teens: [{ ...SAM, stateCode }], drives })

    it('has these totals on Home', async () => {
        await renderApp({ seed })

        const summary = screen.getByHintText('Opens Progress')
        expect(summary).toHaveAccessibleName(new RegExp(`^${total.hours} of`))
        expect(summary).toHaveAccessibleName(new RegExp(log.hoursToGo))
        expect(summary).toHaveAccessibleName(new RegExp(reason))
        expect(
            screen.getByLabelText(
                new RegExp(`^${nightLabel}: ${night.hours} of`),
            ),
        ).toBeVisible()
    })

    it('has these totals in the Log', async () => {
        await renderApp({ seed, path: '/log' })

        expect(
            screen.getByLabelText(`Total, ${total.hours} hours`),
        ).toBeVisible()
        expect(
            screen.getByLabelText(`${nightLabel}, ${night.hours} hours`),
        ).toBeVisible()
    })

    it('has these totals in Form totals', async () => {
        await renderApp({ seed, path: '/form-totals' })

        expect(
            screen.getByLabelText(new RegExp(`^Total, ${total.counted}`)),
        ).toBeVisible()
        expect(
            screen.getByLabelText(
                new RegExp(`^${nightLabel}, ${night.counted}`),
            ),
        ).toBeVisible()
    })

    it('has these totals in the PDF', async () => {
        const { user, services } = await renderApp({ seed, path: '/log' })

        await user.press(screen.getByRole('button', { name: 'Export PDF' }))

        const [{ html }] = services.exporter.sharedPdfs
        const text = html.replace(/(<[^<>]*>)+/g, '|')
        expect(text).toContain(`|Total|${total.logged}|${total.counted}|`)
        expect(text).toContain(
            `|${nightLabel}|${night.logged}|${night.counted}|`,
        )
        expect(text).toContain(reason)
    })

    it('has these hours to go in the reminder', async () => {
        const notifier = createFakeNotifier()
        notifier.permissionStatus = 'granted'
        const reminder = {
            enabled: true,
            weekday: 1,
            time: '18:00',
            notificationId: null,
        }

        await renderApp({
            seed: { ...seed, settings: { reminder } },
            services: { notifier },
        })

        expect(notifier.scheduled).toMatchObject([
            { body: `${log.hoursToGo} ${log.nightToGo}` },
        ])
    })
})
