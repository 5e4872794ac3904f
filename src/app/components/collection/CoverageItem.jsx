import Paintbrush from 'lucide-react-native/icons/paintbrush';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {calculateListCoverage} from 'core/collection';
import {joinDetails} from 'core/text';
import {CardItem, StackedBar} from 'app/components';
import {PremiumBadge} from 'app/components/premium/PremiumBadge';
import {useCollectionItems, useOwnershipLookup} from 'app/hooks/useCollection';
import {useRequirePremium} from 'app/hooks/usePremium';
import {CoverageSheet} from './CoverageSheet';

function describeCoverage({requiredCount, battleReadyCount, missingCount}) {
    return joinDetails([
        `${battleReadyCount} of ${requiredCount} battle-ready`,
        missingCount > 0 && `${missingCount}\u00A0missing`,
    ]);
}

/**
 * A card row that compares a list with the collection, and opens the details.
 *
 * @param {{resolvedList: import('core/armyLists/resolveList').ResolvedList}} props
 */
export function CoverageItem({resolvedList}) {
    const items = useCollectionItems();
    const requirePremium = useRequirePremium();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const getOwnership = useOwnershipLookup(resolvedList.factionRules);
    const coverage = calculateListCoverage(resolvedList, getOwnership);
    const openSheet = () => setIsSheetOpen(true);

    return (
        <>
            {items.length > 0 ? (
                <CardItem
                    icon={Paintbrush}
                    title="Collection"
                    detail={describeCoverage(coverage)}
                    hasChevron
                    onPress={openSheet}>
                    <StackedBar
                        segments={[
                            {value: coverage.battleReadyCount, color: 'stageBattleReady'},
                            {value: coverage.unfinishedCount, color: 'stageAssembled'},
                        ]}
                        total={coverage.requiredCount}
                        height={4}
                        style={styles.bar}
                    />
                </CardItem>
            ) : (
                <CardItem
                    icon={Paintbrush}
                    title="Collection"
                    detail="See what’s left to buy and paint"
                    trailing={<PremiumBadge />}
                    hasChevron
                    onPress={() => requirePremium(openSheet)}
                />
            )}
            {isSheetOpen && (
                <CoverageSheet resolvedList={resolvedList} coverage={coverage} onClose={() => setIsSheetOpen(false)} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    bar: {marginVertical: 3},
});
