export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/;

/**
 * Returns an email address as the server stores it.
 *
 * @param {string} text
 * @returns {string}
 */
export function normalizeEmail(text) {
    return text.trim().toLowerCase();
}

/**
 * Checks the shape of an email address. The server has the final say.
 *
 * @param {string} text
 * @returns {'missingEmail' | 'invalidEmail' | null}
 */
export function validateEmail(text) {
    const email = normalizeEmail(text);
    if (email === '') {
        return 'missingEmail';
    }
    return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email) ? null : 'invalidEmail';
}

/**
 * Checks the length of a new password in code points, as the server counts it.
 *
 * @param {string} password
 * @returns {'passwordTooShort' | 'passwordTooLong' | null}
 */
export function validateNewPassword(password) {
    const {length} = [...password];
    if (length < MIN_PASSWORD_LENGTH) {
        return 'passwordTooShort';
    }
    return length > MAX_PASSWORD_LENGTH ? 'passwordTooLong' : null;
}

/**
 * Checks a password that the account already has. Only the server can say whether it is correct.
 *
 * @param {string} password
 * @returns {'missingPassword' | null}
 */
export function validateExistingPassword(password) {
    return password === '' ? 'missingPassword' : null;
}
