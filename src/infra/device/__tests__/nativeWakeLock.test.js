import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {createNativeWakeLock} from '../nativeWakeLock';

jest.mock('@sayem314/react-native-keep-awake', () => ({activateKeepAwake: jest.fn(), deactivateKeepAwake: jest.fn()}));

beforeEach(() => jest.resetAllMocks());

test('keeps the screen on when a lock is acquired', () => {
    createNativeWakeLock().acquireWakeLock();

    expect(activateKeepAwake).toHaveBeenCalled();
});

test('lets the screen sleep when every lock is released', () => {
    const {acquireWakeLock} = createNativeWakeLock();

    [acquireWakeLock(), acquireWakeLock()].forEach((releaseLock) => releaseLock());

    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('releasing one lock twice leaves another lock held', () => {
    const {acquireWakeLock} = createNativeWakeLock();
    const releaseFirstLock = acquireWakeLock();
    acquireWakeLock();

    releaseFirstLock();
    releaseFirstLock();

    expect(deactivateKeepAwake).not.toHaveBeenCalled();
});
