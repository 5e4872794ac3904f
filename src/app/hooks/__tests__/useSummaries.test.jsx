import {act, renderHook} from '@testing-library/react-native';
import {createServices} from 'app/composition/createServices';
import {ServicesContext} from 'app/providers/ServicesContext';
import {buildItemRecord} from 'dev/testing/collectionItems';
import {createTestPorts} from 'dev/testing/testPorts';
import {ANONYMOUS_NAMESPACE} from 'infra/storage/recordRepository';
import {useSummaries} from '../useRecords';

let store;
let result;

beforeEach(async () => {
    const services = createServices(createTestPorts());
    await services.records.activateNamespace(ANONYMOUS_NAMESPACE);
    store = services.records.activeStore.getValue();
    await store.saveRecord({id: 'item-1', ...buildItemRecord()});
    const wrapper = ({children}) => <ServicesContext value={services}>{children}</ServicesContext>;
    result = renderHook(() => useSummaries('collectionItem'), {wrapper}).result;
});

test('returns the same array after a change to a record of another kind', async () => {
    const previousSummaries = result.current;

    await act(() => store.saveRecord({id: 'other-1', kind: 'other', body: {}}));

    expect(result.current).toBe(previousSummaries);
});

test('returns the new summary after a change to a record of its kind', async () => {
    await act(() => store.editRecord('item-1', (item) => ({...item, quantity: 3})));

    expect(result.current).toMatchObject([{id: 'item-1', quantity: 3}]);
});
