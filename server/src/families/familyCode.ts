import { randomInt } from 'node:crypto'
import { eq } from 'drizzle-orm'
import type { Orm } from '../database/database.ts'
import { families } from '../database/tables.ts'
import { getDatabaseError, requireRow } from '../database/errors.ts'
import { familyColumns } from './access.ts'

// No I or O, which read as 1 and 0.
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ'
const CODE_LENGTH = 6
const MAX_ATTEMPT_COUNT = 10

export function generateFamilyCode() {
    return Array.from({ length: CODE_LENGTH }, () =>
        CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
    ).join('')
}

/** Drops spaces, dashes and the invisible characters that pasting can add. */
export function normalizeFamilyCode(text: string) {
    return text
        .normalize('NFKC')
        .replace(/[\s\p{Dash}\p{Cc}\p{Cf}]/gu, '')
        .toUpperCase()
}

/** Repeats a transaction with a new code while the code is taken. */
export async function retryWithNewCode<Result>(
    generateCode: () => string,
    runTransaction: (code: string) => Promise<Result>,
) {
    for (let attempt = 1; ; attempt++) {
        try {
            return await runTransaction(generateCode())
        } catch (error) {
            const isCodeTaken =
                getDatabaseError(error)?.constraint === 'families_code_unique'
            if (!isCodeTaken || attempt === MAX_ATTEMPT_COUNT) throw error
        }
    }
}

export async function updateFamilyCode(
    orm: Orm,
    familyId: string,
    code: string,
) {
    const rows = await orm
        .update(families)
        .set({ code })
        .where(eq(families.id, familyId))
        .returning(familyColumns)
    return requireRow(rows)
}
