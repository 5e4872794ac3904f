import {joinDetails} from '../../text/index.js';
import {getCurrentSeason} from '../snapshot.js';

function listSeasonEntries(season) {
    return [
        ...season.battleplans.map((battleplan) => ({
            title: battleplan.name,
            detail: joinDetails(['Battleplan', season.id]),
            link: {type: 'battleplan', battleplan, season},
        })),
        ...season.battleTacticCards.map((card) => ({
            title: card.name,
            detail: joinDetails(['Battle tactic card', season.id]),
            tags: card.tactics.map((tactic) => tactic.name),
            link: {type: 'tacticCard', card, season},
        })),
    ];
}

/**
 * Returns the glossary, the quick reference, the universal commands, and every season's battleplans and tactic cards.
 *
 * @param {import('../../ports/apiSchema').RulesSnapshot} snapshot Needs no factions.
 * @returns {import('./entries').SearchEntry[]}
 */
export function listReferenceEntries({glossary, quickReference, seasons}) {
    const {name: seasonName, universalCommands} = getCurrentSeason(seasons);
    return [
        ...glossary.map((glossaryEntry) => ({
            title: glossaryEntry.term,
            detail: 'Glossary',
            link: {type: 'term', glossaryEntry},
        })),
        ...quickReference.map((topic) => ({
            title: topic.title,
            detail: 'Quick reference',
            tags: topic.steps.map((step) => step.title),
            link: {type: 'topic', topic},
        })),
        ...universalCommands.map((command) => ({
            title: command.title,
            detail: 'Universal command',
            link: {
                type: 'abilities',
                title: 'Universal command',
                subtitle: seasonName,
                abilities: [command],
                relatedPages: [],
            },
        })),
        ...seasons.flatMap(listSeasonEntries),
    ].map((entry) => ({...entry, group: 'reference'}));
}
