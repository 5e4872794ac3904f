import {joinDetails} from 'core/text';
import {FactionField} from 'app/components';
import {useFaction} from 'app/hooks';
import {OptionField} from './OptionField';

/** @typedef {{factionId: string | null, armyId: string | null}} ArmySelection */

/**
 * Chooses a faction, and then its main army or one of its Armies of Renown.
 *
 * @param {object} props
 * @param {ArmySelection} props.selection
 * @param {(selection: ArmySelection) => void} props.onChange
 * @param {string[]} props.recentFactionIds
 * @param {string | null} [props.error]
 */
export function ArmyFields({selection: {factionId, armyId}, onChange, recentFactionIds, error}) {
    const {armies = []} = useFaction(factionId);
    return (
        <>
            <FactionField
                label="Faction"
                factionId={factionId}
                recentFactionIds={recentFactionIds}
                rowCount={2}
                error={error}
                onSelect={({id}) => onChange({factionId: id, armyId: id})}
            />
            {armies.length > 1 && (
                <OptionField
                    label="Army"
                    options={armies.map((army) => ({
                        value: army.id,
                        label: army.name,
                        detail: joinDetails([
                            army.isArmyOfRenown ? 'Army of Renown' : 'The full faction',
                            army.isLegends && 'Legends',
                        ]),
                    }))}
                    value={armyId}
                    onSelect={(id) => onChange({factionId, armyId: id})}
                />
            )}
        </>
    );
}
