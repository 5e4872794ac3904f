import times from 'lodash/times.js';
import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {createThemedStyles, RADII, SPACING} from 'app/theme';
import {Card} from '../cards/Card';

const SKELETON_DELAY_MS = 200;
const EMBLEM_HEIGHT = 36;
const ROW_HEIGHT = EMBLEM_HEIGHT + 2 * SPACING.card;
const ACCESSIBILITY_PROPS = {accessible: true, role: 'progressbar', 'aria-label': 'Loading'};

/**
 * A skeleton of card rows. It stays blank at first, so that a fast load does not flash.
 *
 * @param {{rowCount?: number, style?: object}} props
 */
export function LoadingState({rowCount = 5, style}) {
    const styles = useStyles();
    const [isVisible, setIsVisible] = useState(false);

    useEffect(() => {
        const timer = setTimeout(() => setIsVisible(true), SKELETON_DELAY_MS);
        return () => clearTimeout(timer);
    }, []);

    if (!isVisible) {
        const borderCount = rowCount + 1;
        return <View {...ACCESSIBILITY_PROPS} style={[{height: rowCount * ROW_HEIGHT + borderCount}, style]} />;
    }
    return (
        <Card {...ACCESSIBILITY_PROPS} style={style}>
            {times(rowCount, (index) => (
                <View key={index} style={styles.row}>
                    <View style={[styles.block, styles.emblem]} />
                    <View style={styles.lines}>
                        <View style={[styles.block, styles.title]} />
                        <View style={[styles.block, styles.detail]} />
                    </View>
                </View>
            ))}
        </Card>
    );
}

const useStyles = createThemedStyles((colors) => ({
    row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.card, padding: SPACING.card},
    lines: {flex: 1, gap: SPACING.gap},
    block: {borderRadius: RADII.badge, backgroundColor: colors.surfaceRaised},
    emblem: {width: 32, height: EMBLEM_HEIGHT},
    title: {width: '60%', height: 14},
    detail: {width: '35%', height: 10},
}));
