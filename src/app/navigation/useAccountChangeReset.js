import {useEffect} from 'react';
import {useServices} from 'app/hooks';
import {isSignInRoute} from './routes/signInRoutes';
import {TABS} from './tabs';

function isAccountIndependent(route) {
    return isSignInRoute(route) || TABS.some((tab) => tab.name === route.name);
}

/**
 * Closes the screens of a user who signs out or is replaced, and returns to Welcome after a wipe.
 * A first sign-in closes nothing, because the anonymous records move with the player.
 *
 * @param {import('@react-navigation/native').NavigationContainerRef<any>} navigationRef
 */
export function useAccountChangeReset(navigationRef) {
    const {session, subscribeToWipe} = useServices();

    useEffect(() => {
        let userId = session.getValue()?.user.id;
        return session.subscribe((nextSession) => {
            if (userId && userId !== nextSession?.user.id) {
                navigationRef.reset({routes: navigationRef.getRootState().routes.filter(isAccountIndependent)});
            }
            userId = nextSession?.user.id;
        });
    }, [session, navigationRef]);

    useEffect(
        () => subscribeToWipe(() => navigationRef.reset({routes: [{name: 'Welcome'}]})),
        [subscribeToWipe, navigationRef],
    );
}
