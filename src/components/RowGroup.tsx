import { Children, Fragment, isValidElement, type ReactNode } from 'react'
import { Divider } from 'react-native-paper'

import { Card } from './Card'

interface RowGroupProps {
    children: ReactNode
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: RowGroupProps) {
    const rows = Children.toArray(children).filter(isValidElement)
    return (
        <Card isPadded={false}>
            {rows.map((row, index) => (
                <Fragment key={row.key}>
                    {index > 0 && <Divider bold />}
                    {row}
                </Fragment>
            ))}
        </Card>
    )
}
