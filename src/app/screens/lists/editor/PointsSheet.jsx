import {itemizePoints} from 'core/armyLists';
import {formatCount} from 'core/text';
import {BottomSheet, Button, Card, CardItem, Text} from 'app/components';
import {ViolationNotice} from '../RuleNotices';
import {ListFigures} from './ListOverview';

/**
 * The itemised total, under the violations that it does not already show.
 *
 * @param {import('./useListEditor').EditorProps} props
 */
export function PointsSheet({resolvedList, violations, editor}) {
    const {list, totalPoints, remainingPoints} = resolvedList;
    const isOverLimit = remainingPoints < 0;

    return (
        <BottomSheet
            title="Summary"
            subtitle={list.name}
            onClose={editor.closeSheet}
            footer={
                <>
                    <Button
                        label="Change limit"
                        variant="secondary"
                        flex={1}
                        onPress={() => editor.runAction({kind: 'editSettings'})}
                    />
                    <Button label="Done" flex={1} onPress={editor.closeSheet} />
                </>
            }>
            {violations
                .filter(({fix}) => fix.kind !== 'showPoints')
                .map((violation) => (
                    <ViolationNotice key={violation.key} violation={violation} onFix={editor.runAction} />
                ))}
            <Card>
                <ListFigures resolvedList={resolvedList} />
            </Card>
            <Card>
                {itemizePoints(resolvedList).map(({id, name, detail, points}) => (
                    <CardItem key={id} title={name} detail={detail} trailing={<Text variant="number">{points}</Text>} />
                ))}
                <CardItem
                    title="Total"
                    titleVariant="heading"
                    detail={`${formatCount(Math.abs(remainingPoints), 'point')} ${isOverLimit ? 'over' : 'left of'} ${list.pointsLimit}`}
                    isHighlighted
                    trailing={
                        <Text variant="figure" color={isOverLimit ? 'danger' : 'textPrimary'}>
                            {totalPoints}
                        </Text>
                    }
                />
            </Card>
        </BottomSheet>
    );
}
