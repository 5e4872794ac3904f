import {createWebLinkApi} from 'infra/shares/webLinkApi';

/**
 * Creates the services for a list's web link.
 *
 * @param {object} services The ports, the local repositories and the account services.
 * @returns {{webLinks: import('infra/shares/webLinkApi').WebLinkApi}}
 */
export function createShareServices({getAuthorizedClient}) {
    return {webLinks: createWebLinkApi(getAuthorizedClient)};
}
