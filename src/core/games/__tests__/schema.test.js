import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020';
import mapValues from 'lodash/mapValues.js';
import {createFakeEnvironment} from 'dev/environment.fake';
import {createSeedGame} from 'dev/seed/games';
import {buildGameWithLists, tickAbility} from 'dev/testing/companionBuilders';
import {SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';
import openApi from '../../../../server/openapi.json';

/** The API tolerates additional fields. Here they are errors, so that no stored field goes undocumented. */
const schemas = mapValues(openApi.components.schemas, (schema, name) =>
    name.startsWith('Game') && schema.properties ? {...schema, additionalProperties: false} : schema,
);
const validateGame = addFormats(new Ajv({strict: false})).compile({
    components: {schemas},
    $ref: '#/components/schemas/Game',
});

test.each([{}, {round: 3}, {seasonId: '2024-25'}, {seasonId: null}])(
    'a game played with %j matches the API schema',
    (options) => {
        validateGame(createSeedGame(SAMPLE_SNAPSHOT, createFakeEnvironment(), options));

        expect(validateGame.errors).toBeNull();
    },
);

test('a game with a used ability matches the API schema', () => {
    validateGame(tickAbility(buildGameWithLists(), 'Rally'));

    expect(validateGame.errors).toBeNull();
});
