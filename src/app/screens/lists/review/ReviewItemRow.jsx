import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {StyleSheet} from 'react-native';
import {joinDetails} from 'core/text';
import {BadgeRow, CardItem, Row, Span, StatusBadge, Text} from 'app/components';

function PointsChange({previousPoints, points}) {
    const difference = points - previousPoints;
    return (
        <Row>
            <Text variant="caption" color="textTertiary" style={styles.struck}>
                {previousPoints}
            </Text>
            <Text variant="number">{points}</Text>
            {difference > 0 ? (
                <StatusBadge label={`+${difference}`} tone="danger" icon={ArrowUp} />
            ) : (
                <StatusBadge label={`−${-difference}`} tone="success" icon={ArrowDown} />
            )}
        </Row>
    );
}

/**
 * What new rules changed about one unit or option.
 *
 * @param {{item: import('core/armyLists/pointsReview').ReviewItem}} props
 */
export function ReviewItemRow({item: {name, previousName, detail, points, previousPoints, isRemoved}}) {
    const isRepriced = points !== previousPoints;
    const renameText = name !== previousName && `Was ${previousName}`;
    const labelParts = [
        name,
        renameText,
        isRemoved && 'no longer in data',
        isRepriced && `from ${previousPoints} to ${points} points`,
    ];

    return (
        <CardItem
            accessible
            role="group"
            aria-label={labelParts.filter(Boolean).join(', ')}
            title={<Span style={isRemoved && styles.struck}>{name}</Span>}
            titleColor={isRemoved ? 'textTertiary' : 'textPrimary'}
            detail={joinDetails([detail, renameText])}
            trailing={
                isRepriced ? (
                    <PointsChange previousPoints={previousPoints} points={points} />
                ) : (
                    <Text variant="number" color="textTertiary">
                        {points}
                    </Text>
                )
            }>
            {isRemoved && (
                <BadgeRow>
                    <StatusBadge label="No longer in data" tone="warning" />
                </BadgeRow>
            )}
        </CardItem>
    );
}

const styles = StyleSheet.create({
    struck: {textDecorationLine: 'line-through'},
});
