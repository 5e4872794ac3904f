import Check from 'lucide-react-native/icons/check';
import {getPointsReview, markListReviewed, validateList} from 'core/armyLists';
import {formatCount} from 'core/text';
import {
    Button,
    Card,
    EmptyState,
    Notice,
    Screen,
    ScreenContent,
    ScreenFooter,
    ScreenHeader,
    Section,
    showToast,
} from 'app/components';
import {ListRow} from 'app/components/lists/ListRow';
import {useRecordActions, useSummaries} from 'app/hooks';
import {ListLoader} from '../ListLoader';
import {ViolationNotice} from '../RuleNotices';
import {ReviewItemRow} from './ReviewItemRow';
import {ReviewSummaryCard} from './ReviewSummaryCard';

const MAX_NEXT_LIST_COUNT = 3;

function ItemSection({items, ...headerProps}) {
    if (items.length === 0) {
        return null;
    }
    return (
        <Section {...headerProps}>
            <Card>
                {items.map((item, index) => (
                    <ReviewItemRow key={index} item={item} />
                ))}
            </Card>
        </Section>
    );
}

function ReviewSections({review: {newViolations, changedItems, removedItems, renamedItems, unchangedUnitCount}}) {
    if ([newViolations, changedItems, removedItems, renamedItems].every((items) => items.length === 0)) {
        return <Notice title="Your edits have replaced everything that changed" />;
    }
    // A removed unit has a section of its own.
    const otherViolations = newViolations.filter(({code}) => code !== 'removedUnit');
    return (
        <>
            {otherViolations.length > 0 && (
                <Section title="New problems" color="danger">
                    {otherViolations.map((violation) => (
                        <ViolationNotice key={violation.key} violation={violation} />
                    ))}
                </Section>
            )}
            <ItemSection
                title="Points changes"
                caption={`${formatCount(unchangedUnitCount, 'unit')} unchanged`}
                items={changedItems}
            />
            <ItemSection title="Gone from the rules" color="warning" caption="Kept in your list" items={removedItems} />
            <ItemSection title="Renamed" items={renamedItems} />
        </>
    );
}

function PointsReview({listId, resolvedList, onClose, onEditList, onReviewList, onAccepted}) {
    const {editRecord} = useRecordActions();
    const nextLists = useSummaries('list').filter(
        ({id, needsReview, conflictOf}) => needsReview && !conflictOf && id !== listId,
    );
    const violations = validateList(resolvedList);
    const review = getPointsReview(resolvedList, violations);

    function acceptReview() {
        editRecord(listId, (list) => markListReviewed(list, resolvedList.factionRules));
        showToast(`${resolvedList.list.name} ${resolvedList.army ? 'is up to date' : 'keeps its last known points'}`);
        onAccepted(nextLists[0]?.id);
    }

    return (
        <Screen>
            <ScreenHeader title="What changed" onClose={onClose} />
            <ScreenContent>
                {review ? (
                    <>
                        <ReviewSummaryCard
                            resolvedList={resolvedList}
                            violations={violations}
                            previousTotalPoints={review.previousTotalPoints}
                        />
                        <ReviewSections review={review} />
                    </>
                ) : (
                    <EmptyState
                        icon={Check}
                        tone="success"
                        title="Nothing to review"
                        message="This list uses the latest points."
                    />
                )}
                {nextLists.length > 0 && (
                    <Section title="Next to review" caption={formatCount(nextLists.length, 'list')}>
                        <Card>
                            {nextLists.slice(0, MAX_NEXT_LIST_COUNT).map((summary) => (
                                <ListRow key={summary.id} summary={summary} onPress={({id}) => onReviewList(id)} />
                            ))}
                        </Card>
                    </Section>
                )}
            </ScreenContent>
            <ScreenFooter>
                <Button label="Edit list" variant="secondary" flex={4} onPress={onEditList} />
                {review && (
                    <Button
                        label={resolvedList.army ? 'Accept new points' : 'Keep as it is'}
                        icon={Check}
                        flex={7}
                        onPress={acceptReview}
                    />
                )}
            </ScreenFooter>
        </Screen>
    );
}

/**
 * Shows what new rules changed in a list, until the player accepts it.
 *
 * @param {object} props
 * @param {string} props.listId
 * @param {() => void} props.onClose
 * @param {() => void} props.onEditList
 * @param {(listId: string) => void} props.onReviewList
 * @param {(nextListId: string | undefined) => void} props.onAccepted
 */
export function PointsReviewScreen(props) {
    return (
        <ListLoader listId={props.listId} onBack={props.onClose}>
            {(record, resolvedList) => <PointsReview {...props} resolvedList={resolvedList} />}
        </ListLoader>
    );
}
