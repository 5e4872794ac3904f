import {MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH} from 'core/account';

/** Shown under an input, by validation code or server error code. */
export const FIELD_MESSAGES = {
    missingEmail: 'Enter your email address.',
    invalidEmail: 'That doesn’t look like an email address.',
    emailTaken: 'This address already has an account. Sign in instead.',
    missingPassword: 'Enter your password.',
    passwordTooShort: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    passwordTooLong: `Use at most ${MAX_PASSWORD_LENGTH} characters.`,
    invalidCredentials: 'That email and password don’t match.',
    incorrectPassword: 'That isn’t your current password.',
};

/** The input that each server error code is about. */
export const FIELD_NAMES_BY_CODE = {
    invalidEmail: 'email',
    emailTaken: 'email',
    invalidCredentials: 'password',
    incorrectPassword: 'currentPassword',
};
