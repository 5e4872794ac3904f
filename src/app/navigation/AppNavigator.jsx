import {DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, useState} from 'react';
import {findGameInProgress} from 'core/games';
import {useRecordCacheUpdates, useRecordStore, useRulesUpdate, useServices, useSetting} from 'app/hooks';
import {useForegroundRefresh} from 'app/hooks/useForegroundRefresh';
import {useTheme} from 'app/theme';
import {PaywallProvider} from './PaywallProvider';
import {RouteLayout} from './RouteLayout';
import {ACCOUNT_ROUTES} from './routes/accountRoutes';
import {CALCULATOR_ROUTES} from './routes/calculatorRoutes';
import {COLLECTION_ROUTES} from './routes/collectionRoutes';
import {GAME_ROUTES} from './routes/gameRoutes';
import {IMPORT_ROUTES} from './routes/importRoutes';
import {LIST_ROUTES} from './routes/listRoutes';
import {RULES_ROUTES} from './routes/rulesRoutes';
import {STATISTICS_ROUTES} from './routes/statisticsRoutes';
import {HOME_TAB, TABS} from './tabs';
import {useAccountChangeReset} from './useAccountChangeReset';
import {useIncomingLinks} from './useIncomingLinks';

const Stack = createNativeStackNavigator();

/** Each route component turns `route` and `navigation` into the plain props of a screen. */
const ROUTES = {
    ...LIST_ROUTES,
    ...GAME_ROUTES,
    ...RULES_ROUTES,
    ...CALCULATOR_ROUTES,
    ...IMPORT_ROUTES,
    ...STATISTICS_ROUTES,
    ...COLLECTION_ROUTES,
    ...ACCOUNT_ROUTES,
};

const TAB_OPTIONS = {animation: 'none', gestureEnabled: false};

function renderRouteLayout({route, navigation, children}) {
    return (
        <RouteLayout routeName={route.name} navigation={navigation}>
            {children}
        </RouteLayout>
    );
}

function useInitialState() {
    const [hasSeenWelcome] = useSetting('hasSeenWelcome');
    const {session} = useServices();
    const store = useRecordStore();

    const [initialState] = useState(() => {
        if (!hasSeenWelcome && !session.getValue()) {
            return {routes: [{name: 'Welcome'}]};
        }
        const game = findGameInProgress(store.getSummaries('game'));
        return {routes: [{name: HOME_TAB}, ...(game ? [{name: 'GameTracker', params: {gameId: game.id}}] : [])]};
    });
    return initialState;
}

function createNavigationTheme(scheme, background) {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {...baseTheme, colors: {...baseTheme.colors, background}};
}

/** Runs the subscriptions that last as long as the navigator, apart from it so that they never render a screen again. */
function AppSubscriptions({navigationRef}) {
    useRecordCacheUpdates();
    useRulesUpdate();
    useForegroundRefresh();
    useAccountChangeReset(navigationRef);
    useIncomingLinks(navigationRef);
    return null;
}

/** The one native stack, which holds the tabs and every other screen. */
export function AppNavigator() {
    const {scheme, colors, isMotionReduced} = useTheme();
    const navigationRef = useNavigationContainerRef();
    const navigationTheme = useMemo(() => createNavigationTheme(scheme, colors.background), [scheme, colors]);

    return (
        <NavigationContainer ref={navigationRef} theme={navigationTheme} initialState={useInitialState()}>
            <PaywallProvider navigationRef={navigationRef}>
                <Stack.Navigator
                    screenLayout={renderRouteLayout}
                    screenOptions={{
                        title: 'Warhost',
                        headerShown: false,
                        animation: isMotionReduced ? 'fade' : 'default',
                    }}>
                    {Object.entries(ROUTES).map(([name, component]) => (
                        <Stack.Screen
                            key={name}
                            name={name}
                            component={component}
                            options={TABS.some((tab) => tab.name === name) ? TAB_OPTIONS : undefined}
                        />
                    ))}
                </Stack.Navigator>
            </PaywallProvider>
            <AppSubscriptions navigationRef={navigationRef} />
        </NavigationContainer>
    );
}
