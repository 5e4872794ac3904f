import {View} from 'react-native';
import {BadgeRow, Card, StatusBadge, Text} from 'app/components';
import {createThemedStyles, SPACING} from 'app/theme';
import {getSideName, getTacticRules, previewTurnOrder, SIDES} from 'core/games';

function describeInitiative({seizingSide, isDoubleTurn}) {
    if (seizingSide) {
        return {label: 'Seizes initiative', tone: 'warning'};
    }
    return isDoubleTurn ? {label: 'Free double turn', tone: 'success'} : {label: 'No double turn', tone: 'neutral'};
}

function Consequence({label, text, color}) {
    return (
        <View accessible role="group" aria-label={`${label}: ${text}`} style={useStyles().cell}>
            <Text variant="overline" color="textTertiary">
                {label}
            </Text>
            <Text variant="strong" color={color} numberOfLines={1}>
                {text}
            </Text>
        </View>
    );
}

/**
 * The two turn orders side by side, with what each costs in tactics, the underdog and command points.
 *
 * @param {{state: import('core/games/state').GameState, round: number, prioritySide: import('core/games/sides').Side}} props
 */
export function TurnOrderComparison({state, round, prioritySide}) {
    const styles = useStyles();
    const {game} = state;

    function renderOption(firstSide) {
        const preview = previewTurnOrder(state, {round, prioritySide, firstSide});
        const {underdog, commandPoints, forfeitedTacticCount} = preview;
        const forfeitedPoints = forfeitedTacticCount * getTacticRules(game).pointsPerTactic;

        return (
            <Card key={firstSide} style={[styles.option, preview.seizingSide && styles.seizing]}>
                <View style={styles.heading}>
                    <Text variant="heading" numberOfLines={1}>
                        {firstSide === 'me' ? 'If you start' : 'If they start'}
                    </Text>
                    {round > 1 && (
                        <BadgeRow>
                            <StatusBadge {...describeInitiative(preview)} />
                        </BadgeRow>
                    )}
                </View>
                {round > 1 && (
                    <Consequence
                        label="Tactics lost"
                        text={
                            forfeitedTacticCount > 0 ? `${forfeitedTacticCount}, worth ${forfeitedPoints} VP` : 'None'
                        }
                        color={forfeitedTacticCount > 0 ? 'warning' : 'textPrimary'}
                    />
                )}
                {round > 1 && <Consequence label="Underdog" text={underdog ? getSideName(game, underdog) : 'Nobody'} />}
                <Consequence label="Command points" text={`You ${commandPoints.me} · Them ${commandPoints.opponent}`} />
            </Card>
        );
    }

    return <View style={styles.options}>{SIDES.map(renderOption)}</View>;
}

const useStyles = createThemedStyles((colors) => ({
    options: {flexDirection: 'row', gap: SPACING.gap, marginTop: 4},
    option: {flex: 1},
    seizing: {borderColor: colors.warning},
    heading: {gap: 6, padding: 10},
    cell: {gap: 2, paddingHorizontal: 10, paddingVertical: SPACING.gap},
}));
