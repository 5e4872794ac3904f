import pick from 'lodash/pick.js';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {DEFAULT_MANUAL_WEAPON, isWeaponComplete} from 'core/damage';
import {joinNames} from 'core/text';
import {BottomSheet, Button, Card, Notice} from 'app/components';
import {SPACING} from 'app/theme';
import {CHARACTERISTIC_LABELS} from './CharacteristicStepper';
import {CharacteristicGrid} from './StepperGrid';

function MissingValuesSheet({weapon, characteristics, onSubmit, onClose}) {
    const [values, setValues] = useState(
        pick(isWeaponComplete(weapon) ? weapon : DEFAULT_MANUAL_WEAPON, characteristics),
    );

    function submitValues() {
        onClose();
        onSubmit(values);
    }

    return (
        <BottomSheet
            title={weapon.name}
            subtitle="Enter the numbers that the warscroll’s ability gives it"
            onClose={onClose}
            footer={<Button label="Use these numbers" flex={1} onPress={submitValues} />}>
            <Card>
                <CharacteristicGrid characteristics={characteristics} values={values} onChange={setValues} />
            </Card>
        </BottomSheet>
    );
}

/**
 * Asks for the characteristics that a warscroll's weapon leaves to an ability.
 *
 * @param {object} props
 * @param {import('core/damage/loadout').CarriedWeapon} props.weapon With the values entered so far.
 * @param {string[]} props.characteristics
 * @param {(values: Partial<import('core/damage/setup').ManualWeapon>) => void} props.onSubmit
 */
export function MissingValuesNotice({weapon, characteristics, onSubmit}) {
    const [isEntering, setIsEntering] = useState(false);
    const names = joinNames(characteristics.map((characteristic) => CHARACTERISTIC_LABELS[characteristic]));
    const noticeProps = isWeaponComplete(weapon)
        ? {title: `You entered its ${names}`, actionLabel: 'Change'}
        : {
              tone: 'warning',
              title: `An ability sets its ${names}`,
              detail: 'Not counted until you enter them',
              actionLabel: 'Enter',
          };

    return (
        <>
            <Notice {...noticeProps} onAction={() => setIsEntering(true)} style={styles.notice} />
            {isEntering && (
                <MissingValuesSheet
                    weapon={weapon}
                    characteristics={characteristics}
                    onSubmit={onSubmit}
                    onClose={() => setIsEntering(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    notice: {marginHorizontal: SPACING.gap, marginBottom: SPACING.gap},
});
