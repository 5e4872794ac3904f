import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Share from 'lucide-react-native/icons/share';
import {StyleSheet} from 'react-native';
import {joinDetails} from 'core/text';
import {FactionHeader, IconButton, Row, Text, Touchable} from 'app/components';
import {useFaction} from 'app/hooks';
import {TARGET_SIZE} from 'app/theme';

/**
 * The faction's banner with the list's name. A tap on the name opens the list's settings.
 *
 * @param {object} props
 * @param {import('core/armyLists/resolveList').ResolvedList} props.resolvedList
 * @param {() => void} props.onBack
 * @param {() => void} props.onEditSettings
 * @param {() => void} props.onShare
 * @param {() => void} props.onOpenMenu
 */
export function EditorHeader({resolvedList, onBack, onEditSettings, onShare, onOpenMenu}) {
    const {list, factionName, armyOfRenownName} = resolvedList;
    return (
        <FactionHeader faction={useFaction(list.factionId)}>
            <Row gap={0} style={styles.row}>
                <IconButton icon={ChevronLeft} color="onFaction" accessibilityLabel="Back" onPress={onBack} />
                <Touchable
                    accessibilityHint="Opens the list’s settings"
                    onPress={() => onEditSettings()}
                    style={styles.titles}>
                    <Text variant="title" color="onFaction" numberOfLines={1}>
                        {list.name}
                    </Text>
                    <Text variant="caption" color="onFaction" numberOfLines={1}>
                        {joinDetails([armyOfRenownName ?? factionName, list.seasonId])}
                    </Text>
                </Touchable>
                <IconButton icon={Share} color="onFaction" accessibilityLabel="Share list" onPress={onShare} />
                <IconButton
                    icon={EllipsisVertical}
                    color="onFaction"
                    accessibilityLabel="List actions"
                    onPress={onOpenMenu}
                />
            </Row>
        </FactionHeader>
    );
}

const styles = StyleSheet.create({
    row: {paddingHorizontal: 4, paddingBottom: 10},
    titles: {flex: 1, minHeight: TARGET_SIZE},
});
