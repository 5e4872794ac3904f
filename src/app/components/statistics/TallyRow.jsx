import {StyleSheet, View} from 'react-native';
import {FactionEmblem, Row, StackedBar, Text, Touchable} from 'app/components';
import {useFaction} from 'app/hooks';
import {useTextFit} from 'app/hooks/useTextFit';
import {SPACING} from 'app/theme';
import {describeTally, formatTally, formatWinRate} from 'core/statistics';

/** Fits "100%", so that the bars of a card end together. */
const RATE_WIDTH = 56;

function Emblem({factionId}) {
    return <FactionEmblem faction={useFaction(factionId)} width={30} />;
}

/**
 * A card row with a name, its record as text and as a bar, and its win rate.
 *
 * @param {object} props
 * @param {string} props.name
 * @param {import('core/statistics/tally').Tally} props.tally
 * @param {() => void} props.onPress
 * @param {string | null} [props.factionId] Null draws the neutral emblem, and undefined none.
 */
export function TallyRow({name, tally, onPress, factionId}) {
    const {scale} = useTextFit();

    return (
        <Touchable aria-label={`${name}: ${describeTally(tally)}`} onPress={() => onPress()} style={styles.row}>
            {factionId !== undefined && <Emblem factionId={factionId} />}
            <View style={styles.details}>
                <Row>
                    <Text variant="label" numberOfLines={2} style={styles.name}>
                        {name}
                    </Text>
                    <Text variant="caption" color="textSecondary">
                        {formatTally(tally)}
                    </Text>
                </Row>
                <StackedBar
                    height={4}
                    total={tally.gameCount}
                    segments={[
                        {value: tally.winCount, color: 'accent'},
                        {value: tally.drawCount, color: 'textSecondary'},
                    ]}
                />
            </View>
            <Text variant="figureSmall" isProportional align="right" style={{minWidth: RATE_WIDTH * scale}}>
                {formatWinRate(tally)}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingHorizontal: SPACING.card,
        paddingVertical: SPACING.gap,
    },
    details: {flex: 1, gap: 6},
    name: {flex: 1},
});
