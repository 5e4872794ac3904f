import {useIsFocused} from '@react-navigation/native';
import {memo, useLayoutEffect, useMemo, useState} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {DeferredContent, ErrorBoundary, SheetHost, TabBar} from 'app/components';
import {ResumeGameBar} from 'app/components/games/ResumeGameBar';
import {ScreenFocusContext} from 'app/hooks';
import {createObservable} from 'core/observable';
import {HOME_TAB, openTab, TABS} from './tabs';

const TABS_WITH_GAME_CARD = [HOME_TAB, 'Games'];

/** Subscribers are notified before the paint, whereas the navigator's `focus` event can follow it. */
function useFocusObservable(navigation, isFocused) {
    const [{setValue, subscribe}] = useState(() => createObservable(isFocused));
    useLayoutEffect(() => setValue(isFocused), [setValue, isFocused]);
    return useMemo(() => ({getValue: navigation.isFocused, subscribe}), [navigation, subscribe]);
}

const TabFooter = memo(function TabFooterContent({tabName, navigation}) {
    return (
        <>
            {!TABS_WITH_GAME_CARD.includes(tabName) && (
                <ResumeGameBar onResume={(gameId) => navigation.navigate('GameTracker', {gameId})} />
            )}
            <TabBar tabs={TABS} selectedName={tabName} onSelect={(name) => openTab(navigation, name)} />
        </>
    );
});

/**
 * Surrounds every screen with keyboard avoidance, an error boundary and a sheet host, and a tab with the tab bar.
 * A screen that opens beneath another, such as Home beneath a resumed game, mounts after the first paint.
 *
 * @param {{routeName: string, navigation: import('@react-navigation/native').NavigationProp<any>, children: React.ReactNode}} props
 */
export function RouteLayout({routeName, navigation, children}) {
    const isTab = TABS.some((tab) => tab.name === routeName);
    const isFocused = useIsFocused();

    return (
        <ScreenFocusContext value={useFocusObservable(navigation, isFocused)}>
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                <ErrorBoundary onGoHome={() => navigation.reset({routes: [{name: HOME_TAB}]})}>
                    <SheetHost>
                        <DeferredContent isVisible={isFocused}>
                            {children}
                            {isTab && <TabFooter tabName={routeName} navigation={navigation} />}
                        </DeferredContent>
                    </SheetHost>
                </ErrorBoundary>
            </KeyboardAvoidingView>
        </ScreenFocusContext>
    );
}

const styles = StyleSheet.create({
    fill: {flex: 1},
});
