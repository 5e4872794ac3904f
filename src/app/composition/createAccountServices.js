import {createSessionStore} from 'infra/account/sessionStore';
import {createPremiumService} from 'infra/premium/premiumService';
import {ANONYMOUS_NAMESPACE} from 'infra/storage/recordRepository';

/**
 * Creates the services for the session, sync and premium status.
 *
 * @param {object} services The ports and the local repositories.
 */
export function createAccountServices(services) {
    const sessionStore = createSessionStore(services);
    const premium = createPremiumService({...services, sessionStore});

    return {
        premium,
        session: sessionStore.session,
        getAuthorizedClient: premium.getAuthorizedClient,

        /** Activates the stored session's namespace. Resolves, without the network, with a function that stops sync. */
        async startAccount() {
            await sessionStore.loadSession();
            await services.records.activateNamespace(ANONYMOUS_NAMESPACE);
            return premium.startPremium();
        },
    };
}
