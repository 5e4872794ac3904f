import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet, View} from 'react-native';
import {CardItem, IconButton, Row, StatusBadge, Text} from 'app/components';
import {CaptionWithOwnedCount} from 'app/components/collection/CaptionWithOwnedCount';

/**
 * Something that a list can add. The row opens its rules and the key adds it.
 *
 * @param {object} props
 * @param {string} props.name
 * @param {React.ReactNode} props.detail
 * @param {number} [props.ownedCount] Its models in the collection.
 * @param {number} props.points
 * @param {number} props.excessPoints Positive when adding it exceeds the points limit.
 * @param {string | null | undefined} props.objection
 * @param {boolean} [props.isDiscouraged] Dims the row when its section's heading states the objection.
 * @param {() => void} props.onOpen
 * @param {() => void} props.onAdd
 */
export function ChoiceRow({
    name,
    detail,
    ownedCount = 0,
    points,
    excessPoints,
    objection,
    isDiscouraged = Boolean(objection),
    onOpen,
    onAdd,
}) {
    const isOverLimit = !isDiscouraged && excessPoints > 0;
    const textColor = isDiscouraged ? 'textSecondary' : 'textPrimary';
    return (
        <CardItem
            title={name}
            titleColor={textColor}
            accessibilityHint="Opens its rules"
            onPress={onOpen}
            trailing={
                <Row>
                    {isOverLimit && <StatusBadge label={`${excessPoints} over`} tone="danger" />}
                    <Text variant="figureSmall" color={isOverLimit ? 'danger' : textColor}>
                        {points}
                    </Text>
                </Row>
            }
            action={
                <IconButton
                    icon={Plus}
                    tone={isDiscouraged || isOverLimit ? 'neutral' : 'accent'}
                    accessibilityLabel={`Add ${name}`}
                    onPress={onAdd}
                />
            }>
            <CaptionWithOwnedCount ownedCount={ownedCount}>{detail}</CaptionWithOwnedCount>
            {objection ? (
                <Text variant="caption" color="warning">
                    {objection}
                </Text>
            ) : null}
        </CardItem>
    );
}

/**
 * The points that a list has left, for the header of a picker.
 *
 * @param {{points: number}} props
 */
export function RemainingPoints({points}) {
    const label = points < 0 ? 'over limit' : 'points left';
    return (
        <View accessible role="status" aria-label={`${Math.abs(points)} ${label}`} style={styles.remainingPoints}>
            <Text variant="figure" color={points < 0 ? 'danger' : 'accent'}>
                {Math.abs(points)}
            </Text>
            <Text variant="caption" color="textSecondary">
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    remainingPoints: {alignSelf: 'flex-start', alignItems: 'flex-end', gap: 2, paddingLeft: 8},
});
