import {useIsFocused} from '@react-navigation/native';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {ErrorBoundary, SheetHost, TabBar} from 'app/components';
import {ResumeGameBar} from 'app/components/games/ResumeGameBar';
import {ScreenFocusContext} from 'app/hooks';
import {HOME_TAB, openTab, TABS} from './tabs';

const TABS_WITH_GAME_CARD = [HOME_TAB, 'Games'];

/**
 * Surrounds every screen with keyboard avoidance, an error boundary and a sheet host, and a tab with the tab bar.
 *
 * @param {{routeName: string, navigation: import('@react-navigation/native').NavigationProp<any>, children: React.ReactNode}} props
 */
export function RouteLayout({routeName, navigation, children}) {
    const isTab = TABS.some((tab) => tab.name === routeName);

    return (
        <ScreenFocusContext value={useIsFocused()}>
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                <ErrorBoundary onGoHome={() => navigation.reset({routes: [{name: HOME_TAB}]})}>
                    <SheetHost>
                        {children}
                        {isTab && !TABS_WITH_GAME_CARD.includes(routeName) && (
                            <ResumeGameBar onResume={(gameId) => navigation.navigate('GameTracker', {gameId})} />
                        )}
                        {isTab && (
                            <TabBar
                                tabs={TABS}
                                selectedName={routeName}
                                onSelect={(name) => openTab(navigation, name)}
                            />
                        )}
                    </SheetHost>
                </ErrorBoundary>
            </KeyboardAvoidingView>
        </ScreenFocusContext>
    );
}

const styles = StyleSheet.create({
    fill: {flex: 1},
});
