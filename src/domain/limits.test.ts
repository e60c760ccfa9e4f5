import { buildDrive, buildMember, buildTeen } from '../../test/builders'
import {
    findDriveLimitError,
    findMemberLimitError,
    findTeenLimitError,
} from './limits'

const repeatRecord = (record, count) =>
    Array.from({ length: count }, () => record)

describe('family limits', () => {
    it('refuses a 21st member', () => {
        expect(findMemberLimitError(repeatRecord(buildMember(), 20))).toBe(
            'A family can have up to 20 members. Remove one to add another.',
        )
    })

    it('does not count members who have left', () => {
        expect(
            findMemberLimitError([
                ...repeatRecord(buildMember(), 19),
                buildMember({ active: false }),
            ]),
        ).toBeNull()
    })

    it('refuses an 11th teen', () => {
        expect(findTeenLimitError(repeatRecord(buildTeen(), 10))).toBe(
            'A family can have up to 10 teens. Remove one to add another.',
        )
    })

    it('counts deleted drives, as the server does', () => {
        expect(
            findDriveLimitError(
                repeatRecord(buildDrive({ deleted: true }), 5000),
            ),
        ).toBe('A family can log up to 5,000 drives, deleted ones included.')
    })
})
