import {useState} from 'react';
import {
    chooseSoleFreeOptions,
    createList,
    DEFAULT_POINTS_LIMIT,
    listOptionChoices,
    markListReviewed,
    MAX_LIST_NAME_LENGTH,
    resolveList,
    setOption,
} from 'core/armyLists';
import {BottomSheet, Button, TextInputField} from 'app/components';
import {useFactionRules, useRecordActions} from 'app/hooks';
import {ArmyFields} from '../ArmyFields';
import {OptionField} from '../OptionField';
import {formatExtraPoints} from '../pointsText';
import {PointsLimitField} from '../PointsLimitField';

function getFactionError(rulesQuery, hasSubmitted) {
    if (rulesQuery.isError) {
        return 'This faction’s rules couldn’t be read. Tap Create list to try again.';
    }
    return hasSubmitted && !rulesQuery.data && !rulesQuery.isLoading ? 'Choose a faction' : null;
}

/**
 * Asks for a new list's name, army, limit and formation, and saves it.
 *
 * @param {object} props
 * @param {string} props.initialName
 * @param {string[]} props.recentFactionIds
 * @param {(listId: string) => void} props.onCreated
 * @param {(typedName: string) => void} props.onClose The owner keeps the name for the next opening.
 */
export function NewListSheet({initialName, recentFactionIds, onCreated, onClose}) {
    const {createRecord} = useRecordActions();
    const [name, setName] = useState(initialName);
    const [selection, setSelection] = useState({factionId: null, armyId: null});
    const [pointsLimit, setPointsLimit] = useState(DEFAULT_POINTS_LIMIT);
    const [formationId, setFormationId] = useState(null);
    const [hasSubmitted, setHasSubmitted] = useState(false);

    const rulesQuery = useFactionRules(selection.factionId);
    const factionRules = rulesQuery.data;
    const list = factionRules && createList(factionRules, {name, armyId: selection.armyId, pointsLimit});
    const formations = list ? listOptionChoices(resolveList(list, factionRules), 'formation') : [];

    function submitList() {
        setHasSubmitted(true);
        if (list) {
            const formation = formations.find(({id}) => id === formationId);
            const newList = chooseSoleFreeOptions(setOption(list, 'formation', formation?.id), factionRules);
            onCreated(createRecord('list', markListReviewed(newList, factionRules)));
        } else if (rulesQuery.isError) {
            rulesQuery.refetch();
        }
    }

    return (
        <BottomSheet
            title="New list"
            subtitle="You can change these later"
            onClose={() => onClose(name)}
            footer={<Button label="Create list" flex={1} isBusy={rulesQuery.isLoading} onPress={submitList} />}>
            <TextInputField
                label="Name"
                value={name}
                onChangeText={setName}
                placeholder={list?.armyName ?? 'Optional'}
                maxLength={MAX_LIST_NAME_LENGTH}
                autoCapitalize="words"
                enterKeyHint="done"
            />
            <ArmyFields
                selection={selection}
                onChange={setSelection}
                recentFactionIds={recentFactionIds}
                error={getFactionError(rulesQuery, hasSubmitted)}
            />
            <PointsLimitField pointsLimit={pointsLimit} onChange={setPointsLimit} />
            {formations.length > 1 && (
                <OptionField
                    label="Battle formation"
                    placeholder="Choose now or later"
                    options={formations.map((formation) => ({
                        value: formation.id,
                        label: formation.name,
                        valueText: formatExtraPoints(formation.pointsBySeasonId[list.seasonId]),
                    }))}
                    value={formationId}
                    onSelect={setFormationId}
                />
            )}
        </BottomSheet>
    );
}
