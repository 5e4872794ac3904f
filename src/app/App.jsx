import {useEffect, useState} from 'react';
import {StatusBar} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorBoundary, FailureScreen, Screen, ToastHost} from 'app/components';
import {useServices} from 'app/hooks';
import {AppNavigator} from 'app/navigation/AppNavigator';
import {QueryProvider} from 'app/providers/QueryProvider';
import {ServicesContext} from 'app/providers/ServicesContext';
import {ThemeProvider} from 'app/providers/ThemeProvider';
import {useTheme} from 'app/theme';

function useLaunch() {
    const {startServices} = useServices();
    const [status, setStatus] = useState('pending');
    const [attemptCount, setAttemptCount] = useState(0);

    useEffect(() => {
        const launch = startServices().then(
            (stopServices) => {
                setStatus('ready');
                return stopServices;
            },
            (error) => {
                console.warn('startServices failed', error);
                setStatus('failed');
            },
        );
        return () => {
            launch.then((stopServices) => stopServices?.());
        };
    }, [startServices, attemptCount]);

    return {status, retryLaunch: () => setAttemptCount((count) => count + 1)};
}

function AppContent() {
    const {scheme} = useTheme();
    const {status, retryLaunch} = useLaunch();

    return (
        <Screen>
            <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
            {status === 'failed' && (
                <FailureScreen
                    message="Warhost couldn’t use this phone’s storage. Free some space and try again."
                    onRetry={retryLaunch}
                />
            )}
            {status === 'ready' && (
                <ErrorBoundary>
                    <AppNavigator />
                </ErrorBoundary>
            )}
            <ToastHost />
        </Screen>
    );
}

/**
 * The root component.
 *
 * @param {{services: import('app/composition/createServices').Services}} props
 */
export function App({services}) {
    return (
        <ServicesContext value={services}>
            <QueryProvider>
                <ThemeProvider>
                    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                        <AppContent />
                    </SafeAreaProvider>
                </ThemeProvider>
            </QueryProvider>
        </ServicesContext>
    );
}
