const STATUSES_BY_CODE = {
    unauthorized: 401,
    invalidCredentials: 401,
    notFound: 404,
    emailTaken: 409,
    deletionPending: 409,
    purchaseInUse: 409,
    payloadTooLarge: 413,
};

/** Ends a request with the API's error body. */
export class HttpError extends Error {
    /** @param {import('../../src/core/ports/apiSchema').ErrorCode} code */
    constructor(code) {
        super(`request failed with code ${code}`);
        this.code = code;
        this.status = STATUSES_BY_CODE[code] ?? 400;
    }
}

/**
 * Throws an `HttpError` unless `condition` is truthy.
 *
 * @param {unknown} condition
 * @param {import('../../src/core/ports/apiSchema').ErrorCode} code
 */
export function requireCondition(condition, code) {
    if (!condition) {
        throw new HttpError(code);
    }
}
