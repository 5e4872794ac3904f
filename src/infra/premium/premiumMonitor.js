import isEqual from 'lodash/isEqual.js';
import {getPremiumStatus} from 'core/premium';
import {createObservable} from 'core/observable';

/** `setTimeout` overflows at about 25 days, which is shorter than a subscription period. */
const MAX_TIMER_DELAY_MS = 60 * 60 * 1000;

/**
 * Keeps the `PremiumStatus` current as the entitlement, the session and the time change.
 *
 * @param {object} dependencies
 * @param {import('core/observable').Observable<import('core/ports/billing').StoreEntitlement | null>} dependencies.entitlement
 * @param {import('core/observable').Observable<import('infra/account/sessionStore').Session | null>} dependencies.session
 * @param {import('core/sync/records').Environment} dependencies.environment
 * @param {() => void} dependencies.onExpiry Called when `expiresAt` passes, to look for a renewal.
 */
export function createPremiumMonitor({entitlement, session, environment, onExpiry}) {
    const status = createObservable(calculateStatus());
    let timer;

    function calculateStatus() {
        const premiumUntil = session.getValue()?.user.premiumUntil ?? null;
        return getPremiumStatus({entitlement: entitlement.getValue(), premiumUntil}, environment.getTimestamp());
    }

    function getRemainingMs() {
        return Date.parse(status.getValue().expiresAt) - Date.parse(environment.getTimestamp());
    }

    function handleTimer() {
        if (getRemainingMs() <= 0) {
            onExpiry();
        }
        updateStatus();
    }

    function updateStatus() {
        const nextStatus = calculateStatus();
        if (!isEqual(nextStatus, status.getValue())) {
            status.setValue(nextStatus);
        }
        clearTimeout(timer);
        if (nextStatus.isPremium) {
            timer = setTimeout(handleTimer, Math.min(getRemainingMs(), MAX_TIMER_DELAY_MS));
        }
    }

    return {
        status,
        /** Timers pause in the background, so a return to the foreground calls this. */
        updateStatus,
        /** Returns a function that stops the monitor. */
        startMonitor() {
            const unsubscribers = [entitlement.subscribe(updateStatus), session.subscribe(updateStatus)];
            updateStatus();
            return () => {
                unsubscribers.forEach((unsubscribe) => unsubscribe());
                clearTimeout(timer);
            };
        },
    };
}
