import { useRouter } from 'expo-router'

import { ListRow } from '../../components/ListRow'
import { NameAvatar } from '../../components/NameAvatar'
import { Notice } from '../../components/Notice'
import { RowGroup } from '../../components/RowGroup'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useActions } from '../../context/StoreProvider'
import { useShareCode } from '../../hooks/useShareCode'
import {
    useDrivesByTeenId,
    useFamilyCode,
    useLinkableTeens,
    useMembers,
    useNewlyJoinedMembers,
    useOwnMember,
    useSetting,
} from '../../store/hooks'

/** What the family should know about its members and phones. Usually renders nothing. */
export function FamilyNotices() {
    return (
        <>
            <JoinNotice />
            <LinkLogNotice />
            <ShareCodeNotice />
        </>
    )
}

function JoinNotice() {
    const router = useRouter()
    const { acknowledgeJoins } = useActions()
    const names = useNewlyJoinedMembers().map((member) => member.name)
    if (names.length === 0) return null

    return (
        <Notice
            icon="account-plus-outline"
            title={`${names.join(' and ')} joined the family`}
            description="Not someone you expected? An adult can remove them in Family."
            actions={[
                {
                    label: 'View members',
                    onPress: () => {
                        acknowledgeJoins()
                        router.navigate('/family')
                    },
                },
                { label: 'OK', onPress: acknowledgeJoins },
            ]}
        />
    )
}

function LinkLogNotice() {
    const { addTeen, linkTeen } = useActions()
    const showSnackbar = useSnackbar()
    const ownMember = useOwnMember()
    const teens = useLinkableTeens()
    if (!ownMember || teens.length === 0) return null

    return (
        <Notice
            icon="account-question-outline"
            title="Which log is yours?"
            description="This phone will open on it."
            actions={[
                {
                    label: 'Start my own',
                    onPress: () => {
                        const result = addTeen(ownMember.name)
                        if (result.isOk) linkTeen(result.teenId, ownMember.id)
                        else showSnackbar(result.message)
                    },
                },
            ]}
        >
            <RowGroup>
                {teens.map((teen) => (
                    <ListRow
                        key={teen.id}
                        hasChevron
                        leading={<NameAvatar name={teen.name} />}
                        title={teen.name}
                        onPress={() => {
                            linkTeen(teen.id, ownMember.id)
                        }}
                    />
                ))}
            </RowGroup>
        </Notice>
    )
}

/** With one phone and no account, the code is the only way back to the log. */
function ShareCodeNotice() {
    const { dismissShareCodePrompt } = useActions()
    const { shareCode } = useShareCode()
    const code = useFamilyCode()
    const isDismissed = useSetting('isShareCodePromptDismissed')
    const hasDrive = useDrivesByTeenId().size > 0
    const phoneCount = useMembers().filter((member) => member.hasDevice).length
    if (code === null || isDismissed || !hasDrive || phoneCount > 1) return null

    return (
        <Notice
            icon="key-outline"
            title={`Save your family code: ${code}`}
            description="Share it with your family or write it down. If this phone is lost, the code brings your log back."
            actions={[
                { label: 'I’ve saved it', onPress: dismissShareCodePrompt },
                {
                    label: 'Share code',
                    onPress: () => {
                        shareCode(code, dismissShareCodePrompt)
                    },
                },
            ]}
        />
    )
}
