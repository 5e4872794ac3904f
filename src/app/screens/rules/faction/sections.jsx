import {
    createRegimentOfRenownLink,
    describePastSeasons,
    groupArmyOptions,
    groupArmyWarscrolls,
    listArmyRegimentsOfRenown,
} from 'core/rules';
import {createTextFilter, formatCount, joinDetails} from 'core/text';
import {CardItem, FactionEmblem, Text} from 'app/components';
import {AbilityCard} from 'app/components/rules/AbilityCard';
import {OptionBlock} from './OptionBlock';
import {WarscrollHeadings, WarscrollRow} from './WarscrollRow';

/**
 * @typedef {object} ArmyContext
 * @property {import('core/rules/factionRules').FactionRules} rules
 * @property {import('core/rules/factionRules').IndexedArmy} army
 * @property {(link: import('core/rules/links').RulesLink) => void} openLink
 */

/**
 * @typedef {object} ArmySection
 * @property {string} key Also the title.
 * @property {{id: string}[]} data
 * @property {React.FC<{item: any, context: ArmyContext}>} Item
 * @property {boolean} [isCard] True when the items are the rows of one card.
 * @property {React.ReactNode} [headings]
 */

function BattleTrait({item}) {
    return <AbilityCard ability={item.ability} />;
}

function ArmyOfRenownRow({item: army, context: {rules, openLink}}) {
    return (
        <CardItem
            title={army.name}
            detail={joinDetails([formatCount(army.units.length, 'unit'), army.isLegends && 'Legends'])}
            leading={<FactionEmblem faction={rules.faction} width={30} />}
            hasChevron
            onPress={() => openLink({type: 'faction', factionId: rules.faction.id, armyId: army.id})}
        />
    );
}

function RegimentOfRenownRow({item: regiment, context: {rules, openLink}}) {
    const link = createRegimentOfRenownLink(regiment, rules.warscrollsById, rules.faction.id);

    return (
        <CardItem
            title={regiment.name}
            detail={joinDetails([
                regiment.isLegends && 'Legends',
                describePastSeasons(regiment.seasonIds, rules.seasons),
                ...link.relatedPages.map((page) => page.title),
            ])}
            trailing={<Text variant="number">{regiment.points}</Text>}
            hasChevron
            onPress={() => openLink(link)}
        />
    );
}

function listWarscrollSections({rules, army}, query) {
    return groupArmyWarscrolls(rules, army, query).map(({title, items}) => ({
        key: title,
        data: items,
        Item: WarscrollRow,
        isCard: true,
        headings: <WarscrollHeadings warscroll={items[0].warscroll} />,
    }));
}

function listOptionSections({rules, army}, query, kinds) {
    const matchesQuery = createTextFilter(query);
    return groupArmyOptions(rules, army, kinds).map(({title, options}) => ({
        key: title,
        data: options.filter((option) =>
            matchesQuery([option.name, ...option.rules.map((rule) => rule.title)].join(' ')),
        ),
        Item: OptionBlock,
    }));
}

function listRuleSections({rules, army}, query) {
    const matchesQuery = createTextFilter(query);
    const filterByName = (items) => items.filter(({name}) => matchesQuery(name));
    const traits = army.rules.map((ability, index) => ({id: String(index), name: ability.title, ability}));
    const armiesOfRenown = army.isArmyOfRenown ? [] : rules.faction.armies.filter((other) => other.isArmyOfRenown);
    return [
        {key: 'Battle traits', data: filterByName(traits), Item: BattleTrait},
        ...listOptionSections({rules, army}, query, ['formation', 'enhancement', 'terrain']),
        {key: 'Armies of Renown', data: filterByName(armiesOfRenown), Item: ArmyOfRenownRow, isCard: true},
        {
            key: 'Regiments of Renown',
            data: filterByName(listArmyRegimentsOfRenown(rules, army)),
            Item: RegimentOfRenownRow,
            isCard: true,
        },
    ];
}

function listLoreSections(context, query) {
    return listOptionSections(context, query, ['spellLore', 'prayerLore', 'manifestationLore']);
}

export const ARMY_VIEWS = [
    {value: 'warscrolls', label: 'Warscrolls', listSections: listWarscrollSections},
    {value: 'rules', label: 'Army rules', listSections: listRuleSections},
    {value: 'lores', label: 'Lores', listSections: listLoreSections},
];

/**
 * Returns the sections of one view of an army, or with a `query` the matching parts of every view.
 *
 * @param {ArmyContext} context
 * @param {{view: string, query: string}} selection
 * @returns {ArmySection[]} Without empty sections.
 */
export function listArmySections(context, {view, query}) {
    return ARMY_VIEWS.filter(({value}) => query !== '' || value === view)
        .flatMap(({listSections}) => listSections(context, query))
        .filter((section) => section.data.length > 0);
}
