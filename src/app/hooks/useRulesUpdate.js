import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useIsOnline} from './useIsOnline';
import {useServices} from './useServices';

const QUERY_KEY = ['rulesUpdate'];
const CHECK_INTERVAL_MS = 60 * 60 * 1000;
const RETRY_COUNT = 6;

function getUpdateStatus({failureCount, isError, isSuccess}, isOnline) {
    if (!isOnline) {
        return 'offline';
    }
    if (isError || failureCount > 0) {
        return 'failed';
    }
    return isSuccess ? 'current' : 'checking';
}

/**
 * Checks for a new snapshot at launch, on reconnect and on a return to the foreground after an hour.
 * A failed check is repeated with exponential backoff.
 *
 * @returns {{status: 'checking' | 'current' | 'offline' | 'failed', checkForUpdate: () => void}}
 */
export function useRulesUpdate() {
    const {rules} = useServices();
    const queryClient = useQueryClient();
    const isOnline = useIsOnline();
    const query = useQuery({
        queryKey: QUERY_KEY,
        async queryFn() {
            await rules.updateSnapshot();
            return rules.manifest.getValue().version;
        },
        networkMode: 'online',
        staleTime: CHECK_INTERVAL_MS,
        refetchOnMount: false,
        refetchOnReconnect: 'always',
        retry: RETRY_COUNT,
        retryOnMount: false,
    });

    return {
        status: getUpdateStatus(query, isOnline),
        checkForUpdate: () => queryClient.resetQueries({queryKey: QUERY_KEY}),
    };
}
