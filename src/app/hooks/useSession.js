import {useObservable} from './useObservable';
import {useServices} from './useServices';

/**
 * Returns who is signed in. An `expired` session keeps its user and records, but needs a new sign-in to reach the server.
 *
 * @returns {{status: 'signedOut' | 'signedIn' | 'expired', user: import('core/ports/apiSchema').User | null}}
 */
export function useSession() {
    const session = useObservable(useServices().session);
    if (!session) {
        return {status: 'signedOut', user: null};
    }
    return {status: session.token ? 'signedIn' : 'expired', user: session.user};
}
