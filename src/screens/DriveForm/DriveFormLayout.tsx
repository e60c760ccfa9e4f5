import type { ReactNode } from 'react'

import { AppHeader } from '../../components/AppHeader'
import { FieldError } from '../../components/FieldError'
import { ScreenLayout } from '../../components/ScreenLayout'
import type { DriveFormErrors } from '../../domain/driveForm'
import { ConditionChips } from './ConditionChips'
import { DriveSummary } from './DriveSummary'
import { DriveTimeFields } from './DriveTimeFields'
import { NoteField } from './NoteField'
import { RemovedTeenNotice } from './RemovedTeenNotice'
import { SupervisorChips } from './SupervisorChips'
import { TeenChips } from './TeenChips'
import type { DriveForm } from './useDriveForm'

interface DriveFormLayoutProps {
    title: string
    form: DriveForm
    earlierMinutes?: number
    headerAction?: ReactNode
    /** Shown above the summary. */
    notice?: ReactNode
    /** Shown under the fields. */
    details?: ReactNode
    buttons: ReactNode
    onTeenChange: (teenId: string) => void
    /** Dialogs. */
    children: ReactNode
}

/** Names the field at fault beside Save, because that field may be scrolled out of view. */
function describeBlockedSave(errors: DriveFormErrors): string | null {
    if (errors.date) return 'To save, check the date'
    if (errors.startTime ?? errors.endTime ?? errors.overlap)
        return 'To save, check the times'
    if (errors.supervisorId) return 'To save, choose a supervisor'
    return errors.note ? 'To save, shorten the note' : null
}

export function DriveFormLayout({
    title,
    form,
    earlierMinutes = 0,
    headerAction,
    notice,
    details,
    buttons,
    onTeenChange,
    children,
}: DriveFormLayoutProps) {
    const { values, errors, changeValues } = form

    const header = (
        <AppHeader
            title={title}
            leadingAction={{ icon: 'close', label: 'Close' }}
        >
            {headerAction}
        </AppHeader>
    )
    const footer = (
        <>
            <FieldError
                message={form.hasTriedSave ? describeBlockedSave(errors) : null}
            />
            {buttons}
        </>
    )

    return (
        <>
            <ScreenLayout header={header} footer={footer}>
                {notice}
                <RemovedTeenNotice teenId={values.teenId} />
                <DriveSummary form={form} earlierMinutes={earlierMinutes} />
                <DriveTimeFields form={form} />
                <TeenChips selectedId={values.teenId} onChange={onTeenChange} />
                <SupervisorChips
                    selectedId={values.supervisorId}
                    storedId={form.input.drive.supervisorId}
                    error={errors.supervisorId}
                    onChange={(supervisorId) => {
                        changeValues({ supervisorId })
                    }}
                />
                <ConditionChips conditions={values} onChange={changeValues} />
                <NoteField
                    note={values.note}
                    error={errors.note}
                    onChange={(note) => {
                        changeValues({ note })
                    }}
                />
                {details}
            </ScreenLayout>
            {children}
        </>
    )
}
