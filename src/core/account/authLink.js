const AUTH_LINK_PATTERN = /^warhost:\/\/auth\/?(?:\?([^#]*))?(?:#.*)?$/i;
const TOKEN_PARAMETER_PATTERN = /(?:^|&)token=([^&]*)/;

/**
 * Reads a magic link. React Native's `URL` cannot parse a custom scheme.
 *
 * @param {string} url
 * @returns {{token: string} | null} Null for any other URL. The server judges the token, which is empty when absent.
 */
export function parseAuthLink(url) {
    const match = AUTH_LINK_PATTERN.exec(url);
    return match && {token: TOKEN_PARAMETER_PATTERN.exec(match[1] ?? '')?.[1] ?? ''};
}
