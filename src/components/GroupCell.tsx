import type { ReactNode } from 'react'
import { Divider } from 'react-native-paper'

import { CARD_RADIUS } from '../theme/metrics'
import { Card } from './Card'

interface GroupCellProps {
    isFirst: boolean
    isLast: boolean
    children: ReactNode
}

/** One row of a virtualized list. Consecutive cells look like a RowGroup. */
export function GroupCell({ isFirst, isLast, children }: GroupCellProps) {
    const topRadius = isFirst ? CARD_RADIUS : 0
    const bottomRadius = isLast ? CARD_RADIUS : 0
    return (
        <Card
            isPadded={false}
            style={{
                borderTopLeftRadius: topRadius,
                borderTopRightRadius: topRadius,
                borderBottomLeftRadius: bottomRadius,
                borderBottomRightRadius: bottomRadius,
            }}
        >
            {!isFirst && <Divider bold />}
            {children}
        </Card>
    )
}
