import Copy from 'lucide-react-native/icons/copy';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash from 'lucide-react-native/icons/trash';
import {StyleSheet, View} from 'react-native';
import {describeUnitRole, duplicateUnit, explainRefusal, formatNotableKeywords, updateUnit} from 'core/armyLists';
import {joinDetails} from 'core/text';
import {BottomSheet, Button} from 'app/components';
import {useRefusalToast} from 'app/components/lists/useRefusalToast';
import {useServices} from 'app/hooks';
import {ViolationNotice} from '../../RuleNotices';
import {NotesField} from '../NotesField';
import {EnhancementSections} from './EnhancementSections';
import {UnitSettingsCard} from './UnitSettingsCard';
import {WeaponOptionsSection} from './WeaponOptionsSection';

function UnitActions({resolvedList, editor, unit}) {
    const {environment} = useServices();
    const showRefusal = useRefusalToast();

    function addCopy() {
        const refusal = explainRefusal(unit, resolvedList);
        if (refusal) {
            showRefusal(refusal);
            return;
        }
        editor.closeSheet();
        editor.editList((list) => duplicateUnit(list, unit.id, environment), {undoMessage: `Duplicated ${unit.name}`});
    }

    function removeUnit() {
        editor.closeSheet();
        editor.runAction({kind: 'removeUnits', unitIds: [unit.id], removedName: unit.name});
    }

    return (
        <View style={styles.footer}>
            <View style={styles.actions}>
                <Button
                    label="Warscroll"
                    icon={ScrollText}
                    variant="text"
                    isDisabled={!unit.warscroll}
                    onPress={() => editor.openWarscroll(unit.warscrollId, unit.armyUnit?.id)}
                />
                <Button label="Duplicate" icon={Copy} variant="text" isDisabled={!unit.armyUnit} onPress={addCopy} />
                <Button
                    label="Remove"
                    accessibilityLabel={`Remove ${unit.name}`}
                    icon={Trash}
                    variant="dangerText"
                    onPress={removeUnit}
                />
                <Button label="Done" onPress={editor.closeSheet} style={styles.done} />
            </View>
        </View>
    );
}

/**
 * Every choice for one unit.
 *
 * @param {import('../useListEditor').EditorProps & {unit: import('core/armyLists/resolveUnits').ResolvedUnit}} props
 */
export function UnitSheet({resolvedList, violations, editor, unit}) {
    const unitProps = {resolvedList, editor, unit};
    return (
        <BottomSheet
            title={unit.name}
            subtitle={joinDetails([
                `${unit.points} pts`,
                ...formatNotableKeywords(unit.keywords),
                describeUnitRole(unit, resolvedList),
            ])}
            onClose={editor.closeSheet}
            footer={<UnitActions {...unitProps} />}>
            {violations
                .filter(({unitIds}) => unitIds.includes(unit.id))
                .map((violation) => (
                    <ViolationNotice
                        key={violation.key}
                        violation={violation}
                        onFix={violation.fix.kind === 'editUnit' ? undefined : editor.runAction}
                    />
                ))}
            <UnitSettingsCard {...unitProps} />
            <EnhancementSections {...unitProps} />
            <WeaponOptionsSection {...unitProps} />
            <NotesField
                value={unit.notes}
                placeholder="Its job in the army, or a reminder"
                onChangeText={(notes) => editor.editList((list) => updateUnit(list, unit.id, {notes}))}
            />
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    footer: {flex: 1, marginTop: -8},
    actions: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', gap: 4},
    // Done has a line of its own, unless large text wraps Remove onto it.
    done: {flexGrow: 1, flexBasis: '55%'},
});
