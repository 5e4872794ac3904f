import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildGame} from 'dev/testing/gameBuilders';
import {advanceTime, pressControl, renderApp} from 'dev/testing/renderApp';

/** Presses every button before the first press is rendered. */
async function pressButtonsAtOnce(...names) {
    const buttons = names.map((name) => screen.getByRole('button', {name}));
    act(() => buttons.forEach((button) => fireEvent.press(button)));
    await advanceTime();
}

async function renderMore() {
    await renderApp();
    await pressControl('More', 'tab');
}

test('a double tap pushes one screen', async () => {
    await renderMore();

    await pressButtonsAtOnce(/Privacy/, /Privacy/);
    await pressControl('Back');

    expect(screen.getByRole('heading', {name: 'More'})).toBeOnTheScreen();
});

test('taps on two rows push one screen', async () => {
    await renderMore();

    await pressButtonsAtOnce(/Privacy/, /licences/i);
    await pressControl('Back');

    expect(screen.getByRole('heading', {name: 'More'})).toBeOnTheScreen();
});

test('a double tap on Back pops one screen', async () => {
    await renderMore();
    await pressControl(/Privacy/);

    await pressButtonsAtOnce('Back', 'Back');

    expect(screen.getByRole('heading', {name: 'More'})).toBeOnTheScreen();
});

test('leaving a resumed game shows Home', async () => {
    await renderApp({records: [{kind: 'game', body: buildGame()}]});

    await pressControl('Leave the tracker');

    expect(screen.getByRole('tab', {name: 'Lists', selected: true})).toBeOnTheScreen();
});
