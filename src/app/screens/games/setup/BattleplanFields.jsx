import sample from 'lodash/sample.js';
import Dices from 'lucide-react-native/icons/dices';
import MapIcon from 'lucide-react-native/icons/map';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Icon, IconButton, OptionSheet, SelectField, Stepper} from 'app/components';
import {useTextFit} from 'app/hooks/useTextFit';
import {SPACING} from 'app/theme';
import {listObjectives, MAX_OBJECTIVE_COUNT, setBattleplan} from 'core/games';
import {formatCount} from 'core/text';
import {useSeasonRules} from '../useSeasonRules';
import {NameField} from './CommonFields';

const TYPED_OPTION = {value: null, label: 'Another battleplan', detail: 'Type its name and score it by hand'};

function describeObjectives(battleplanRules) {
    return formatCount(listObjectives({battleplanRules}, 1).length, 'objective');
}

function TypedBattleplanFields({label, ...fieldProps}) {
    const {setup, onChange} = fieldProps;

    return (
        <NameField {...fieldProps} field="battleplan" label={label} placeholder="Name">
            <Card>
                <Stepper
                    label="Objectives"
                    value={setup.objectiveCount}
                    min={1}
                    max={MAX_OBJECTIVE_COUNT}
                    onChange={(objectiveCount) => onChange((latest) => ({...latest, objectiveCount}))}
                    style={styles.stepper}
                />
            </Card>
        </NameField>
    );
}

/**
 * The battleplan: one of the season's, a random one, or a typed name with its number of objectives.
 *
 * @param {import('./CommonFields').FieldProps} props
 */
export function BattleplanFields(props) {
    const {setup, onChange} = props;
    const {battleplanRules} = setup;
    const battleplans = useSeasonRules(setup)?.battleplans ?? [];
    const {isNarrow} = useTextFit();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const [hasChosenTyping, setHasChosenTyping] = useState(setup.battleplan !== '');
    const isTyped = !battleplanRules && (hasChosenTyping || setup.battleplan !== '');

    function selectBattleplan(battleplanId) {
        setHasChosenTyping(battleplanId === null);
        if (battleplanId !== null || battleplanRules) {
            onChange((latest) => setBattleplan(latest, battleplans.find(({id}) => id === battleplanId) ?? ''));
        }
    }

    function changeTypedFields(updateSetup) {
        setHasChosenTyping(true);
        onChange(updateSetup);
    }

    if (!setup.season) {
        return <TypedBattleplanFields {...props} label="Battleplan" />;
    }
    const otherBattleplans = battleplans.filter(({id}) => id !== battleplanRules?.id);
    return (
        <>
            <View style={styles.row}>
                <SelectField
                    label="Battleplan"
                    valueText={isTyped ? TYPED_OPTION.label : setup.battleplan}
                    detail={battleplanRules && !isNarrow && describeObjectives(battleplanRules)}
                    leading={<Icon source={MapIcon} size={18} />}
                    onPress={() => setIsSheetOpen(true)}
                    style={styles.select}
                />
                <View style={styles.random}>
                    <IconButton
                        icon={Dices}
                        tone="accent"
                        accessibilityLabel="Pick a battleplan at random"
                        isDisabled={otherBattleplans.length === 0}
                        onPress={() => selectBattleplan(sample(otherBattleplans).id)}
                    />
                </View>
            </View>
            {isTyped && <TypedBattleplanFields {...props} onChange={changeTypedFields} label="Battleplan name" />}
            {isSheetOpen && (
                <OptionSheet
                    title="Battleplan"
                    subtitle={setup.season.name}
                    options={[
                        ...battleplans.map((battleplan) => ({
                            value: battleplan.id,
                            label: battleplan.name,
                            valueText: describeObjectives(battleplan),
                        })),
                        TYPED_OPTION,
                    ]}
                    value={isTyped ? null : battleplanRules?.id}
                    onSelect={selectBattleplan}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.gap / 2},
    select: {flex: 1},
    random: {marginRight: -4, paddingBottom: 2},
    stepper: {minHeight: 46, paddingVertical: 1},
});
