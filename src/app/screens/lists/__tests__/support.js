import {createFakeEnvironment} from 'dev/environment.fake';
import {buildList} from 'dev/seed/buildList';
import {pressControl, renderApp} from 'dev/testing/renderApp';
import {getSampleRules} from 'dev/testing/sampleRules';

export const LIST_ID = '00000000-0000-4000-8000-00000000ffff';

/** Builds a small valid list named Vanguard, with the overrides of a `ListDefinition`. */
export function buildVanguard(overrides) {
    const definition = {
        name: 'Vanguard',
        regiments: [['beacon-marshal', 'beacon-spears', 'bastion-guard']],
        ...overrides,
    };
    return buildList(getSampleRules('highbeacon-wardens'), definition, createFakeEnvironment());
}

/** Launches the app with one list, and opens it. */
export async function openEditor(body = buildVanguard()) {
    const services = await renderApp({records: [{id: LIST_ID, kind: 'list', body}]});
    await pressControl(new RegExp(`^${body.name},`));
    return services;
}
