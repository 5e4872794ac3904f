import times from 'lodash/times.js';
import {View} from 'react-native';
import {Diamond, Row, Text, Touchable} from 'app/components';
import {ResultMarker} from 'app/components/games/ResultMarker';
import {createThemedStyles} from 'app/theme';
import {describeRecentGames, RECENT_GAME_COUNT} from 'core/statistics';

/**
 * Recent results as pennants that hang from a line, the latest on the right.
 *
 * @param {{games: import('core/statistics/selection').CountedGame[], onPress: () => void}} props
 */
export function FormStrip({games, onPress}) {
    const styles = useStyles();
    const caption = describeRecentGames(games.length);

    return (
        <Touchable
            aria-label={`${caption}, oldest first: ${games.map(({result}) => result).join(', ')}`}
            onPress={() => onPress()}>
            <View style={styles.markers}>
                {times(RECENT_GAME_COUNT - games.length, (index) => (
                    <View key={index} style={styles.emptySlot}>
                        <Diamond size={8} color="borderStrong" isOutlined />
                    </View>
                ))}
                {games.map(({id, result}) => (
                    <ResultMarker key={id} result={result} />
                ))}
            </View>
            <Row style={styles.captions}>
                <Text variant="overline" color="textTertiary">
                    {caption}
                </Text>
                <Text variant="overline" color="textTertiary">
                    Latest
                </Text>
            </Row>
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    markers: {
        flexDirection: 'row',
        justifyContent: 'space-between',
        paddingHorizontal: 4,
        borderTopWidth: 2,
        borderColor: colors.accent,
    },
    emptySlot: {width: 24, height: 25, alignItems: 'center', justifyContent: 'center'},
    captions: {justifyContent: 'space-between', paddingHorizontal: 4, paddingVertical: 6},
}));
