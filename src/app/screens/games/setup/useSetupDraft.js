import {useEffect, useRef, useState} from 'react';
import {showToast} from 'app/components';
import {useHaptics, usePreference, useRulesManifest} from 'app/hooks';
import {createGameSetup, getSideSetup, setSeason, SIDES} from 'core/games';
import {getCurrentSeason} from 'core/rules';
import {joinNames} from 'core/text';

const FACTION_DESCRIPTIONS = {me: 'your faction', opponent: 'your opponent’s faction'};

/**
 * @typedef {object} SetupDraft
 * @property {import('core/games/setup').GameSetup} setup
 * @property {import('./GameSetupForm').SetupProps['onChange']} changeSetup
 * @property {(isSeasonPlay: boolean) => void} changeMode Also remembers the choice.
 * @property {(saveGame: () => void, otherMissingNames?: string[]) => void} submitSetup Says what is missing, or else
 *     calls `saveGame`, only once even after a double tap.
 * @property {boolean} showsErrors
 */

/**
 * Holds the set-up of a game that is not saved yet. It starts in the remembered mode.
 *
 * @param {(hasTypedText: boolean) => void} onTypedTextChange
 * @param {boolean} [hasOtherText] True when the screen holds typed text outside the set-up.
 * @returns {SetupDraft}
 */
export function useSetupDraft(onTypedTextChange, hasOtherText = false) {
    const {seasons} = useRulesManifest();
    const triggerHaptic = useHaptics();
    const [prefersSeasonPlay, setPrefersSeasonPlay] = usePreference('prefersSeasonPlay', false);
    const [setup, changeSetup] = useState(() =>
        setSeason(createGameSetup(), prefersSeasonPlay ? getCurrentSeason(seasons) : null),
    );
    const [showsErrors, setShowsErrors] = useState(false);
    const isSubmitted = useRef(false);
    const defaultSeasonId = useRef(getCurrentSeason(seasons).id);
    const hasTypedText =
        hasOtherText || Boolean(setup.opponentName || setup.eventName || (setup.battleplan && !setup.battleplanRules));
    const listSeason = seasons.find(({id}) => id === setup.myList?.seasonId);

    useEffect(() => onTypedTextChange(hasTypedText), [onTypedTextChange, hasTypedText]);

    // A list's season replaces the default one, but not one that the player chose.
    useEffect(() => {
        if (listSeason) {
            const replacedSeasonId = defaultSeasonId.current;
            defaultSeasonId.current = listSeason.id;
            changeSetup((latest) => (latest.season?.id === replacedSeasonId ? setSeason(latest, listSeason) : latest));
        }
    }, [listSeason]);

    function changeMode(isSeasonPlay) {
        setPrefersSeasonPlay(isSeasonPlay);
        if (isSeasonPlay !== Boolean(setup.season)) {
            changeSetup((latest) => setSeason(latest, isSeasonPlay ? (listSeason ?? getCurrentSeason(seasons)) : null));
        }
    }

    function submitSetup(saveGame, otherMissingNames = []) {
        const missingSides = SIDES.filter((side) => !getSideSetup(setup, side).factionId);
        const missingNames = [...missingSides.map((side) => FACTION_DESCRIPTIONS[side]), ...otherMissingNames];
        if (missingNames.length > 0) {
            setShowsErrors(true);
            triggerHaptic('warning');
            showToast(`Add ${joinNames(missingNames)} first`);
        } else if (!isSubmitted.current) {
            isSubmitted.current = true;
            saveGame();
        }
    }

    return {setup, changeSetup, changeMode, submitSetup, showsErrors};
}
