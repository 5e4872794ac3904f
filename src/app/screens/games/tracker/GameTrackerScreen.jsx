import {useCallback} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {RecordLoader, Screen, ScreenContent, StorageNotices} from 'app/components';
import {ConflictNotice} from 'app/components/sync/ConflictNotice';
import {SPACING} from 'app/theme';
import {ForfeitNotice} from '../ForfeitNotice';
import {GameReport} from '../report/GameReportScreen';
import {ActionBar} from './ActionBar';
import {ArmiesView} from './armies/ArmiesView';
import {NextStepButton} from './NextStepButton';
import {PhasesView} from './phases/PhasesView';
import {ScoreColumns} from './ScoreColumns';
import {TrackerSheet} from './sheets/TrackerSheet';
import {TrackerHeader} from './TrackerHeader';
import {TrackerPanels} from './TrackerPanels';
import {useTracker} from './useTracker';
import {useTrackerPosition} from './useTrackerPosition';
import {ViewSwitcher} from './ViewSwitcher';
import {WakeLock} from './WakeLock';

/** On a shorter display, full panels and a fixed phase selector would leave too little room for the controls. */
const MIN_HEIGHT_FOR_FULL_LAYOUT = 740;

function ScoreView({tracker, notices, onEndGame}) {
    return (
        <>
            <ScreenContent contentContainerStyle={styles.content}>
                {notices}
                <ScoreColumns tracker={tracker} />
            </ScreenContent>
            <ActionBar tracker={tracker}>
                <NextStepButton tracker={tracker} onEndGame={onEndGame} />
            </ActionBar>
        </>
    );
}

function GameTracker({record, onBack, onEndGame, onEditSetup, onImportList, ...armyCallbacks}) {
    const tracker = useTracker(record);
    const {openSheet} = tracker;
    const game = record.body;
    const {viewName, position, setViewName, setPosition} = useTrackerPosition(record.id, tracker.state);
    const isCompact = useWindowDimensions().height < MIN_HEIGHT_FOR_FULL_LAYOUT;
    const chooseArmy = (side) => openSheet('armyChoice', {side, onImportList});
    const openRoundSheet = useCallback(() => openSheet('round', {onEditSetup}), [openSheet, onEditSetup]);
    const notices = (
        <>
            <StorageNotices />
            <ConflictNotice record={record} onDiscarded={onBack} />
            <ForfeitNotice state={tracker.state} dispatch={tracker.dispatch} />
        </>
    );

    return (
        <Screen>
            <TrackerHeader
                currentRound={game.currentRound}
                roundCount={game.rounds}
                startedAt={game.startedAt}
                onBack={onBack}
                onPressRound={openRoundSheet}
                onEndGame={onEndGame}
            />
            <TrackerPanels tracker={tracker} isCompact={isCompact} isSummary={viewName !== 'score'} />
            {viewName === 'score' && <ScoreView tracker={tracker} notices={notices} onEndGame={onEndGame} />}
            {viewName === 'phases' && (
                <PhasesView
                    tracker={tracker}
                    notices={notices}
                    position={position}
                    isCompact={isCompact}
                    onChangePosition={setPosition}
                    onChooseArmy={chooseArmy}
                    onEndGame={onEndGame}
                />
            )}
            {viewName === 'armies' && (
                <ArmiesView tracker={tracker} notices={notices} onChooseArmy={chooseArmy} {...armyCallbacks} />
            )}
            <ViewSwitcher viewName={viewName} onChange={setViewName} />
            <TrackerSheet tracker={tracker} />
            <WakeLock />
        </Screen>
    );
}

/**
 * Tracks a game in progress. Every tap is saved, so leaving loses nothing. A finished game shows its report.
 *
 * @param {import('./armies/ArmiesView').ArmyCallbacks & {
 *     gameId: string,
 *     onBack: () => void,
 *     onEndGame: () => void,
 *     onEditSetup: () => void,
 *     onImportList: () => void,
 * }} props
 */
export function GameTrackerScreen({gameId, onBack, ...callbacks}) {
    return (
        <RecordLoader recordId={gameId} noun="game" onBack={onBack}>
            {(record) =>
                record.body.status === 'finished' ? (
                    <GameReport record={record} onBack={onBack} />
                ) : (
                    <GameTracker
                        // Another device can remove the round or the season that an open sheet refers to.
                        key={`${record.body.season?.id}/${record.body.rounds}`}
                        record={record}
                        onBack={onBack}
                        {...callbacks}
                    />
                )
            }
        </RecordLoader>
    );
}

const styles = StyleSheet.create({
    content: {paddingHorizontal: SPACING.card, paddingTop: 6, paddingBottom: 6},
});
