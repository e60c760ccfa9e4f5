import type { IconName } from '../../theme/icons'

interface PrivacyTopic {
    icon: IconName
    title: string
    text: string
}

/** docs/privacy.md gives the technical detail behind each topic. Change both together. */
export const PRIVACY_TOPICS: PrivacyTopic[] = [
    {
        icon: 'notebook-outline',
        title: 'Your family’s log',
        text: 'Names, goals, permit dates, drives, notes and skills are kept on your family’s phones and on Rightseat’s server, which keeps the phones in sync. Anyone with your family code can join, and can then see and change the log.',
    },
    {
        icon: 'map-marker-outline',
        title: 'Location',
        text: 'If you allow it, Rightseat checks your approximate location once when a drive starts, to work out sunset. It is rounded to about 7 miles before it is saved with the drive. Your route is never tracked.',
    },
    {
        icon: 'cellphone-key',
        title: 'This phone',
        text: 'A random ID tells the server that this phone belongs to your family. The ID and the log are part of your phone’s own backup. To stop people from guessing codes, the server briefly keeps the internet address of a phone that creates a family or tries a code.',
    },
    {
        icon: 'bug-outline',
        title: 'Crash reports',
        text: 'When something goes wrong, Rightseat may send the kind of error, where in the app it happened and the app version to Sentry, a crash reporting service. Reports hold no names, codes, notes or locations.',
    },
    {
        icon: 'eye-off-outline',
        title: 'Ads and tracking',
        text: 'This version contains no ad network and no analytics. Your log is never sold or shared with advertisers.',
    },
    {
        icon: 'delete-outline',
        title: 'Deleting your data',
        text: 'A deleted drive or teen stays in Recently deleted. Leaving the family erases the log from this phone, and your name and drives stay in the family’s log. Deleting the family, on the Family tab, erases everything from the server.',
    },
]
