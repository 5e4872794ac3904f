import {StyleSheet, useWindowDimensions} from 'react-native';
import {RecordLoader, Screen, ScreenContent, ScreenFooter, StorageNotices} from 'app/components';
import {ConflictNotice} from 'app/components/sync/ConflictNotice';
import {SPACING} from 'app/theme';
import {GameReport} from '../report/GameReportScreen';
import {NextStepButton} from './NextStepButton';
import {ScoreColumns} from './ScoreColumns';
import {TrackerSheet} from './sheets/TrackerSheet';
import {TrackerHeader} from './TrackerHeader';
import {TrackerPanels} from './TrackerPanels';
import {LastActionLine, UndoButton, useUndo} from './UndoControls';
import {useTracker} from './useTracker';

/** On a shorter display, full panels would leave too little room for the controls. */
const MIN_HEIGHT_FOR_FULL_PANELS = 740;

function GameTracker({record, onBack, onEndGame, onEditSetup}) {
    const tracker = useTracker(record);
    const undo = useUndo(tracker);
    const isCompact = useWindowDimensions().height < MIN_HEIGHT_FOR_FULL_PANELS;

    return (
        <Screen>
            <TrackerHeader
                game={record.body}
                onBack={onBack}
                onPressRound={() => tracker.openSheet('round', {onEditSetup})}
                onEndGame={onEndGame}
            />
            <TrackerPanels tracker={tracker} isCompact={isCompact} />
            <ScreenContent contentContainerStyle={styles.content}>
                <StorageNotices />
                <ConflictNotice record={record} onDiscarded={onBack} />
                <ScoreColumns tracker={tracker} />
            </ScreenContent>
            <LastActionLine undo={undo} onPress={() => tracker.openSheet('log')} />
            <ScreenFooter style={styles.footer}>
                <UndoButton undo={undo} />
                <NextStepButton tracker={tracker} onEndGame={onEndGame} />
            </ScreenFooter>
            <TrackerSheet tracker={tracker} />
        </Screen>
    );
}

/**
 * Tracks a game in progress. Every tap is saved, so leaving loses nothing. A finished game shows its report.
 *
 * @param {{gameId: string, onBack: () => void, onEndGame: () => void, onEditSetup: () => void}} props
 */
export function GameTrackerScreen({gameId, onBack, onEndGame, onEditSetup}) {
    return (
        <RecordLoader recordId={gameId} noun="game" onBack={onBack}>
            {(record) =>
                record.body.status === 'finished' ? (
                    <GameReport record={record} onBack={onBack} />
                ) : (
                    <GameTracker record={record} onBack={onBack} onEndGame={onEndGame} onEditSetup={onEditSetup} />
                )
            }
        </RecordLoader>
    );
}

const styles = StyleSheet.create({
    content: {paddingHorizontal: SPACING.card, paddingTop: 6, paddingBottom: 0},
    footer: {paddingHorizontal: SPACING.card, paddingTop: SPACING.gap},
});
