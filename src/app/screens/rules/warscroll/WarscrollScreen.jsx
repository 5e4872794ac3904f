import {useMemo} from 'react';
import {Animated} from 'react-native';
import {
    describeSharedWarscroll,
    findProvidingOption,
    findTerrainPoints,
    findUnitOffer,
    listCharacteristics,
    splitWarscrollName,
} from 'core/rules';
import {formatCount, joinDetails} from 'core/text';
import {PendingScreen, Screen, SCROLL_PROPS} from 'app/components';
import {useFaction, useFactionRules} from 'app/hooks';
import {BookmarkButton} from '../shared/BookmarkButton';
import {MissingPageScreen} from '../shared/MissingPageScreen';
import {CompactHeader, ExpandedHeader, HeaderButtons, useScrollOffset} from '../shared/PageHeader';
import {CharacteristicLine} from './Characteristics';
import {WarscrollActions} from './WarscrollActions';
import {WarscrollContent} from './WarscrollContent';

function describeArmyUnit({points, unitSizeMin, isUnique, isLegends}) {
    return joinDetails([
        `${points} pts`,
        formatCount(unitSizeMin, 'model'),
        isUnique && 'Unique',
        isLegends && 'Legends',
    ]);
}

function describeKind(rules, warscroll) {
    switch (warscroll.kind) {
        case 'manifestation':
            return findProvidingOption(rules, warscroll)?.name ?? 'Manifestation';
        case 'terrain':
            return joinDetails([`${findTerrainPoints(rules, warscroll) ?? 0} pts`, 'Faction terrain']);
        default:
            return formatCount(warscroll.modelCount, 'model');
    }
}

function WarscrollPage({rules, warscroll, link, onOpenPage, onOpenCalculator, onOpenList, onBack}) {
    const faction = useFaction(warscroll.factionId);
    const {scrollOffset, scrollProps} = useScrollOffset();
    const offer = useMemo(() => findUnitOffer(rules, link), [rules, link]);
    const {name, epithet} = splitWarscrollName(offer?.armyUnit.name ?? warscroll.name);
    const ownerName = faction.name ?? describeSharedWarscroll(warscroll);

    return (
        <Screen>
            <CompactHeader faction={faction} title={name} scrollOffset={scrollOffset}>
                <CharacteristicLine characteristics={listCharacteristics(warscroll)} />
            </CompactHeader>
            <HeaderButtons onBack={onBack}>
                <BookmarkButton
                    bookmark={{title: warscroll.name, detail: ownerName, factionId: warscroll.factionId, link}}
                />
            </HeaderButtons>
            <Animated.ScrollView {...SCROLL_PROPS} {...scrollProps}>
                <ExpandedHeader
                    faction={faction}
                    overline={ownerName}
                    title={name}
                    epithet={epithet}
                    caption={offer ? describeArmyUnit(offer.armyUnit) : describeKind(rules, warscroll)}
                />
                <WarscrollContent rules={rules} warscroll={warscroll} offer={offer} onOpenPage={onOpenPage} />
            </Animated.ScrollView>
            <WarscrollActions
                factionId={link.factionId}
                warscroll={warscroll}
                offer={offer}
                onOpenCalculator={onOpenCalculator}
                onOpenList={onOpenList}
            />
        </Screen>
    );
}

/**
 * One warscroll in full, with the points and regiment options of the army that it was opened from.
 *
 * @param {object} props
 * @param {import('core/rules/links').WarscrollLink} props.link
 * @param {(link: import('core/rules/bookmarks').PageLink) => void} props.onOpenPage
 * @param {(sides: {attacker?: object, target?: object}) => void} props.onOpenCalculator
 * @param {(listId: string) => void} props.onOpenList
 * @param {() => void} props.onBack
 */
export function WarscrollScreen({link, onBack, ...callbacks}) {
    const rulesQuery = useFactionRules(link.factionId);
    if (!rulesQuery.isSuccess) {
        return <PendingScreen query={rulesQuery} onBack={onBack} />;
    }
    const warscroll = rulesQuery.data?.warscrollsById.get(link.warscrollId);
    if (!warscroll) {
        return <MissingPageScreen link={link} onBack={onBack} />;
    }
    return <WarscrollPage rules={rulesQuery.data} warscroll={warscroll} link={link} onBack={onBack} {...callbacks} />;
}
