import sortBy from 'lodash/sortBy.js';
import {useState} from 'react';
import {listAcceptingLeaders, summarizeRegimentOptions} from 'core/rules';
import {formatCount, joinDetails} from 'core/text';
import {BottomSheet, Card, CardItem, Section, Text} from 'app/components';
import {PageLinks} from '../shared/PageLinks';

function sortUnits(units) {
    return sortBy(units, ['isLegends', 'name']);
}

function UnitGroupSection({title, groups, onSelect}) {
    return (
        groups.length > 0 && (
            <Section title={title}>
                <Card>
                    {groups.map((group, index) => (
                        <CardItem
                            key={index}
                            title={group.label}
                            hasChevron
                            onPress={() => onSelect({...group, title})}>
                            {!group.units.every((unit) => group.label.includes(unit.name)) && (
                                <Text variant="caption" color="textSecondary" numberOfLines={2}>
                                    {joinDetails(sortUnits(group.units).map((unit) => unit.name))}
                                </Text>
                            )}
                        </CardItem>
                    ))}
                </Card>
            </Section>
        )
    );
}

/**
 * The units that a leader accepts, and the leaders that accept a unit. A tap on a line lists its warscrolls.
 *
 * @param {object} props
 * @param {import('core/rules/factionRules').FactionRules} props.rules
 * @param {NonNullable<ReturnType<typeof import('core/rules').findUnitOffer>>} props.offer
 * @param {(link: import('core/rules/bookmarks').PageLink) => void} props.onOpenPage
 */
export function RegimentOptions({rules, offer: {army, armyUnit}, onOpenPage}) {
    const [openGroup, setOpenGroup] = useState(null);
    const memberGroups = armyUnit.regimentOptions
        ? summarizeRegimentOptions(rules, army, armyUnit.regimentOptions)
        : [];
    const leaders = listAcceptingLeaders(army, armyUnit.id);
    const leaderLabel = leaders.length === 1 ? leaders[0].name : formatCount(leaders.length, 'leader');

    function createPage({id, name, points, isLegends, warscrollId}) {
        return {
            title: name,
            detail: joinDetails([`${points} pts`, isLegends && 'Legends']),
            link: {type: 'warscroll', factionId: rules.faction.id, warscrollId, armyId: army.id, armyUnitId: id},
        };
    }

    return (
        <>
            <UnitGroupSection title="Regiment options" groups={memberGroups} onSelect={setOpenGroup} />
            {leaders.length > 0 && (
                <UnitGroupSection
                    title="Can join"
                    groups={[{label: leaderLabel, units: leaders}]}
                    onSelect={setOpenGroup}
                />
            )}
            {openGroup && (
                <BottomSheet title={openGroup.title} subtitle={openGroup.label} onClose={() => setOpenGroup(null)}>
                    <PageLinks pages={sortUnits(openGroup.units).map(createPage)} onOpenPage={onOpenPage} />
                </BottomSheet>
            )}
        </>
    );
}
