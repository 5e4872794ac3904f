import {focusManager, notifyManager, onlineManager, QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from 'app/hooks';

// The default scheduler is a timer, which shows an edit or a loaded record a frame late.
notifyManager.setScheduler(queueMicrotask);

/** Most queries read the device, where nothing goes stale. A query of the API sets its own `networkMode`. */
const DEFAULT_OPTIONS = {
    queries: {networkMode: 'always', staleTime: Infinity, retry: false, structuralSharing: false},
    mutations: {networkMode: 'always'},
};

/**
 * Provides the query cache, and tells it when the device goes online or the app returns to the foreground.
 *
 * @param {{children: React.ReactNode}} props
 */
export function QueryProvider({children}) {
    const {connectivity} = useServices();
    const [queryClient] = useState(() => new QueryClient({defaultOptions: DEFAULT_OPTIONS}));

    useEffect(() => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [connectivity]);
    useEffect(() => {
        // Android can unmount the app in the background, and report `active` before it mounts it again.
        focusManager.setFocused(true);
        const subscription = AppState.addEventListener('change', (state) =>
            focusManager.setFocused(state === 'active'),
        );
        return () => subscription.remove();
    }, []);

    return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
