import sumBy from 'lodash/sumBy.js';
import {StyleSheet, View} from 'react-native';
import {CircularProgress} from 'react-native-circular-progress';
import {useTheme} from 'app/theme';
import {listStageSegments} from './stageAppearances';

const RING_SIZE = 148;
const BATTLE_READY_STROKE_WIDTH = 13;
const STROKE_WIDTH = 7;
const GAP_DEGREES = 3;
const MIN_SWEEP_DEGREES = 1;

function layOutArcs(progress) {
    const segments = listStageSegments(progress);
    const gapDegrees = segments.length > 1 ? GAP_DEGREES : 0;
    const degreesPerModel = (360 - gapDegrees * segments.length) / progress.modelCount;
    return segments.map((segment, index) => ({
        ...segment,
        startDegrees: degreesPerModel * sumBy(segments.slice(0, index), 'value') + gapDegrees * index,
        sweepDegrees: Math.max(degreesPerModel * segment.value, MIN_SWEEP_DEGREES),
    }));
}

/**
 * A ring around `children` with an arc for each stage. It is decorative: text beside it must give the figures.
 *
 * @param {{progress: import('core/collection/progress').Progress, children: React.ReactNode}} props
 */
export function StageRing({progress, children}) {
    const {colors} = useTheme();
    return (
        <View style={styles.ring}>
            {layOutArcs(progress).map(({stage, color, startDegrees, sweepDegrees}) => (
                <CircularProgress
                    key={stage}
                    size={RING_SIZE}
                    width={stage === 'battleReady' ? BATTLE_READY_STROKE_WIDTH : STROKE_WIDTH}
                    // Gives arcs of both widths the same radius.
                    backgroundWidth={BATTLE_READY_STROKE_WIDTH}
                    rotation={startDegrees}
                    arcSweepAngle={sweepDegrees}
                    fill={100}
                    tintColor={colors[color]}
                    style={styles.arc}
                />
            ))}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    ring: {width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center'},
    arc: {position: 'absolute', top: 0, left: 0},
});
