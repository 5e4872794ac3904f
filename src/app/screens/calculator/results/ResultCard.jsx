import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Dices from 'lucide-react-native/icons/dices';
import {Card, LoadingState, OutlinedEmblem, Text} from 'app/components';
import {DistributionChart} from './DistributionChart';
import {ResultFigures} from './ResultFigures';
import {NOTICES_BY_ERROR_CODE} from './resultTexts';

function NoResult({title, detail, tone}) {
    return (
        <Card isPadded accessible role={tone === 'danger' ? 'alert' : 'status'} style={styles.noResult}>
            <OutlinedEmblem icon={Dices} tone={tone} width={64} />
            <Text variant="heading" align="center">
                {title}
            </Text>
            <Text color="textSecondary" align="center">
                {detail}
            </Text>
        </Card>
    );
}

/**
 * The mean damage, the casualties and the distribution, or the reason that there are none.
 *
 * @type {React.FC<{analysis: import('core/damage/analysis').Analysis, isLoading: boolean, targetName?: string}>}
 */
export const ResultCard = memo(function ResultCardContent({analysis: {odds, errorCode}, isLoading, targetName}) {
    if (!odds) {
        return isLoading ? <LoadingState /> : <NoResult {...NOTICES_BY_ERROR_CODE[errorCode]} />;
    }

    return (
        <Card isPadded style={styles.card}>
            <ResultFigures odds={odds} />
            <DistributionChart odds={odds} targetName={targetName} />
        </Card>
    );
});

const styles = StyleSheet.create({
    card: {gap: 6, paddingTop: 4, paddingBottom: 10},
    // As high as a result, so that the controls below keep their position.
    noResult: {minHeight: 298, alignItems: 'center', justifyContent: 'center'},
});
