import xor from 'lodash/xor.js';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {
    enterWeaponValues,
    getEffectiveProfile,
    isWeaponComplete,
    listMissingCharacteristics,
    setAttackerSource,
    setAttackerUnit,
} from 'core/damage';
import {joinDetails} from 'core/text';
import {SegmentedControl} from 'app/components';
import {SPACING} from 'app/theme';
import {WEAPON_KIND_OPTIONS} from '../weaponKinds';
import {ManualWeapons} from './ManualWeapons';
import {MissingValuesNotice} from './MissingValuesNotice';
import {SourceSection} from './SourceSection';
import {UnitCard} from './UnitCard';
import {WeaponRow} from './WeaponRow';

function describeAttacker({side, unit}) {
    const weaponKind = side.isRanged ? 'Shooting' : 'Melee';
    return joinDetails([
        unit.points && `${unit.points} pts`,
        side.availableWeapons.length > 0 ? weaponKind : 'No weapons',
    ]);
}

function UnitWeapon({weapon, setup, attacker: {side, unit}, targetSide, onChange}) {
    const isIncluded = side.weapons.includes(weapon);
    const missingCharacteristics = listMissingCharacteristics(unit.warscroll.weapons[weapon.index]);
    const hasProfile = isIncluded && targetSide && isWeaponComplete(weapon);

    function toggleWeapon() {
        onChange({...setup, excludedWeaponIndexes: xor(setup.excludedWeaponIndexes, [weapon.index])});
    }

    return (
        <WeaponRow
            weapon={weapon}
            profile={hasProfile ? getEffectiveProfile(weapon, side, targetSide) : null}
            isIncluded={isIncluded}
            onToggle={side.availableWeapons.length > 1 || !isIncluded ? toggleWeapon : undefined}>
            {isIncluded && missingCharacteristics.length > 0 && (
                <MissingValuesNotice
                    weapon={weapon}
                    characteristics={missingCharacteristics}
                    onSubmit={(values) => onChange(enterWeaponValues(setup, weapon.index, values))}
                />
            )}
        </WeaponRow>
    );
}

/**
 * The attacker's inputs: a unit and its weapons, or manual weapon profiles.
 *
 * @type {React.FC<{
 *     title: string,
 *     setup: import('core/damage/setup').AttackerSetup,
 *     attacker: import('../useCalculator').LoadedSide<import('core/damage/sides').CalculatorAttacker>,
 *     targetSide: import('core/damage/attack').TargetSide | null,
 *     onChange: (setup: import('core/damage/setup').AttackerSetup) => void,
 * }>}
 */
export const AttackerSection = memo(function AttackerSectionContent({title, setup, attacker, targetSide, onChange}) {
    function renderUnit(openPicker) {
        const {side, unit} = attacker;
        return (
            <UnitCard
                sideName="attacker"
                unit={unit}
                detail={describeAttacker(attacker)}
                onPress={openPicker}
                onChange={(nextUnit) => onChange({...setup, unit: nextUnit})}>
                {side.hasBothKinds && (
                    <SegmentedControl
                        accessibilityLabel="Weapons"
                        options={WEAPON_KIND_OPTIONS}
                        value={side.isRanged}
                        onChange={(isRanged) => onChange({...setup, isRanged})}
                        style={styles.weaponKind}
                    />
                )}
                {side.availableWeapons.map((weapon) => (
                    <UnitWeapon
                        key={weapon.index}
                        weapon={weapon}
                        setup={setup}
                        attacker={attacker}
                        targetSide={targetSide}
                        onChange={onChange}
                    />
                ))}
            </UnitCard>
        );
    }

    return (
        <SourceSection
            title={title}
            sideName="attacker"
            setup={setup}
            loadedSide={attacker}
            onChangeSource={(source) => onChange(setAttackerSource(setup, source))}
            onSelectUnit={(unit) => onChange(setAttackerUnit(setup, unit))}
            renderUnit={renderUnit}>
            <ManualWeapons
                weapons={setup.manualWeapons}
                onChange={(manualWeapons) => onChange({...setup, manualWeapons})}
            />
        </SourceSection>
    );
});

const styles = StyleSheet.create({
    weaponKind: {margin: SPACING.gap},
});
