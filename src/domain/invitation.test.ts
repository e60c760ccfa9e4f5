import { extractInvitationCode, formatInvitation } from './invitation'

describe('extractInvitationCode', () => {
    it('finds the code in an invitation', () => {
        expect(extractInvitationCode(formatInvitation('KTRMWD'))).toBe('KTRMWD')
    })

    it('leaves other text as it was typed', () => {
        expect(extractInvitationCode('ktr-mw')).toBe('ktr-mw')
    })
})
