import {useEffect, useRef, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {BannerRod, FactionPanel, getFactionIcon, Icon, Row, Text} from 'app/components';
import {SPACING, useTheme} from 'app/theme';
import {SIDES} from 'core/games';

const PULSE_DURATION_MS = 180;
const PULSE_SCALE = 1.08;

/**
 * A score that pulses when it changes.
 *
 * @param {{score: number, variant: import('app/theme').TextVariant, style?: object}} props
 */
export function ScoreFigure({score, variant, style}) {
    const {isMotionReduced} = useTheme();
    const [scale] = useState(() => new Animated.Value(1));
    const previousScore = useRef(score);

    useEffect(() => {
        if (score !== previousScore.current && !isMotionReduced) {
            const timing = {duration: PULSE_DURATION_MS / 2, useNativeDriver: true};
            Animated.sequence([PULSE_SCALE, 1].map((toValue) => Animated.timing(scale, {...timing, toValue}))).start();
        }
        previousScore.current = score;
    }, [score, scale, isMotionReduced]);

    return (
        <Animated.View style={[style, {transform: [{scale}]}]}>
            <Text variant={variant} color="onFaction" numberOfLines={1} adjustsFontSizeToFit style={styles.figure}>
                {score}
            </Text>
        </Animated.View>
    );
}

/**
 * A side's banner with its name and score. Children go under the score.
 *
 * @param {object} props
 * @param {import('app/components').Heraldry} props.faction
 * @param {string} props.name
 * @param {number} props.score
 * @param {string | null} [props.note] Small text after the name.
 * @param {number} [props.minHeight]
 * @param {React.ReactNode} props.children
 */
export function ScorePanel({faction, name, score, note, minHeight = 168, children}) {
    return (
        <FactionPanel faction={faction} style={[styles.panel, {minHeight}]}>
            <Row gap={5} style={styles.nameRow}>
                <Icon source={getFactionIcon(faction)} size={16} color="onFaction" />
                <Text variant="strong" color="onFaction" numberOfLines={1} style={styles.name}>
                    {name}
                </Text>
                {note ? (
                    <Text variant="micro" color="onFaction" style={styles.note}>
                        {note}
                    </Text>
                ) : null}
            </Row>
            <ScoreFigure score={score} variant="score" style={styles.score} />
            {children}
        </FactionPanel>
    );
}

/**
 * Hangs one panel for each side from a rod.
 *
 * @param {{renderPanel: (side: import('core/games/sides').Side, index: number) => React.ReactNode}} props
 */
export function PanelPair({renderPanel}) {
    return (
        <View>
            <BannerRod style={styles.rod} />
            <View style={styles.pair}>
                {SIDES.map((side, index) => (
                    <View key={side} style={styles.column}>
                        {renderPanel(side, index)}
                    </View>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    rod: {marginHorizontal: 3},
    pair: {flexDirection: 'row', gap: SPACING.gap, paddingHorizontal: SPACING.card},
    column: {flex: 1},
    panel: {flexGrow: 1, paddingTop: 4, paddingBottom: 20, paddingHorizontal: SPACING.gap},
    nameRow: {maxWidth: '94%'},
    name: {flexShrink: 1},
    note: {marginTop: 3},
    score: {maxWidth: '100%', marginTop: -16, marginBottom: -9},
    figure: {paddingHorizontal: 4},
});
