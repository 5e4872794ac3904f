import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {MAX_LIST_NAME_LENGTH, updateListSettings} from 'core/armyLists';
import {BottomSheet, Button, Card, FactionEmblem, SelectField, TextInputField, ToggleItem} from 'app/components';
import {useFaction, useRulesManifest} from 'app/hooks';
import {SPACING} from 'app/theme';
import {OptionField} from '../../OptionField';
import {PointsLimitField} from '../../PointsLimitField';

/**
 * Edits a list's name, army, points limit, season and Legends setting.
 *
 * @param {import('../useListEditor').EditorProps} props
 */
export function ListSettingsSheet({resolvedList: {list, factionName, armyOfRenownName}, editor}) {
    const {seasons} = useRulesManifest();
    const faction = useFaction(list.factionId);
    // The saved name is trimmed and never empty, unlike the typed one.
    const [typedName, setTypedName] = useState(list.name);

    function saveSettings(settings) {
        editor.editList((latestList) => updateListSettings(latestList, settings));
    }

    function changeName(name) {
        setTypedName(name);
        saveSettings({name});
    }

    return (
        <BottomSheet
            title="List settings"
            onClose={editor.closeSheet}
            footer={<Button label="Done" flex={1} onPress={editor.closeSheet} />}>
            <TextInputField
                label="Name"
                value={typedName}
                onChangeText={changeName}
                placeholder={list.armyName}
                maxLength={MAX_LIST_NAME_LENGTH}
                autoCapitalize="words"
                enterKeyHint="done"
            />
            <SelectField
                label="Faction and army"
                valueText={armyOfRenownName ?? factionName}
                leading={<FactionEmblem faction={faction} width={24} />}
                onPress={() => editor.runAction({kind: 'changeArmy'})}
            />
            <PointsLimitField pointsLimit={list.pointsLimit} onChange={(pointsLimit) => saveSettings({pointsLimit})} />
            <OptionField
                label="Season"
                options={seasons.map(({id, name, isCurrent}) => ({
                    value: id,
                    label: name,
                    detail: isCurrent ? 'Current season' : undefined,
                }))}
                value={list.seasonId}
                onSelect={(seasonId) => saveSettings({seasonId})}
            />
            <Card style={styles.legends}>
                <ToggleItem
                    title="Allow Legends"
                    detail="Retired units, which most events don’t accept"
                    isOn={list.allowLegends}
                    onChange={(allowLegends) => saveSettings({allowLegends})}
                />
            </Card>
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    legends: {marginTop: SPACING.gap},
});
