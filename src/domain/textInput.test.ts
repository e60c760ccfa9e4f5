import { isSameName, parseFamilyCode, parseName, parseNote } from './textInput'

describe('parseName', () => {
    it.each(['José', "O'Neil", '李明', '👩‍👧', '🚗'.repeat(40)])(
        'keeps %s as typed',
        (name) => {
            expect(parseName(name)).toEqual({ isValid: true, value: name })
        },
    )

    it('removes control characters, half an emoji and extra spaces', () => {
        expect(parseName(' Grandpa \0\n Joe\ud83d ').value).toBe('Grandpa Joe')
    })

    it.each([
        [' \u200b ', 'Enter a name'],
        ['a'.repeat(41), 'Use 40 characters or fewer'],
    ])('refuses "%s"', (text, error) => {
        expect(parseName(text)).toEqual({ isValid: false, error })
    })
})

describe('isSameName', () => {
    it('ignores case, spacing and how an accent is encoded', () => {
        expect(isSameName(' JOSE\u0301 ', 'josé')).toBe(true)
    })
})

describe('parseNote', () => {
    it('keeps markup as text', () => {
        expect(parseNote('<b>A&B</b>').value).toBe('<b>A&B</b>')
    })
})

describe('parseFamilyCode', () => {
    it.each(['ktrmwd', ' KTR-MWD\n', 'k t r m w d', 'ktr–mwd'])(
        'reads %j',
        (text) => {
            expect(parseFamilyCode(text)).toEqual({
                isValid: true,
                value: 'KTRMWD',
            })
        },
    )

    it.each([
        ['', 'Enter the family code'],
        ['KTRMW', 'A family code has six letters'],
        ['KTRMW0', 'A family code has only the letters A to Z'],
    ])('refuses "%s" with "%s"', (text, error) => {
        expect(parseFamilyCode(text)).toEqual({ isValid: false, error })
    })
})
