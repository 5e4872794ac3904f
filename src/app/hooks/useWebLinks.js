import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useIsOnline} from './useIsOnline';
import {useServices} from './useServices';
import {useSession} from './useSession';

/**
 * Loads the account's web links on mount, and returns the mutations that publish and revoke one.
 *
 * @param {boolean} [isEnabled] False defers the request.
 * @returns {{
 *     query: import('@tanstack/react-query').UseQueryResult<import('infra/shares/webLinkApi').WebLink[]>,
 *     publication: import('@tanstack/react-query').UseMutationResult,
 *     revocation: import('@tanstack/react-query').UseMutationResult,
 * }}
 */
export function useWebLinks(isEnabled = true) {
    const {webLinks} = useServices();
    const {status, user} = useSession();
    const isOnline = useIsOnline();
    const queryClient = useQueryClient();
    const queryKey = ['webLinks', user?.id];

    function replaceCachedLink(id, replacements) {
        queryClient.setQueryData(
            queryKey,
            (links) => links && [...replacements, ...links.filter((link) => link.id !== id)],
        );
    }

    return {
        // Nothing is cached between sheets, as another device can revoke a link.
        query: useQuery({
            queryKey,
            queryFn: webLinks.listWebLinks,
            enabled: isEnabled && isOnline && status === 'signedIn',
            gcTime: 0,
        }),
        publication: useMutation({
            mutationFn: webLinks.publishWebLink,
            onSuccess: (link) => replaceCachedLink(link.id, [link]),
        }),
        revocation: useMutation({
            mutationFn: webLinks.revokeWebLink,
            onSuccess: (result, id) => replaceCachedLink(id, []),
        }),
    };
}
