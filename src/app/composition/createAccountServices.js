import {createAccountLifecycle} from 'infra/account/accountLifecycle';
import {createAccountService} from 'infra/account/accountService';
import {createSessionStore} from 'infra/account/sessionStore';
import {createPremiumService} from 'infra/premium/premiumService';
import {createSyncService} from 'infra/sync/syncService';
import packageManifest from '../../../package.json';

/**
 * Creates the services for the session, sync and premium status.
 *
 * @param {object} services The ports and the local repositories.
 */
export function createAccountServices(services) {
    const sessionStore = createSessionStore(services);
    const lifecycle = createAccountLifecycle({...services, sessionStore});
    const premium = createPremiumService({...services, sessionStore});
    const sessionServices = {
        appVersion: packageManifest.version,
        session: sessionStore.session,
        getAuthorizedClient: premium.getAuthorizedClient,
    };
    const sync = createSyncService({...services, ...sessionServices});

    return {
        ...sessionServices,
        account: createAccountService({...services, lifecycle, sessionStore}),
        premium,
        sync,
        subscribeToWipe: lifecycle.subscribeToWipe,

        /** Activates the stored session's namespace. Resolves, without the network, with a function that stops sync. */
        async startAccount() {
            await lifecycle.resumeSession();
            const stopPremium = await premium.startPremium();
            const stopSync = sync.startSync();

            return function stopAccount() {
                stopSync();
                stopPremium();
            };
        },
    };
}
