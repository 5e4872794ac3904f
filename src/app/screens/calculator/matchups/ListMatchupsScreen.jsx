import {useState} from 'react';
import Grid from 'lucide-react-native/icons/grid-3x3';
import {Button, EmptyState, LoadingState, Notice, Row, Screen, ScreenContent, ScreenHeader} from 'app/components';
import {ListPickerSheet} from 'app/components/lists/ListPickerSheet';
import {useSummaries} from 'app/hooks';
import {useListCombatants} from '../useListCombatants';
import {ListSelector} from './ListSelector';
import {MatchupsView} from './MatchupsView';

const LABELS_BY_SIDE = {own: 'Your list', opposing: 'Their list'};

function ListMatchups({ownSummary, opposingSummary, header, onOpenOdds}) {
    const ownArmy = useListCombatants(ownSummary);
    const opposingArmy = useListCombatants(opposingSummary);
    const unavailableArmy = [ownArmy, opposingArmy].find(({isError, isPending}) => isError || isPending);

    if (unavailableArmy) {
        return (
            <ScreenContent hasBottomInset>
                {header}
                {unavailableArmy.isError ? (
                    <Notice
                        tone="danger"
                        title="A list couldn’t be read"
                        detail="Nothing was deleted."
                        actionLabel="Retry"
                        onAction={unavailableArmy.refetch}
                    />
                ) : (
                    <LoadingState />
                )}
            </ScreenContent>
        );
    }
    return (
        <MatchupsView
            header={header}
            ownCombatants={ownArmy.combatants}
            opposingCombatants={opposingArmy.combatants}
            onOpenOdds={onOpenOdds}
        />
    );
}

function MatchupsPrompt({header, title, actionLabel, onAction}) {
    return (
        <ScreenContent hasBottomInset>
            {header}
            <EmptyState
                icon={Grid}
                title={title}
                message="See what each of your units does to each of theirs, and what comes back.">
                <Button label={actionLabel} onPress={onAction} />
            </EmptyState>
        </ScreenContent>
    );
}

/**
 * The matchups of two saved lists.
 *
 * @param {object} props
 * @param {string} [props.listId] The player's list. The default is the one edited last.
 * @param {(request: import('core/damage/setup').OddsRequest) => void} props.onOpenOdds
 * @param {() => void} props.onOpenLists
 * @param {() => void} props.onBack
 */
export function ListMatchupsScreen({listId, onOpenOdds, onOpenLists, onBack}) {
    const summaries = useSummaries('list');
    const [listIds, setListIds] = useState({own: listId ?? summaries.find(({conflictOf}) => !conflictOf)?.id});
    const [pickedSide, setPickedSide] = useState(null);
    const ownSummary = summaries.find(({id}) => id === listIds.own);
    const opposingSummary = summaries.find(({id}) => id === listIds.opposing);

    const selectors = (
        <Row>
            <ListSelector label={LABELS_BY_SIDE.own} summary={ownSummary} onPress={() => setPickedSide('own')} />
            <ListSelector
                label={LABELS_BY_SIDE.opposing}
                summary={opposingSummary}
                onPress={() => setPickedSide('opposing')}
            />
        </Row>
    );

    function renderContent() {
        if (summaries.length === 0) {
            return <MatchupsPrompt title="No lists to compare" actionLabel="Go to Lists" onAction={onOpenLists} />;
        }
        if (!ownSummary || !opposingSummary) {
            const side = ownSummary ? 'opposing' : 'own';
            return (
                <MatchupsPrompt
                    header={selectors}
                    title="Army against army"
                    actionLabel={`Choose ${LABELS_BY_SIDE[side].toLowerCase()}`}
                    onAction={() => setPickedSide(side)}
                />
            );
        }
        return (
            <ListMatchups
                header={selectors}
                ownSummary={ownSummary}
                opposingSummary={opposingSummary}
                onOpenOdds={onOpenOdds}
            />
        );
    }

    return (
        <Screen>
            <ScreenHeader title="Matchups" onBack={onBack} />
            {renderContent()}
            {pickedSide !== null && (
                <ListPickerSheet
                    title={LABELS_BY_SIDE[pickedSide]}
                    selectedId={listIds[pickedSide]}
                    onSelect={({id}) => setListIds({...listIds, [pickedSide]: id})}
                    onClose={() => setPickedSide(null)}
                />
            )}
        </Screen>
    );
}
