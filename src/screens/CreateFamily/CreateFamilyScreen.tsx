import { useRouter } from 'expo-router'
import { useRef, useState } from 'react'
import { Keyboard, type TextInputInstance } from 'react-native'

import { AppButton } from '../../components/AppButton'
import { AppHeader } from '../../components/AppHeader'
import { AppText } from '../../components/AppText'
import { InfoNote } from '../../components/InfoNote'
import { NameField } from '../../components/NameField'
import { RoleChoice } from '../../components/RoleChoice'
import { ScreenLayout } from '../../components/ScreenLayout'
import { useActions } from '../../context/StoreProvider'
import type { Role } from '../../domain/records'
import { parseName } from '../../domain/textInput'
import { useDiscardGuard } from '../../hooks/useDiscardGuard'
import { useParsedField } from '../../hooks/useParsedField'

export function CreateFamilyScreen() {
    const router = useRouter()
    const { createFamily } = useActions()
    const [role, setRole] = useState<Role>('adult')
    const nameField = useParsedField(parseName)
    const teenNameField = useParsedField(parseName)
    const teenNameInput = useRef<TextInputInstance>(null)
    const { discardDialog, allowLeaving } = useDiscardGuard(
        nameField.isChanged || teenNameField.isChanged,
    )

    const submitFamily = () => {
        Keyboard.dismiss()
        const name = nameField.validateText()
        const teenName = role === 'teen' ? name : teenNameField.validateText()
        if (name === null || teenName === null) return
        allowLeaving()
        const { teenId } = createFamily({ name, role, teenName })
        router.navigate({ pathname: '/goal', params: { teenId } })
    }

    return (
        <ScreenLayout
            header={<AppHeader title="Create family" />}
            footer={
                <AppButton
                    size="large"
                    label="Continue"
                    onPress={submitFamily}
                />
            }
        >
            <AppText variant="bodyLarge" tone="muted">
                Start one log for everyone who drives together.
            </AppText>
            <RoleChoice role={role} onChange={setRole} />
            <NameField
                label="Your name"
                returnKeyType={role === 'adult' ? 'next' : 'done'}
                onSubmitEditing={() => teenNameInput.current?.focus()}
                {...nameField.inputProps}
            />
            {role === 'adult' && (
                <NameField
                    ref={teenNameInput}
                    label="Teen’s name"
                    hint="You can add more teens later."
                    onSubmitEditing={submitFamily}
                    {...teenNameField.inputProps}
                />
            )}
            <InfoNote
                icon="key-outline"
                text="You’ll get a six-letter code that lets the rest of the family join."
            />
            {discardDialog}
        </ScreenLayout>
    )
}
