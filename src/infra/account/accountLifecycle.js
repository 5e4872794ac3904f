import {ANONYMOUS_NAMESPACE} from 'infra/storage/recordRepository';
import {createTaskQueue} from 'infra/support/taskQueue';

/**
 * Keeps the active namespace in step with the session. Its operations run one at a time, and none uses the network.
 *
 * @param {Pick<import('app/composition/createServices').Services, 'preferences' | 'records'> & {
 *     sessionStore: ReturnType<typeof import('./sessionStore').createSessionStore>,
 * }} dependencies
 */
export function createAccountLifecycle({preferences, records, sessionStore}) {
    const enqueueTask = createTaskQueue();
    const wipeListeners = new Set();

    function changeSession(applyChange) {
        return enqueueTask(async () => {
            await applyChange();
            await records.activateNamespace(sessionStore.session.getValue()?.user.id ?? ANONYMOUS_NAMESPACE);
        });
    }

    async function wipeDevice() {
        await sessionStore.clearSession();
        await records.eraseNamespaces();
        await preferences.clearPreferences();
        await Promise.all([...wipeListeners].map((listener) => listener()));
    }

    return {
        resumeSession: () => changeSession(sessionStore.loadSession),
        startSession: (session) => changeSession(() => sessionStore.saveSession(session)),
        /** The user's namespace stays on the device, with any unsent changes, until the same user signs in again. */
        endSession: () => changeSession(sessionStore.clearSession),
        /** Ends the session, and erases the preferences and every namespace. */
        wipeDevice: () => enqueueTask(wipeDevice),
        /** `wipeDevice` awaits `listener`. Returns a function that unsubscribes. */
        subscribeToWipe(listener) {
            wipeListeners.add(listener);
            return () => {
                wipeListeners.delete(listener);
            };
        },
    };
}
