import {focusManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useServices} from './useServices';

/** Tells sync and the premium status when the app leaves the foreground or returns to it. The navigator calls it once. */
export function useForegroundRefresh() {
    const {premium, sync} = useServices();

    useEffect(
        () =>
            focusManager.subscribe((isForeground) => {
                if (isForeground) {
                    premium.refreshStatus();
                }
                sync.setForeground(isForeground);
            }),
        [premium, sync],
    );
}
