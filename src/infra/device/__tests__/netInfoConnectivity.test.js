import NetInfo from '@react-native-community/netinfo';
import {createNetInfoConnectivity} from '../netInfoConnectivity';

jest.mock('@react-native-community/netinfo', () => ({addEventListener: jest.fn(), configure: jest.fn()}));

test('disables reachability requests', () => {
    createNetInfoConnectivity();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
    [true, true],
    [false, false],
    [null, true],
])('reports isConnected %s as isOnline %s', (isConnected, expectedIsOnline) => {
    const listener = jest.fn();
    createNetInfoConnectivity().subscribe(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    emitState({isConnected, isInternetReachable: false});

    expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test('removes the listener on unsubscribe', () => {
    const removeListener = jest.fn();
    NetInfo.addEventListener.mockReturnValue(removeListener);
    const unsubscribe = createNetInfoConnectivity().subscribe(jest.fn());

    unsubscribe();

    expect(removeListener).toHaveBeenCalled();
});
