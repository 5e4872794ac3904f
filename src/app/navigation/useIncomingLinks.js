import {StackActions} from '@react-navigation/native';
import {useEffect} from 'react';
import {useServices} from 'app/hooks';
import {resolveAuthLink} from './routes/accountRoutes';
import {resolveListLink} from './routes/importRoutes';

/**
 * Opens the screen for the link that launched the app, and for each link that arrives later.
 *
 * @param {import('@react-navigation/native').NavigationContainerRef<any>} navigationRef
 */
export function useIncomingLinks(navigationRef) {
    const {links} = useServices();

    useEffect(() => {
        function openLink(url) {
            const route = url && (resolveAuthLink(url) ?? resolveListLink(url));
            if (route) {
                navigationRef.dispatch(StackActions.push(route.name, route.params));
            }
        }
        links.getInitialUrl().then(openLink);
        return links.subscribe(openLink);
    }, [links, navigationRef]);
}
