import fc from 'fast-check';
import openapi from '../../../../server/openapi.json';
import {
    MAX_EMAIL_LENGTH,
    MAX_PASSWORD_LENGTH,
    MIN_PASSWORD_LENGTH,
    parseAuthLink,
    validateEmail,
    validateNewPassword,
} from '../index.js';

describe('the limits agree with the OpenAPI file', () => {
    const {schemas} = openapi.components;

    test.each(['Credentials', 'PasswordChange'])('for the password of %s', (schemaName) => {
        expect(schemas[schemaName].properties.password).toMatchObject({
            minLength: MIN_PASSWORD_LENGTH,
            maxLength: MAX_PASSWORD_LENGTH,
        });
    });

    test('for the email', () => {
        expect(schemas.Credentials.properties.email.maxLength).toBe(MAX_EMAIL_LENGTH);
    });
});

describe('validateEmail', () => {
    test.each(['general@example.com', ' General+AoS@Example.co.uk\u00A0', "o'hara@bücher.example"])(
        'accepts %j',
        (text) => {
            expect(validateEmail(text)).toBeNull();
        },
    );

    test.each([
        'general',
        'general@example',
        'general@example,com',
        'a b@example.com',
        'a@b@example.com',
        'a@example..com',
    ])('rejects %j', (text) => {
        expect(validateEmail(text)).toBe('invalidEmail');
    });

    test('rejects an address above the length limit', () => {
        expect(validateEmail(`${'a'.repeat(MAX_EMAIL_LENGTH)}@example.com`)).toBe('invalidEmail');
    });

    test('reports blank text as missing', () => {
        expect(validateEmail('  ')).toBe('missingEmail');
    });
});

test.each([
    [7, 'x', 'passwordTooShort'],
    [8, 'x', null],
    [128, 'x', null],
    [129, 'x', 'passwordTooLong'],
    [4, '🎲', 'passwordTooShort'],
    [128, '🎲', null],
])('validateNewPassword of %d times %s returns %s', (count, character, expectedCode) => {
    expect(validateNewPassword(character.repeat(count))).toBe(expectedCode);
});

describe('parseAuthLink', () => {
    test('returns the token of any link that the server writes', () => {
        fc.assert(
            fc.property(fc.stringMatching(/^[0-9a-f]{64}$/), (token) => {
                expect(parseAuthLink(`warhost://auth?token=${token}`)).toEqual({token});
            }),
        );
    });

    test.each([
        'warhost://auth/?token=abc',
        'WARHOST://auth?source=mail&token=abc',
        'warhost://auth?token=abc&source=mail#top',
    ])('reads %s', (url) => {
        expect(parseAuthLink(url)).toEqual({token: 'abc'});
    });

    test('returns an empty token for a truncated link', () => {
        expect(parseAuthLink('warhost://auth')).toEqual({token: ''});
    });

    test.each(['warhost://list?token=abc', 'warhost://authority?token=abc', 'https://example.com/auth?token=abc'])(
        'ignores %s',
        (url) => {
            expect(parseAuthLink(url)).toBeNull();
        },
    );
});
