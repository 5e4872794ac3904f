import {act, renderHook} from '@testing-library/react-native';
import {createObservable} from 'core/observable';
import {ScreenFocusContext, useStoreWhileFocused} from '../useScreenFocus';

function renderCoveredHook() {
    const focus = createObservable(false);
    const store = createObservable('initial');
    const wrapper = ({children}) => <ScreenFocusContext value={focus}>{children}</ScreenFocusContext>;
    const {result} = renderHook(() => useStoreWhileFocused(store.subscribe, store.getValue), {wrapper});
    return {focus, store, result};
}

test('a covered screen does not render for a change', () => {
    const {store, result} = renderCoveredHook();

    act(() => store.setValue('changed'));

    expect(result.current).toBe('initial');
});

test('a screen renders a missed change when it is focused again', () => {
    const {focus, store, result} = renderCoveredHook();
    act(() => store.setValue('changed'));

    act(() => focus.setValue(true));

    expect(result.current).toBe('changed');
});
