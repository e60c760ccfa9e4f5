import { useRef, useState } from 'react'
import { Keyboard, StyleSheet, type TextInputInstance } from 'react-native'

import { AppButton } from '../../components/AppButton'
import { AppDialog } from '../../components/AppDialog'
import { AppHeader } from '../../components/AppHeader'
import { FieldError } from '../../components/FieldError'
import { NameField } from '../../components/NameField'
import { RoleChoice } from '../../components/RoleChoice'
import { ScreenLayout } from '../../components/ScreenLayout'
import { TextField } from '../../components/TextField'
import { useActions } from '../../context/StoreProvider'
import { extractInvitationCode } from '../../domain/invitation'
import { parseFamilyCode, parseName } from '../../domain/textInput'
import { useDiscardGuard } from '../../hooks/useDiscardGuard'
import { useParsedField } from '../../hooks/useParsedField'
import { useOwnMember } from '../../store/hooks'

/** Also joins again after access has ended. On success the route guards close it. */
export function JoinFamilyScreen() {
    const { joinFamily } = useActions()
    const formerMember = useOwnMember()
    const codeField = useParsedField(parseFamilyCode)
    const nameField = useParsedField(parseName, formerMember?.name)
    const [role, setRole] = useState(formerMember?.role ?? 'adult')
    const [isSubmitting, setIsSubmitting] = useState(false)
    const [formError, setFormError] = useState<string | null>(null)
    const [existingName, setExistingName] = useState<string | null>(null)
    const nameInput = useRef<TextInputInstance>(null)
    const { discardDialog } = useDiscardGuard(
        !isSubmitting && (codeField.isChanged || nameField.isChanged),
    )

    const submitJoin = async (replacesExistingMember: boolean) => {
        Keyboard.dismiss()
        const code = codeField.validateText()
        const name = nameField.validateText()
        setFormError(null)
        setExistingName(null)
        if (code === null || name === null) return

        setIsSubmitting(true)
        const result = await joinFamily({
            code,
            name,
            role,
            replacesExistingMember,
        })
        if (result.isOk) return
        setIsSubmitting(false)

        switch (result.code) {
            case 'member_exists':
                setExistingName(name)
                break
            case 'code_not_found':
                codeField.setError(result.message)
                break
            case 'different_family':
                codeField.setError(
                    `${result.message} To join it, go back and erase this copy first.`,
                )
                break
            default:
                setFormError(result.message)
        }
    }

    return (
        <ScreenLayout
            header={<AppHeader title="Join family" />}
            footer={
                <>
                    <FieldError message={formError} />
                    <AppButton
                        size="large"
                        label={isSubmitting ? 'Joining…' : 'Join'}
                        loading={isSubmitting}
                        disabled={isSubmitting}
                        onPress={() => void submitJoin(false)}
                    />
                </>
            }
        >
            <TextField
                label="Family code"
                hint="It’s on any member’s Family tab."
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                contentStyle={styles.code}
                returnKeyType="next"
                onSubmitEditing={() => nameInput.current?.focus()}
                {...codeField.inputProps}
                onChangeText={(text) => {
                    codeField.inputProps.onChangeText(
                        extractInvitationCode(text),
                    )
                }}
            />
            <NameField
                ref={nameInput}
                label="Your name"
                hint="On a new phone? Use the same name as before."
                {...nameField.inputProps}
            />
            <RoleChoice role={role} onChange={setRole} />
            {existingName !== null && (
                <AppDialog
                    title={`Are you ${existingName}?`}
                    message="Someone with this name is already in the family. If that’s you, this phone takes over with all your drives, and any phone you used before loses access."
                    dismissLabel="No"
                    onDismiss={() => {
                        setExistingName(null)
                        nameField.setError(
                            'This name is taken. Add a last name or an initial.',
                        )
                    }}
                    actions={[
                        {
                            label: 'Yes, that’s me',
                            onPress: () => void submitJoin(true),
                        },
                    ]}
                />
            )}
            {discardDialog}
        </ScreenLayout>
    )
}

const styles = StyleSheet.create({
    code: { fontSize: 20, fontWeight: '700', letterSpacing: 4 },
})
