import {useEffect} from 'react';
import {useFaction, useIsOnline} from 'app/hooks';
import {useSession} from 'app/hooks/useSession';
import {useWebLinks} from 'app/hooks/useWebLinks';

function getStatus({isSignedIn, isOnline, query, publication, webLink}) {
    if (!isOnline) {
        return 'offline';
    }
    if (!isSignedIn) {
        return 'signedOut';
    }
    if (query.isPending || query.isFetching || publication.isPending || (webLink && publication.isIdle)) {
        return 'loading';
    }
    if (query.isError || publication.isError) {
        return publication.error?.code === 'premiumRequired' ? 'premiumRequired' : 'failed';
    }
    return webLink ? 'published' : 'unpublished';
}

/**
 * Tracks one list's web link while `isEnabled`. An existing page gets the list's current text before its address is
 * shown, so that a scanned code never opens an older list. A new page is created only by `publishLink`.
 *
 * @param {{listId: string, list: import('core/ports/apiSchema').ArmyList, text: string, isEnabled: boolean}} options
 * @returns {{
 *     status: 'offline' | 'signedOut' | 'loading' | 'premiumRequired' | 'failed' | 'unpublished' | 'published',
 *     webLink: import('infra/shares/webLinkApi').WebLink | undefined,
 *     publishLink: () => void,
 *     revocation: import('@tanstack/react-query').UseMutationResult,
 * }}
 */
export function useListWebLink({listId, list, text, isEnabled}) {
    const isSignedIn = useSession().status === 'signedIn';
    const isOnline = useIsOnline();
    const {color} = useFaction(list.factionId);
    const {query, publication, revocation} = useWebLinks(isEnabled);
    const {mutate: publishPage} = publication;
    const webLink = query.data?.find((link) => link.listId === listId);
    const title = list.name;
    const isOutdated = isEnabled && webLink !== undefined && publication.variables?.text !== text;

    useEffect(() => {
        if (isOutdated) {
            publishPage({listId, title, text, color});
        }
    }, [isOutdated, publishPage, listId, title, text, color]);

    return {
        status: getStatus({isSignedIn, isOnline, query, publication, webLink}),
        webLink,
        publishLink: () => (query.isError ? query.refetch() : publishPage({listId, title, text, color})),
        revocation,
    };
}
