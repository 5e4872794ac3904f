import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from 'app/App';
import {createDeviceServices} from 'app/composition/createDeviceServices';
import {createStoreBilling} from 'infra/billing/storeBilling';
import appConfig from './app.json';

const services = createDeviceServices({apiUrl: process.env.WARHOST_API_URL, billing: createStoreBilling()});

AppRegistry.registerComponent(appConfig.name, () => () => <App services={services} />);
