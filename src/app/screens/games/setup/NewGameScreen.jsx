import Swords from 'lucide-react-native/icons/swords';
import {useEffect} from 'react';
import {Button, Screen, ScreenContent, ScreenFooter, ScreenHeader, SegmentedControl, Text} from 'app/components';
import {useRecordActions, useServices} from 'app/hooks';
import {startGame} from 'core/games';
import {GameSetupForm} from './GameSetupForm';
import {useListChoice} from './useListChoice';
import {useSetupDraft} from './useSetupDraft';

const MODE_OPTIONS = [
    {value: false, label: 'Open play'},
    {value: true, label: 'Season play'},
];

/**
 * Sets up a game. Only the two factions are required.
 *
 * @param {object} props
 * @param {string} [props.listId] The player's list.
 * @param {import('core/ports/apiSchema').ArmyList} [props.opponentList] Applied whenever it changes.
 * @param {(gameId: string) => void} props.onStarted
 * @param {() => void} props.onImportList
 * @param {(hasTypedText: boolean) => void} props.onTypedTextChange
 * @param {() => void} props.onClose
 */
export function NewGameScreen({listId, opponentList, onStarted, onImportList, onTypedTextChange, onClose}) {
    const {environment} = useServices();
    const {createRecord} = useRecordActions();
    const {setup, changeSetup, changeMode, submitSetup, showsErrors} = useSetupDraft(onTypedTextChange);
    const chooseList = useListChoice(changeSetup);

    useEffect(() => {
        if (listId) {
            chooseList('me', {listId});
        }
    }, [chooseList, listId]);

    useEffect(() => {
        if (opponentList) {
            chooseList('opponent', {list: opponentList});
        }
    }, [chooseList, opponentList]);

    function handleStart() {
        submitSetup(() => onStarted(createRecord('game', startGame(setup, environment))));
    }

    return (
        <Screen>
            <ScreenHeader title="New game" onClose={onClose} />
            <ScreenContent>
                <SegmentedControl
                    accessibilityLabel="Way to play"
                    options={MODE_OPTIONS}
                    value={setup.season !== null}
                    onChange={changeMode}
                />
                <Text variant="caption" color="textSecondary" align="center">
                    {setup.season
                        ? `Scores turn by turn with the ${setup.season.id} rules`
                        : 'You add the points, with one tactic a round'}
                </Text>
                <GameSetupForm
                    setup={setup}
                    onChange={changeSetup}
                    onImportList={onImportList}
                    showsErrors={showsErrors}
                />
            </ScreenContent>
            <ScreenFooter>
                <Button label="Start game" icon={Swords} flex={1} onPress={handleStart} />
            </ScreenFooter>
        </Screen>
    );
}
