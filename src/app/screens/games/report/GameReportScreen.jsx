import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import {useMemo, useState} from 'react';
import {
    Button,
    DeferredContent,
    Notice,
    RecordLoader,
    Screen,
    ScreenContent,
    ScreenFooter,
    Section,
    showToast,
} from 'app/components';
import {ConflictNotice} from 'app/components/sync/ConflictNotice';
import {useHaptics, useServices} from 'app/hooks';
import {useTextFit} from 'app/hooks/useTextFit';
import {deriveGameState, deriveOutcome, describeLead, finishGame, formatGameReport, listPlayedRounds} from 'core/games';
import {DeleteGameSheet} from '../DeleteGameSheet';
import {ForfeitNotice} from '../ForfeitNotice';
import {RoundLog} from '../RoundLog';
import {POSSESSIVES} from '../sideWords';
import {useGameDispatch} from '../useGameDispatch';
import {GameDetails} from './GameDetails';
import {ReportHeader, ReportPanels} from './ReportHeader';
import {ResultForm} from './ResultForm';
import {ScoreChart} from './ScoreChart';

/** On the tallest phone, the logs of later rounds start below the visible area. */
const MAX_VISIBLE_ROUND_COUNT = 2;

/**
 * The report of a loaded game. In progress it is Game end, with the result to confirm; finished, it is read-only.
 *
 * @param {object} props
 * @param {import('core/sync/records').LocalRecord} props.record
 * @param {() => void} props.onBack
 * @param {() => void} [props.onGameClosed] Called when a game in progress is saved or deleted.
 */
export function GameReport({record, onBack, onGameClosed}) {
    const {shareSheet} = useServices();
    const dispatch = useGameDispatch(record.id);
    const triggerHaptic = useHaptics();
    const {isNarrow} = useTextFit();
    const [draftEnding, setDraftEnding] = useState({endReason: 'completed', result: null});
    const [isDeleting, setIsDeleting] = useState(false);
    const game = record.body;
    const state = useMemo(() => deriveGameState(game), [game]);
    const isFinished = game.status === 'finished';
    const ending = isFinished ? game : draftEnding;
    const outcome = deriveOutcome(state, ending);
    const playedRounds = listPlayedRounds(state);

    function shareReport() {
        shareSheet
            .shareText({title: 'Game report', text: formatGameReport(state, ending)})
            .catch(() => showToast('Sharing isn’t available right now'));
    }

    function saveGame() {
        dispatch(finishGame, draftEnding);
        triggerHaptic('success');
        onGameClosed();
    }

    return (
        <Screen>
            <ReportHeader outcome={outcome} onBack={onBack} onShare={shareReport} />
            <ScreenContent hasBottomInset={isFinished}>
                <ReportPanels state={state} />
                <ConflictNotice record={record} onDiscarded={onBack} />
                {!isFinished && <ForfeitNotice state={state} dispatch={dispatch} />}
                {!isFinished && state.activeSide && (
                    <Notice
                        tone="warning"
                        title={`${POSSESSIVES[state.activeSide]} round ${game.currentRound} turn isn’t scored`}
                        actionLabel="Go back"
                        onAction={onBack}
                    />
                )}
                {playedRounds.length > 0 && (
                    <Section title="Round by round" caption={isNarrow ? null : describeLead(state)}>
                        <ScoreChart state={state} rounds={playedRounds} />
                    </Section>
                )}
                {isFinished ? (
                    <GameDetails game={game} outcome={outcome} />
                ) : (
                    <ResultForm
                        game={game}
                        outcome={outcome}
                        ending={draftEnding}
                        onChangeEnding={setDraftEnding}
                        onChangeNotes={(notes) => dispatch((latestGame) => ({...latestGame, notes}))}
                    />
                )}
                {playedRounds.map((roundState, index) => (
                    <DeferredContent key={roundState.round} isVisible={index < MAX_VISIBLE_ROUND_COUNT}>
                        <RoundLog state={state} roundState={roundState} />
                    </DeferredContent>
                ))}
                <Button label="Delete game" variant="dangerText" icon={Trash} onPress={() => setIsDeleting(true)} />
            </ScreenContent>
            {!isFinished && (
                <ScreenFooter>
                    <Button label="Save game" icon={Check} flex={1} onPress={saveGame} />
                </ScreenFooter>
            )}
            {isDeleting && (
                <DeleteGameSheet
                    gameId={record.id}
                    opponentFaction={game.opponentFaction}
                    onDeleted={isFinished ? onBack : onGameClosed}
                    onClose={() => setIsDeleting(false)}
                />
            )}
        </Screen>
    );
}

/**
 * Loads a game and shows its `GameReport`.
 *
 * @param {{gameId: string, onBack: () => void, onGameClosed: () => void}} props
 */
export function GameReportScreen({gameId, onBack, onGameClosed}) {
    return (
        <RecordLoader recordId={gameId} noun="game" onBack={onBack}>
            {(record) => <GameReport record={record} onBack={onBack} onGameClosed={onGameClosed} />}
        </RecordLoader>
    );
}
