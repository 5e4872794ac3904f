import uniqBy from 'lodash/uniqBy.js';
import {formatCount, joinNames} from '../text/index.js';
import {ARMY_OPTION_KINDS, OPTION_KIND_LABELS} from './labels.js';
import {listEnhancementTables, listOptionChoices} from './optionChoices.js';

/**
 * An optional choice that a list has not used. It does not make the list invalid.
 *
 * @typedef {{key: string, title: string, fix: import('./validation/violation.js').Fix}} Hint
 */

function listUnusedOptions(resolvedList) {
    return ARMY_OPTION_KINDS.filter(
        (kind) => !resolvedList.list.optionIdsByKind[kind] && listOptionChoices(resolvedList, kind).length > 0,
    ).map((kind) => ({
        kind,
        phrase: `a ${OPTION_KIND_LABELS[kind].toLowerCase()}${kind === 'terrain' ? ' feature' : ''}`,
    }));
}

function listUnusedCards({battleTacticCards, season}) {
    const unusedCount = season.battleTacticCardCount - battleTacticCards.length;
    const noun = battleTacticCards.length > 0 ? 'more battle tactic card' : 'battle tactic card';
    return unusedCount > 0 ? [{kind: 'battleTacticCard', phrase: formatCount(unusedCount, noun)}] : [];
}

function suggestOptions(resolvedList) {
    const unusedChoices = [...listUnusedOptions(resolvedList), ...listUnusedCards(resolvedList)];
    if (unusedChoices.length === 0) {
        return [];
    }
    return [
        {
            key: 'unusedOptions',
            title: `Pick ${joinNames(unusedChoices.map(({phrase}) => phrase))}`,
            fix: {kind: 'chooseOptions', label: 'Choose', optionKinds: unusedChoices.map(({kind}) => kind)},
        },
    ];
}

function suggestEnhancements(resolvedList) {
    const hints = resolvedList.units.flatMap((unit) =>
        listEnhancementTables(resolvedList, unit)
            .filter(({bearers, limit}) => bearers.length < limit && !bearers.includes(unit))
            .map(({kind}) => ({
                key: `unusedEnhancement/${kind}`,
                title: `${unit.name} can take one of the ${kind}`,
                fix: {kind: 'editUnit', label: 'Choose', unitId: unit.id},
            })),
    );
    return uniqBy(hints, 'key');
}

/**
 * Returns the optional choices that a list has not used.
 *
 * @param {import('./resolveList.js').ResolvedList} resolvedList
 * @returns {Hint[]}
 */
export function listHints(resolvedList) {
    if (!resolvedList.army) {
        return [];
    }
    return [...suggestOptions(resolvedList), ...suggestEnhancements(resolvedList)];
}
