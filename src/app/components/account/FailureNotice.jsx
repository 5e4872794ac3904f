import {formatCount} from 'core/text';
import {Notice} from 'app/components';

const TEXTS_BY_CODE = {
    unreachable: {title: 'Couldn’t reach Warhost', detail: 'Check your connection and try again.'},
    unauthorized: {title: 'Your sign-in has expired', detail: 'Go back and sign in again first.'},
    deletionPending: {
        title: 'This account is being deleted',
        detail: 'You can use the address again once that’s done.',
    },
    invalidLink: {
        title: 'That link didn’t work',
        detail: 'A link works once, for 15 minutes, with the address it was sent to.',
    },
    incorrectPassword: {title: 'That link has timed out', detail: 'Go back and ask for a new one.'},
};

/**
 * Words a failure that belongs to no input.
 *
 * @param {{code?: string, retryAfterSeconds?: number}} error
 * @returns {{title: string, detail: string}}
 */
export function describeFailure({code, retryAfterSeconds}) {
    if (code === 'rateLimited') {
        const minuteCount = Math.max(1, Math.ceil(retryAfterSeconds / 60));
        return {title: 'Too many attempts', detail: `Try again in ${formatCount(minuteCount, 'minute')}.`};
    }
    return TEXTS_BY_CODE[code] ?? {title: 'Something went wrong', detail: 'Try again in a moment.'};
}

/**
 * Says why a request failed. It renders nothing without an error.
 *
 * @param {{error: import('infra/api/apiError').ApiError | null}} props
 */
export function FailureNotice({error}) {
    return error ? <Notice tone="danger" {...describeFailure(error)} /> : null;
}
