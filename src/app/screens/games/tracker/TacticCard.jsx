import isEqual from 'lodash/isEqual.js';
import sumBy from 'lodash/sumBy.js';
import Plus from 'lucide-react-native/icons/plus';
import {memo} from 'react';
import {View} from 'react-native';
import {Button, Row, Text, Touchable} from 'app/components';
import {useTextFit} from 'app/hooks/useTextFit';
import {createThemedStyles} from 'app/theme';
import {getTacticRules, listCardStages} from 'core/games';
import {POSSESSIVES} from '../sideWords';
import {StageMark} from './StageMark';

/** In a narrow layout, three whole names would run together. */
const SHORT_STAGE_NAME_LENGTH = 3;

const LABEL_COLORS_BY_STATUS = {
    achieved: 'textSecondary',
    failed: 'danger',
    available: 'accent',
    unavailable: 'textTertiary',
};

function StageTrackContent({stages, pointsPerTactic}) {
    const styles = useStyles();
    const {isNarrow} = useTextFit();

    return (
        <View style={styles.stages}>
            {stages.map(({stage, status}, index) => (
                <View key={stage} style={[styles.stage, index === stages.length - 1 && styles.lastStage]}>
                    <Row gap={0}>
                        <View style={[styles.gap, index > 0 && styles.connector]} />
                        <StageMark status={status} points={pointsPerTactic} />
                        <View style={[styles.gap, index < stages.length - 1 && styles.connector]} />
                    </Row>
                    <Text variant="micro" color={LABEL_COLORS_BY_STATUS[status]} align="center" numberOfLines={1}>
                        {isNarrow ? stage.slice(0, SHORT_STAGE_NAME_LENGTH) : stage}
                    </Text>
                </View>
            ))}
        </View>
    );
}

/** Compares by value, because `stages` is derived again after every event. */
const StageTrack = memo(StageTrackContent, isEqual);

/**
 * A card's stages, which open its picker, or "Choose card" in an empty slot.
 *
 * @param {{tracker: import('./useTracker').Tracker, slot: import('core/games/tactics').TacticSlot}} props
 */
export function TacticCard({tracker: {state, openSheet}, slot}) {
    const styles = useStyles();
    const {side, slotIndex} = slot;
    const card = state.game.armies[side].cards[slotIndex];

    if (!card) {
        return (
            <Button
                label="Choose card"
                accessibilityLabel={`${POSSESSIVES[side]} card ${slotIndex + 1}: Choose card`}
                variant="text"
                icon={Plus}
                onPress={() => openSheet('cardChoice', {side})}
                style={styles.emptySlot}
            />
        );
    }

    const stages = listCardStages(state, slot);
    const points = sumBy(stages, 'points');
    return (
        <Touchable
            aria-label={`${POSSESSIVES[side]} card ${card.name}: ${stages.map(({stage, status}) => `${stage} ${status}`).join(', ')}`}
            onPress={() => openSheet('cardTactic', {slot})}
            style={styles.card}>
            <Row gap={4} style={styles.heading}>
                <Text variant="label" numberOfLines={1} style={styles.name}>
                    {card.name}
                </Text>
                <Text variant="label" color={points > 0 ? 'success' : 'textTertiary'}>
                    {points}
                </Text>
            </Row>
            <StageTrack stages={stages} pointsPerTactic={getTacticRules(state.game).pointsPerTactic} />
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    emptySlot: {flexGrow: 1},
    card: {flexGrow: 1, justifyContent: 'space-evenly', padding: 4},
    heading: {paddingHorizontal: 6},
    name: {flex: 1},
    stages: {flexDirection: 'row'},
    stage: {flexGrow: 1},
    lastStage: {flexShrink: 1},
    gap: {flex: 1, height: 1},
    connector: {backgroundColor: colors.borderStrong},
}));
