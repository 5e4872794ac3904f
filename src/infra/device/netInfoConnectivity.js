import NetInfo from '@react-native-community/netinfo';

/**
 * Creates the adapter for the network state. An unknown state counts as online, so that a request is attempted.
 *
 * @returns {import('core/ports/device').Connectivity}
 */
export function createNetInfoConnectivity() {
    // By default NetInfo polls a Google address on iOS. Without that check, isInternetReachable is always false.
    NetInfo.configure({reachabilityShouldRun: () => false});

    return {subscribe: (listener) => NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false))};
}
