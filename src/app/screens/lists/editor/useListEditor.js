import isEqual from 'lodash/isEqual.js';
import {useMemo, useState} from 'react';
import {applyListEdit, getFixEdit} from 'core/armyLists';
import {hideToast, showToast} from 'app/components';
import {useHaptics, useRecordActions} from 'app/hooks';

/** @typedef {import('core/ports/apiSchema').ArmyList} ArmyList */

/**
 * A `Fix`, or `{kind}` of another sheet in `EditorSheet`.
 *
 * @typedef {Partial<import('core/armyLists/validation/violation').Fix> | {kind: string}} EditorAction
 */

/**
 * @typedef {object} ListEditor
 * @property {(edit: (list: ArmyList) => ArmyList, options?: {
 *     undoMessage?: string,
 *     nextFactionRules?: import('core/rules/factionRules').FactionRules,
 * }) => void} editList With `undoMessage`, a toast offers Undo until the next edit.
 * @property {(action: EditorAction) => void} runAction Makes the action's edit, or else opens its sheet.
 * @property {() => void} closeSheet
 * @property {(warscrollId: string, armyUnitId?: string) => void} openWarscroll
 */

/**
 * The props of the editor's parts. A sheet also receives the fields of the action that opened it.
 *
 * @typedef {object} EditorProps
 * @property {import('core/armyLists/resolveList').ResolvedList} resolvedList
 * @property {import('core/armyLists/validation/violation').Violation[]} violations
 * @property {ListEditor} editor
 */

/**
 * Returns the editor's stable functions, and the action whose sheet is open.
 *
 * @param {string} listId
 * @param {import('core/armyLists/resolveList').ResolvedList} resolvedList
 * @param {(params: {factionId: string, armyId?: string, warscrollId: string, armyUnitId?: string}) => void} onOpenWarscroll
 * @returns {[ListEditor, EditorAction | null]}
 */
export function useListEditor(listId, {factionRules, army}, onOpenWarscroll) {
    const {editRecord} = useRecordActions();
    const triggerHaptic = useHaptics();
    const [sheetAction, setSheetAction] = useState(null);

    const editor = useMemo(() => {
        function undoEdit(previousList, editedList) {
            triggerHaptic('medium');
            editRecord(listId, (list) => {
                if (isEqual(list, editedList)) {
                    return previousList;
                }
                showToast('The list has changed since, so that can’t be undone');
                return list;
            });
        }

        function editList(edit, {undoMessage, nextFactionRules} = {}) {
            editRecord(listId, (list) => {
                const editedList = applyListEdit(list, factionRules, edit, nextFactionRules);
                if (undoMessage) {
                    showToast(undoMessage, {actionLabel: 'Undo', onAction: () => undoEdit(list, editedList)});
                } else {
                    hideToast();
                }
                return editedList;
            });
        }

        function runAction(action) {
            const edit = getFixEdit(action);
            if (edit) {
                editList(edit, {undoMessage: action.removedName && `Removed ${action.removedName}`});
            } else {
                setSheetAction(action);
            }
        }

        return {
            editList,
            runAction,
            closeSheet: () => setSheetAction(null),
            openWarscroll: (warscrollId, armyUnitId) =>
                onOpenWarscroll({factionId: factionRules.faction.id, armyId: army?.id, warscrollId, armyUnitId}),
        };
    }, [listId, factionRules, army, editRecord, triggerHaptic, onOpenWarscroll]);

    return [editor, sheetAction];
}
