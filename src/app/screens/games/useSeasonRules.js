import {useRulesManifest} from 'app/hooks';

/**
 * Returns a game's season as the loaded rules have it, with its battleplans and the text of its cards.
 *
 * @param {import('core/games/setup').GameSetup} setup
 * @returns {import('core/ports/apiSchema').Season | undefined} Undefined in open play, or when the rules lack it.
 */
export function useSeasonRules(setup) {
    return useRulesManifest().seasons.find(({id}) => id === setup.season?.id);
}
