import {useContext} from 'react';
import {ServicesContext} from 'app/providers/ServicesContext';

/**
 * Returns the ports and repositories that the entry point handed to the app.
 *
 * @returns {import('app/composition/createServices').Services}
 */
export function useServices() {
    return useContext(ServicesContext);
}
