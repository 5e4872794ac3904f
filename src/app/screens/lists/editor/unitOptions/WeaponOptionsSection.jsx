import clamp from 'lodash/clamp.js';
import {StyleSheet} from 'react-native';
import {listWeaponChoices, setWeaponOptionCount} from 'core/armyLists';
import {joinNames} from 'core/text';
import {Card, CardItem, Section, Stepper} from 'app/components';

/**
 * A stepper for each of a unit's weapon options. It renders nothing for a unit with fixed weapons.
 *
 * @param {{editor: import('../useListEditor').ListEditor, unit: import('core/armyLists/resolveUnits').ResolvedUnit}} props
 */
export function WeaponOptionsSection({editor, unit}) {
    const choices = listWeaponChoices(unit);
    if (choices.length === 0) {
        return null;
    }

    function changeCount(choice, delta) {
        editor.editList((list) => {
            const count = list.units.find(({id}) => id === unit.id)?.weaponOptionCounts[choice.id] ?? 0;
            return setWeaponOptionCount(list, unit.id, choice.id, clamp(count + delta, 0, choice.maxCount));
        });
    }

    return (
        <Section title="Weapon options">
            <Card>
                {choices.map((choice) => (
                    <CardItem
                        key={choice.id}
                        title={choice.name}
                        detail={choice.replacedNames.length > 0 && `Replaces ${joinNames(choice.replacedNames)}`}
                        action={
                            <Stepper
                                label={`of ${choice.maxCount}`}
                                accessibilityLabel={choice.name}
                                value={choice.count}
                                max={choice.maxCount}
                                onChange={(count, delta) => changeCount(choice, delta)}
                                style={styles.stepper}
                            />
                        }
                    />
                ))}
            </Card>
        </Section>
    );
}

const styles = StyleSheet.create({
    stepper: {width: 144},
});
