import {showToast} from 'app/components/feedback/Toast';
import {useServices} from './useServices';

/**
 * Returns the functions that open the server's legal pages and the store's subscription page outside the app.
 *
 * @returns {{openTerms: () => void, openPrivacyPolicy: () => void, openSubscriptionSettings: () => void}}
 */
export function useExternalPages() {
    const {apiClient, billing, links} = useServices();

    function openUrl(url) {
        links.openUrl(url).catch(() => showToast('That page couldn’t be opened on this phone'));
    }

    return {
        openTerms: () => openUrl(apiClient.getUri({url: '/terms'})),
        openPrivacyPolicy: () => openUrl(apiClient.getUri({url: '/privacy'})),
        openSubscriptionSettings: () => openUrl(billing.managementUrl),
    };
}
