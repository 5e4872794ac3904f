import times from 'lodash/times.js';
import {memo} from 'react';
import {View} from 'react-native';
import {Card, Text, Touchable} from 'app/components';
import {TallyRow} from 'app/components/statistics/TallyRow';
import {createThemedStyles, RADII, SPACING, TARGET_SIZE} from 'app/theme';
import {MAX_ROUND_COUNT} from 'core/games';
import {calculatePercentage} from 'core/statistics';
import {formatCount, joinDetails} from 'core/text';

const CELL_SIZE = 32;
const MAX_CELL_TEXT_SCALE = 1.2;

function describeStage({name, gameIds, countsByRound}, gameCount) {
    return [
        `${name}: completed in ${gameIds.length} of ${formatCount(gameCount, 'game')}`,
        ...countsByRound.flatMap((count, index) => (count > 0 ? [`${count} in round ${index + 1}`] : [])),
    ].join(', ');
}

function RoundCell({count, isMode}) {
    const styles = useStyles();

    return (
        <View style={[styles.cell, count > 0 && styles.usedCell, isMode && styles.modeCell]}>
            {count > 0 && (
                <Text
                    variant="badge"
                    color={isMode ? 'onActionFill' : 'accent'}
                    maxFontSizeMultiplier={MAX_CELL_TEXT_SCALE}>
                    {count}
                </Text>
            )}
        </View>
    );
}

function StageRow({card, stage, onOpenGames}) {
    const styles = useStyles();
    const completionCount = stage.gameIds.length;
    const modeCount = Math.max(1, ...stage.countsByRound);

    return (
        <Touchable
            aria-label={describeStage(stage, card.gameCount)}
            disabled={completionCount === 0}
            onPress={() => onOpenGames(`${card.name}: ${stage.name}`, stage.gameIds)}
            style={[styles.row, styles.stageRow]}>
            <View style={styles.label}>
                <Text variant="label">{stage.name}</Text>
                <Text variant="caption" color="textSecondary">
                    {`${calculatePercentage(completionCount, card.gameCount)}% · ${completionCount} of ${card.gameCount}`}
                </Text>
            </View>
            {stage.countsByRound.map((count, index) => (
                <RoundCell key={index} count={count} isMode={count === modeCount} />
            ))}
        </Touchable>
    );
}

/** Explains the cells of `TacticCardFigures`. */
export const TACTIC_CARD_FOOTNOTE =
    'Each square counts the games in which you completed that stage in that round. Your usual round is filled.';

/**
 * One tactic card: the player's record with it, and the rounds in which each stage was completed.
 *
 * @type {React.FC<{
 *     card: import('core/statistics/tacticCards').CardFigures,
 *     onOpenGames: import('../useCountedGames').OpenGames,
 * }>}
 */
export const TacticCardFigures = memo(function TacticCardFiguresContent({card, onOpenGames}) {
    const styles = useStyles();

    return (
        <Card>
            <TallyRow
                name={joinDetails([card.name, card.seasonId])}
                tally={card}
                onPress={() => onOpenGames(card.name, card.gameIds)}
            />
            <View style={styles.table}>
                <View aria-hidden style={styles.row}>
                    <Text variant="overline" color="textTertiary" style={styles.label}>
                        Completed
                    </Text>
                    {times(MAX_ROUND_COUNT, (index) => (
                        <Text key={index} variant="overline" color="textTertiary" align="center" style={styles.round}>
                            {`R${index + 1}`}
                        </Text>
                    ))}
                </View>
                {card.stages.map((stage) => (
                    <StageRow key={stage.name} card={card} stage={stage} onOpenGames={onOpenGames} />
                ))}
            </View>
        </Card>
    );
});

const useStyles = createThemedStyles((colors) => ({
    table: {paddingHorizontal: SPACING.card, paddingTop: 10, paddingBottom: 6},
    row: {flexDirection: 'row', alignItems: 'center', gap: 3},
    stageRow: {minHeight: TARGET_SIZE, paddingVertical: 3},
    label: {flex: 1},
    round: {width: CELL_SIZE},
    cell: {
        width: CELL_SIZE,
        height: CELL_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.badge,
        backgroundColor: colors.background,
    },
    usedCell: {backgroundColor: colors.accentSubtle},
    modeCell: {backgroundColor: colors.actionFill},
}));
