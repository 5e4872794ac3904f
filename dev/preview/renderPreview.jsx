import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createRoot} from 'react-dom/client';
import {App} from 'app/App';
import {createServices} from 'app/composition/createServices';
import {createApiClient} from 'infra/api/apiClient';
import {openWebSocket} from 'infra/api/openWebSocket';
import {createAsyncKeyValueStorage} from 'infra/storage/asyncKeyValueStorage';
import {systemEnvironment} from 'infra/support/systemEnvironment';
import {createFakeBilling} from '../billing.fake';
import {createFakePhotoFiles, createFakePhotoPicker} from '../photos.fake';
import {createFakeTokenStorage} from '../tokenStorage.fake';
import {createBrowserDevice} from './browserDevice';
import {choosePhoto} from './browserPhotos';

// The interface benchmark times a launch from here.
performance.mark('appLoaded');

const parameters = new URLSearchParams(location.search);
const fakesStorage = createAsyncStorage('warhost-fakes');

const services = createServices({
    ...createBrowserDevice(parameters.get('link')),
    apiClient: createApiClient(import.meta.env.WARHOST_API_URL ?? 'http://localhost:8080'),
    billing: createFakeBilling(fakesStorage),
    environment: systemEnvironment,
    openWebSocket,
    photoFiles: createFakePhotoFiles(fakesStorage, fetch),
    photoPicker: createFakePhotoPicker(choosePhoto),
    storage: createAsyncKeyValueStorage(),
    tokenStorage: createFakeTokenStorage(fakesStorage),
});
services.billing.setOutcome(parameters.get('billing') ?? 'succeed');

// A phone delivers a link once, so a reload must not deliver it again.
history.replaceState(null, '', location.pathname);

// The browser console and the browser flows steer the stand-ins through this.
window.services = services;

createRoot(document.getElementById('root')).render(<App services={services} />);
