import {StyleSheet, View} from 'react-native';
import {STAGES} from 'core/collection';
import {formatCount} from 'core/text';
import {Diamond, Row, Text} from 'app/components';
import {useTextFit} from 'app/hooks/useTextFit';
import {SPACING} from 'app/theme';
import {STAGE_APPEARANCES} from './stageAppearances';
import {StageRing} from './StageRing';

function LegendRow({stage, modelCount, isNarrow}) {
    const {label, color} = STAGE_APPEARANCES[stage];
    const isBattleReady = stage === 'battleReady';
    return (
        <Row accessible aria-label={`${label}: ${formatCount(modelCount, 'miniature')}`}>
            <Diamond size={12} color={color} />
            <Text
                variant={isBattleReady && !isNarrow ? 'label' : 'caption'}
                color={isBattleReady ? 'accent' : 'textSecondary'}
                numberOfLines={1}
                style={styles.stageName}>
                {label}
            </Text>
            <Text variant={isNarrow ? 'label' : 'number'}>{modelCount}</Text>
        </Row>
    );
}

/**
 * The share of the collection that is battle-ready, and the number of models at each stage.
 *
 * @param {{progress: import('core/collection/progress').Progress}} props
 */
export function ProgressOverview({progress}) {
    const {isNarrow} = useTextFit();
    const {battleReadyPercentage, modelCount, modelCountsByStage} = progress;
    return (
        <Row gap={isNarrow ? SPACING.card : 28} style={styles.overview}>
            <StageRing progress={progress}>
                <View
                    accessible
                    role="status"
                    aria-label={`${battleReadyPercentage}% of ${formatCount(modelCount, 'miniature')} battle-ready`}
                    style={styles.centre}>
                    <Text variant={isNarrow ? 'figure' : 'figureLarge'} isProportional>
                        {battleReadyPercentage}
                        <Text variant="figureSmall">%</Text>
                    </Text>
                    <Text variant="caption" color="textSecondary" style={styles.centreLabel}>
                        battle-ready
                    </Text>
                </View>
            </StageRing>
            <View style={[styles.legend, isNarrow && styles.narrowLegend]}>
                {STAGES.map((stage) => (
                    <LegendRow key={stage} isNarrow={isNarrow} stage={stage} modelCount={modelCountsByStage[stage]} />
                ))}
            </View>
        </Row>
    );
}

const styles = StyleSheet.create({
    overview: {paddingHorizontal: 4, paddingVertical: SPACING.gap},
    centre: {alignItems: 'center', marginTop: -10},
    centreLabel: {marginTop: -2},
    legend: {flex: 1, gap: 7},
    narrowLegend: {gap: 2},
    stageName: {flex: 1},
});
