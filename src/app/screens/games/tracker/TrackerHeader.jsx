import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button, IconButton, Row, Text, Touchable} from 'app/components';
import {RoundDiamonds} from 'app/components/games/RoundDiamonds';
import {useCurrentTime} from 'app/hooks/useCurrentTime';
import {SPACING, TARGET_SIZE} from 'app/theme';
import {formatElapsedTime} from 'core/games';

const CLOCK_INTERVAL_MS = 10000;

function ElapsedTime({startedAt}) {
    const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);

    return (
        <Text variant="micro" color="textTertiary">
            {formatElapsedTime(startedAt, currentTime)}
        </Text>
    );
}

/**
 * The round and the elapsed time, between Leave and End game.
 *
 * @param {object} props
 * @param {number} props.currentRound
 * @param {number} props.roundCount
 * @param {string} props.startedAt
 * @param {() => void} props.onBack
 * @param {() => void} props.onPressRound
 * @param {() => void} props.onEndGame
 */
export const TrackerHeader = memo(function TrackerHeaderContent({
    currentRound,
    roundCount,
    startedAt,
    onBack,
    onPressRound,
    onEndGame,
}) {
    const insets = useSafeAreaInsets();

    return (
        <Row gap={0} style={[styles.header, {marginTop: insets.top}]}>
            <View style={styles.start}>
                <IconButton
                    icon={ChevronDown}
                    color="textPrimary"
                    accessibilityLabel="Leave the tracker"
                    onPress={onBack}
                />
            </View>
            <Touchable
                aria-label={`Round ${currentRound} of ${roundCount}`}
                accessibilityHint="Changes the round or the set-up"
                onPress={onPressRound}
                style={styles.round}>
                <Row gap={6} style={styles.titleRow}>
                    <Text variant="title">Round {currentRound}</Text>
                    <Text variant="caption" color="textTertiary">
                        of {roundCount}
                    </Text>
                </Row>
                <Row>
                    <RoundDiamonds roundCount={roundCount} currentRound={currentRound} />
                    <ElapsedTime startedAt={startedAt} />
                </Row>
            </Touchable>
            <View style={styles.end}>
                <Button label="End game" variant="text" onPress={onEndGame} />
            </View>
        </Row>
    );
});

const styles = StyleSheet.create({
    header: {minHeight: 56, paddingLeft: 4, paddingRight: SPACING.gap},
    start: {flexGrow: 1, flexShrink: 20, flexBasis: 80, minWidth: TARGET_SIZE},
    round: {alignItems: 'center', paddingBottom: 6},
    titleRow: {alignItems: 'baseline'},
    end: {flexGrow: 1, flexShrink: 0, maxWidth: '32%', alignItems: 'flex-end'},
});
