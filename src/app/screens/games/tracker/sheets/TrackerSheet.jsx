import {useCallback} from 'react';
import {editGameSetup} from 'core/games';
import {ArmyChoiceSheet} from '../../ArmyChoiceSheet';
import {CardChoiceSheet} from '../../CardChoiceSheet';
import {UnitPickerSheet} from '../../unitPicker/UnitPickerSheet';
import {CardTacticSheet} from './CardTacticSheet';
import {EndTurnSheet} from './EndTurnSheet';
import {FurySheet} from './FurySheet';
import {LogSheet} from './LogSheet';
import {RoundSheet} from './RoundSheet';
import {TurnOrderSheet} from './TurnOrderSheet';
import {UnitDamageSheet} from './UnitDamageSheet';

/** @typedef {{tracker: import('../useTracker').Tracker, onClose: () => void}} TrackerSheetProps */

/** The sheets that the set-up form shares, which edit the game as a set-up. */
const SETUP_SHEETS_BY_NAME = {armyChoice: ArmyChoiceSheet, cardChoice: CardChoiceSheet, unitPicker: UnitPickerSheet};

const SHEETS_BY_NAME = {
    cardTactic: CardTacticSheet,
    endTurn: EndTurnSheet,
    fury: FurySheet,
    log: LogSheet,
    round: RoundSheet,
    turnOrder: TurnOrderSheet,
    unitDamage: UnitDamageSheet,
};

/**
 * Renders the sheet that `tracker.openSheet` opened.
 *
 * @param {{tracker: import('../useTracker').Tracker}} props
 */
export function TrackerSheet({tracker}) {
    const {state, sheet, dispatch, closeSheet} = tracker;
    const changeSetup = useCallback((updateSetup) => dispatch(editGameSetup, updateSetup), [dispatch]);

    if (!sheet) {
        return null;
    }
    const SetupSheet = SETUP_SHEETS_BY_NAME[sheet.name];
    if (SetupSheet) {
        return <SetupSheet setup={state.game} onChange={changeSetup} onClose={closeSheet} {...sheet.props} />;
    }
    const Sheet = SHEETS_BY_NAME[sheet.name];
    return <Sheet tracker={tracker} onClose={closeSheet} {...sheet.props} />;
}
