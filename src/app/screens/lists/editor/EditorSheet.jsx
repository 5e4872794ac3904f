import {ShareListSheet} from 'app/components/listSharing/ShareListSheet';
import {DeleteListSheet} from '../DeleteListSheet';
import {ArmyOptionsSheet} from './armyOptions/ArmyOptionsSheet';
import {RegimentOfRenownPickerSheet} from './armyOptions/RegimentOfRenownPickerSheet';
import {HiredRegimentSheet} from './armyOptions/RegimentOfRenownSheet';
import {ArrangementSheet} from './ArrangementSheet';
import {ListMenuSheet} from './ListMenuSheet';
import {PointsSheet} from './PointsSheet';
import {ChangeArmySheet} from './settings/ChangeArmySheet';
import {ListNotesSheet} from './settings/ListNotesSheet';
import {ListSettingsSheet} from './settings/ListSettingsSheet';
import {GeneralSheet} from './unitOptions/GeneralSheet';
import {MoveUnitSheet} from './unitOptions/MoveUnitSheet';
import {UnitSheet} from './unitOptions/UnitSheet';
import {UnitPickerSheet} from './unitPicker/UnitPickerSheet';

function ShareSheet({listId, resolvedList, editor, onSignIn}) {
    return <ShareListSheet listId={listId} list={resolvedList.list} onSignIn={onSignIn} onClose={editor.closeSheet} />;
}

function DeleteSheet({listId, resolvedList, editor, onDeleted}) {
    return (
        <DeleteListSheet
            listId={listId}
            name={resolvedList.list.name}
            onDeleted={onDeleted}
            onClose={editor.closeSheet}
        />
    );
}

const SHEETS_BY_ACTION_KIND = {
    changeArmy: ChangeArmySheet,
    delete: DeleteSheet,
    editNotes: ListNotesSheet,
    editRegimentOfRenown: HiredRegimentSheet,
    editSettings: ListSettingsSheet,
    editUnit: UnitSheet,
    moveUnit: MoveUnitSheet,
    openMenu: ListMenuSheet,
    share: ShareSheet,
    showPoints: PointsSheet,
};

/** These need the rules of the list's army. */
const ARMY_SHEETS_BY_ACTION_KIND = {
    arrange: ArrangementSheet,
    chooseGeneral: GeneralSheet,
    chooseOptions: ArmyOptionsSheet,
    pickRegimentOfRenown: RegimentOfRenownPickerSheet,
    pickUnit: UnitPickerSheet,
};

/**
 * The sheet of an `EditorAction`. It renders nothing once sync or a rules update has removed its unit or army.
 *
 * @param {import('./useListEditor').EditorProps & import('./useListEditor').EditorAction & {listId: string}} props
 */
export function EditorSheet({kind, unitId, ...sheetProps}) {
    const {army, units} = sheetProps.resolvedList;
    const Sheet = SHEETS_BY_ACTION_KIND[kind] ?? (army && ARMY_SHEETS_BY_ACTION_KIND[kind]);
    const unit = units.find(({id}) => id === unitId);
    return Sheet && (unit || !unitId) ? <Sheet {...sheetProps} unit={unit} /> : null;
}
