import 'react-native-get-random-values';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {AppRegistry, Platform} from 'react-native';
import {App} from 'app/App';
import {createDeviceServices} from 'app/composition/createDeviceServices';
import appConfig from '../app.json';
import {createFakeBilling} from './billing.fake';

/** The development machine as an emulator or a simulator sees it. A real phone needs WARHOST_API_URL. */
const DEFAULT_API_URL = Platform.select({android: 'http://10.0.2.2:8080', ios: 'http://localhost:8080'});

const services = createDeviceServices({
    apiUrl: process.env.WARHOST_API_URL ?? DEFAULT_API_URL,
    billing: createFakeBilling(createAsyncStorage('warhost-fakes')),
});

AppRegistry.registerComponent(appConfig.name, () => () => <App services={services} />);
