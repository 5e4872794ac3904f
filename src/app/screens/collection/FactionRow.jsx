import isEqual from 'lodash/isEqual.js';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {FactionEmblem, Icon, Row, Span, StackedBar, Text, Touchable} from 'app/components';
import {useFaction} from 'app/hooks';
import {SPACING} from 'app/theme';
import {listStageSegments} from './stageAppearances';

/**
 * A faction's progress. With `onToggle`, a tap shows or hides its items.
 *
 * @type {React.FC<Omit<import('core/collection/progress').FactionGroup, 'items'>
 *     & {isExpanded: boolean, onToggle?: (factionId: string) => void}>}
 */
export const FactionRow = memo(function FactionRowContent({factionId, factionName, progress, isExpanded, onToggle}) {
    const faction = useFaction(factionId);
    const name = faction.name ?? factionName;
    const battleReadyCount = progress.modelCountsByStage.battleReady;
    const Container = onToggle ? Touchable : View;
    const containerProps = onToggle
        ? {'aria-expanded': isExpanded, onPress: () => onToggle(factionId)}
        : {accessible: true, role: 'heading'};

    return (
        <Container
            aria-label={`${name}, ${battleReadyCount} of ${progress.modelCount} battle-ready`}
            style={styles.row}
            {...containerProps}>
            <FactionEmblem faction={faction} width={38} />
            <View style={styles.content}>
                <Row>
                    <Text variant="strong" numberOfLines={2} style={styles.name}>
                        {name}
                    </Text>
                    <Text variant="label">
                        {battleReadyCount}
                        <Span color="textSecondary"> / {progress.modelCount}</Span>
                    </Text>
                </Row>
                <StackedBar segments={listStageSegments(progress)} />
            </View>
            {onToggle && <Icon source={isExpanded ? ChevronUp : ChevronDown} size={18} color="textTertiary" />}
        </Container>
    );
}, isEqual);

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.card, padding: SPACING.card},
    content: {flex: 1, gap: SPACING.gap},
    name: {flex: 1},
});
