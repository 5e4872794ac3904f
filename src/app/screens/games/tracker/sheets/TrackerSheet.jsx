import {editGameSetup} from 'core/games';
import {CardChoiceSheet} from '../../CardChoiceSheet';
import {CardTacticSheet} from './CardTacticSheet';
import {EndTurnSheet} from './EndTurnSheet';
import {FurySheet} from './FurySheet';
import {LogSheet} from './LogSheet';
import {RoundSheet} from './RoundSheet';
import {TurnOrderSheet} from './TurnOrderSheet';

/** @typedef {{tracker: import('../useTracker').Tracker, onClose: () => void}} TrackerSheetProps */

function GameCardChoiceSheet({tracker: {state, dispatch}, ...sheetProps}) {
    return (
        <CardChoiceSheet
            setup={state.game}
            onChange={(updateSetup) => dispatch(editGameSetup, updateSetup)}
            {...sheetProps}
        />
    );
}

const SHEETS_BY_NAME = {
    cardChoice: GameCardChoiceSheet,
    cardTactic: CardTacticSheet,
    endTurn: EndTurnSheet,
    fury: FurySheet,
    log: LogSheet,
    round: RoundSheet,
    turnOrder: TurnOrderSheet,
};

/**
 * Renders the sheet that `tracker.openSheet` opened.
 *
 * @param {{tracker: import('../useTracker').Tracker}} props
 */
export function TrackerSheet({tracker}) {
    if (!tracker.sheet) {
        return null;
    }
    const Sheet = SHEETS_BY_NAME[tracker.sheet.name];
    return <Sheet tracker={tracker} onClose={tracker.closeSheet} {...tracker.sheet.props} />;
}
