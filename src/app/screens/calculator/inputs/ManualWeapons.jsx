import {useState} from 'react';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {CRIT_NAMES, DEFAULT_MANUAL_WEAPON, MAX_MANUAL_WEAPON_COUNT} from 'core/damage';
import {Card, CardItem, IconButton, OptionSheet} from 'app/components';
import {CharacteristicGrid} from './StepperGrid';

const CHARACTERISTICS = ['modelCount', 'attacks', 'hit', 'wound', 'rend', 'damage'];
const NO_CRIT_LABEL = 'No Crit ability';
const CRIT_OPTIONS = [
    {value: null, label: NO_CRIT_LABEL},
    ...Object.entries(CRIT_NAMES).map(([value, label]) => ({value, label})),
];

function WeaponHeading({name, crit, onChangeCrit, onRemove}) {
    const [isChoosing, setIsChoosing] = useState(false);

    return (
        <>
            <CardItem
                title={name}
                valueText={CRIT_NAMES[crit] ?? NO_CRIT_LABEL}
                hasChevron
                onPress={() => setIsChoosing(true)}
                action={
                    onRemove && <IconButton icon={Trash} accessibilityLabel={`Remove ${name}`} onPress={onRemove} />
                }
            />
            {isChoosing && (
                <OptionSheet
                    title="Critical hits"
                    subtitle={name}
                    options={CRIT_OPTIONS}
                    value={crit}
                    onSelect={onChangeCrit}
                    onClose={() => setIsChoosing(false)}
                />
            )}
        </>
    );
}

/**
 * The weapon profiles of a manual attacker, one card each.
 *
 * @param {object} props
 * @param {import('core/damage/setup').ManualWeapon[]} props.weapons
 * @param {(weapons: import('core/damage/setup').ManualWeapon[]) => void} props.onChange
 */
export function ManualWeapons({weapons, onChange}) {
    const hasSeveral = weapons.length > 1;

    return weapons.map((weapon, index) => {
        const name = `Weapon ${index + 1}`;
        const replaceWeapon = (nextWeapon) =>
            onChange(weapons.map((other, otherIndex) => (otherIndex === index ? nextWeapon : other)));
        const removeWeapon = () => onChange(weapons.filter((_, otherIndex) => otherIndex !== index));

        return (
            <Card key={index}>
                {(hasSeveral || weapon.crit !== null) && (
                    <WeaponHeading
                        name={name}
                        crit={weapon.crit}
                        onChangeCrit={(crit) => replaceWeapon({...weapon, crit})}
                        onRemove={hasSeveral ? removeWeapon : undefined}
                    />
                )}
                <CharacteristicGrid
                    characteristics={CHARACTERISTICS}
                    ownerName={hasSeveral ? name : undefined}
                    values={weapon}
                    onChange={replaceWeapon}
                />
                {index === weapons.length - 1 && weapons.length < MAX_MANUAL_WEAPON_COUNT && (
                    <CardItem
                        icon={Plus}
                        iconColor="accent"
                        title="Add weapon"
                        aria-label="Add weapon"
                        titleColor="accent"
                        valueText="Tap a value to type dice"
                        onPress={() => onChange([...weapons, {...DEFAULT_MANUAL_WEAPON, attacks: '1'}])}
                    />
                )}
            </Card>
        );
    });
}
