import times from 'lodash/times.js';
import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {createThemedStyles, RADII, SPACING} from 'app/theme';
import {Card} from '../cards/Card';

const SKELETON_DELAY_MS = 200;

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

    return (
        <Card accessible role="progressbar" aria-label="Loading" style={[!isVisible && styles.hidden, style]}>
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
    hidden: {opacity: 0},
    row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.card, padding: SPACING.card},
    lines: {flex: 1, gap: SPACING.gap},
    block: {borderRadius: RADII.badge, backgroundColor: colors.surfaceRaised},
    emblem: {width: 32, height: 36},
    title: {width: '60%', height: 14},
    detail: {width: '35%', height: 10},
}));
