import {Children, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {FactionField, OptionSheet, SelectField, TextInputField} from 'app/components';
import {useRulesManifest} from 'app/hooks';
import {SPACING} from 'app/theme';
import {getSideSetup, MAX_GAME_NAME_LENGTH, setSeason, setSideFaction} from 'core/games';
import {RecentNameChips} from './RecentNameChips';

/** @typedef {import('./GameSetupForm').SetupProps} SetupProps */
/** @typedef {SetupProps & {recentValues: ReturnType<typeof import('./useRecentValues').useRecentValues>}} FieldProps */

/**
 * A typed name with chips for recent ones. Children sit beside the input.
 *
 * @param {FieldProps & {field: 'opponentName' | 'eventName' | 'battleplan', label: string, placeholder: string, children?: React.ReactNode}} props
 */
export function NameField({setup, onChange, recentValues, field, label, placeholder, children}) {
    const changeName = (name) => onChange((latest) => ({...latest, [field]: name}));

    return (
        <View style={styles.nameField}>
            <FieldRow>
                <TextInputField
                    label={label}
                    placeholder={placeholder}
                    value={setup[field]}
                    onChangeText={changeName}
                    maxLength={MAX_GAME_NAME_LENGTH}
                    autoCapitalize="words"
                    autoComplete="off"
                    autoCorrect={false}
                    returnKeyType="done"
                />
                {children}
            </FieldRow>
            <RecentNameChips names={recentValues[field]} typedText={setup[field]} onSelect={changeName} />
        </View>
    );
}

/**
 * Lays out fields in equal columns, with their boxes aligned.
 *
 * @param {{children: React.ReactNode}} props
 */
export function FieldRow({children}) {
    return (
        <View style={styles.row}>
            {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
        </View>
    );
}

/**
 * One side's faction, which is required.
 *
 * @param {FieldProps & {side: import('core/games/sides').Side, showsError: boolean}} props
 */
export function SideFactionField({setup, onChange, recentValues, side, showsError}) {
    const {factionId} = getSideSetup(setup, side);
    const label = side === 'me' ? 'Your faction' : 'Opponent’s faction';

    return (
        <FactionField
            label={label}
            factionId={factionId}
            recentFactionIds={side === 'me' ? recentValues.myFactionId : recentValues.opponentFactionId}
            error={showsError && !factionId ? 'Choose a faction' : null}
            onSelect={(faction) => onChange((latest) => setSideFaction(latest, side, faction))}
        />
    );
}

/**
 * The season whose rules a game uses.
 *
 * @param {SetupProps & {offersOpenPlay?: boolean}} props
 */
export function SeasonField({setup, onChange, offersOpenPlay = false}) {
    const {seasons} = useRulesManifest();
    const [isOpen, setIsOpen] = useState(false);
    const options = seasons.map(({id, name, maxScore, isCurrent}) => ({
        value: id,
        label: name,
        detail: `Up to ${maxScore} victory points`,
        valueText: isCurrent ? 'Current' : undefined,
    }));

    return (
        <>
            <SelectField label="Season" valueText={setup.season?.id ?? 'Open play'} onPress={() => setIsOpen(true)} />
            {isOpen && (
                <OptionSheet
                    title="Season"
                    options={offersOpenPlay ? [...options, {value: null, label: 'Open play'}] : options}
                    value={setup.season?.id ?? null}
                    onSelect={(seasonId) =>
                        onChange((latest) => setSeason(latest, seasons.find(({id}) => id === seasonId) ?? null))
                    }
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    nameField: {gap: 4},
    row: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.gap},
    column: {flex: 1},
});
