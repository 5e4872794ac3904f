import axios from 'axios';
import {SAMPLE_SNAPSHOT} from '../../testing/sampleRules';
import {defineContractSuite} from '../contract';
import {createMemoryServer} from '../memoryServer';

const server = createMemoryServer({snapshot: SAMPLE_SNAPSHOT});

defineContractSuite(
    {test, expect},
    {
        apiClient: axios.create({adapter: server.adapter}),
        openLiveSocket: (protocols) => server.openWebSocket('/live', protocols),
        waitForMailedToken: async (email) => server.listMailedTokens(email)[0],
    },
);
