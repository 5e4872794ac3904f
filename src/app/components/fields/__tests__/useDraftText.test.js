import {act, renderHook} from '@testing-library/react-native';
import {useDraftText} from '../useDraftText';

function typeTexts(...texts) {
    const hook = renderHook(({value}) => useDraftText(value, jest.fn()), {initialProps: {value: ''}});
    texts.forEach((text) => act(() => hook.result.current[1](text)));
    return hook;
}

test('a value that lags behind the typing does not replace the text', () => {
    const {result, rerender} = typeTexts('a', 'ab');

    rerender({value: 'a'});

    expect(result.current[0]).toBe('ab');
});

test('a value that was not typed replaces the text', () => {
    const {result, rerender} = typeTexts('R', 'Ro');

    rerender({value: 'Robin'});

    expect(result.current[0]).toBe('Robin');
});
