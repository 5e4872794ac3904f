import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {CRIT_NAMES, formatThreshold} from 'core/damage';
import {joinDetails} from 'core/text';
import {CardItem, ChoiceItem, Divider, Text} from 'app/components';
import {CHARACTERISTIC_LABELS} from './CharacteristicStepper';

const FORMATTERS = {hit: formatThreshold, wound: formatThreshold, rend: String, damage: String};

function listProfileFigures(weapon, profile) {
    const modifiableFigures = Object.entries(FORMATTERS).map(([characteristic, formatValue]) => ({
        label: CHARACTERISTIC_LABELS[characteristic],
        value: formatValue(profile[characteristic]),
        printedValue: profile[characteristic] === weapon[characteristic] ? null : formatValue(weapon[characteristic]),
    }));
    return [{label: CHARACTERISTIC_LABELS.attacks, value: profile.attacks, printedValue: null}, ...modifiableFigures];
}

function ProfileFigure({label, value, printedValue}) {
    const isModified = printedValue !== null;

    return (
        <View
            accessible
            role="group"
            aria-label={`${label} ${value}${isModified ? `, was ${printedValue}` : ''}`}
            style={styles.figure}>
            <Text
                variant="figureSmall"
                color={isModified ? 'accent' : 'textPrimary'}
                isProportional
                numberOfLines={1}
                adjustsFontSizeToFit>
                {value}
            </Text>
            <Text variant="micro" color={isModified ? 'accent' : 'textSecondary'} align="center">
                {isModified ? `${label} (was ${printedValue})` : label}
            </Text>
        </View>
    );
}

/**
 * One of the attacker's weapons, with its profile after modifiers. With `onToggle` it can be left out.
 *
 * @param {object} props
 * @param {import('core/damage/loadout').CarriedWeapon & {abilities: string[]}} props.weapon
 * @param {import('core/damage/attack').EffectiveProfile | null} props.profile
 * @param {boolean} props.isIncluded
 * @param {() => void} [props.onToggle]
 * @param {React.ReactNode} [props.children]
 */
export function WeaponRow({weapon, profile, isIncluded, onToggle, children}) {
    const itemProps = {
        title: weapon.name,
        titleVariant: 'label',
        detail: joinDetails([...new Set([...weapon.abilities, CRIT_NAMES[profile?.crit]])]),
        valueText: weapon.modelCount > 1 ? `×${weapon.modelCount}` : undefined,
    };

    return (
        <View>
            {onToggle ? (
                <ChoiceItem
                    {...itemProps}
                    isMultiple
                    isHighlighted={false}
                    isSelected={isIncluded}
                    onPress={onToggle}
                />
            ) : (
                <CardItem {...itemProps} />
            )}
            {profile && (
                <View style={styles.profile}>
                    {listProfileFigures(weapon, profile).map((figure, index) => (
                        <Fragment key={figure.label}>
                            {index > 0 && <Divider isVertical />}
                            <ProfileFigure {...figure} />
                        </Fragment>
                    ))}
                </View>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    profile: {flexDirection: 'row', marginTop: -4, paddingHorizontal: 2, paddingBottom: 10},
    figure: {flexGrow: 1, flexShrink: 1, minWidth: 52, alignItems: 'center', paddingHorizontal: 2},
});
