import {screen} from '@testing-library/react-native';
import {createFakeEnvironment} from 'dev/environment.fake';
import {createListAwaitingReview} from 'dev/seed/lists';
import {pressControl, renderApp} from 'dev/testing/renderApp';
import {SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';
import {openEditor} from './support';

const body = createListAwaitingReview(SAMPLE_SNAPSHOT, createFakeEnvironment());
const record = {kind: 'list', body};

test('closing a review keeps the flag', async () => {
    await renderApp({records: [record]});

    await pressControl('Review');
    await pressControl('Close');

    expect(screen.getByText('New points affect 1 of your lists')).toBeOnTheScreen();
});

test('accepting continues with the next flagged list until none is left', async () => {
    await renderApp({records: [record, record]});
    await pressControl('Review');

    await pressControl('Accept new points');
    await pressControl('Accept new points');

    expect(screen.getAllByLabelText(/1970 of 2000 points, Valid$/)).toHaveLength(2);
});

test('an edit in the editor carries into the review', async () => {
    await openEditor(body);
    await pressControl(/^Lantern Knights,/);
    await pressControl(/^Reinforced/, 'switch');
    await pressControl('Done');

    await pressControl('Review');

    expect(screen.getByLabelText('Lantern Knights, from 460 to 420 points')).toBeOnTheScreen();
});
