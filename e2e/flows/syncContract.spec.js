import {expect, test} from '@playwright/test';
import axios from 'axios';
import {WebSocket} from 'ws';
import {defineContractSuite} from '../../dev/server/contract/index.js';
import {waitForMailedToken} from '../support/account.js';
import {API_URL} from '../support/ports.js';

defineContractSuite(
    {test, expect},
    {
        apiClient: axios.create({baseURL: API_URL, proxy: false}),
        openLiveSocket: (protocols) => new WebSocket(`${API_URL}/live`, protocols),
        waitForMailedToken,
    },
);
