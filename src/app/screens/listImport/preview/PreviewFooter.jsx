import Plus from 'lucide-react-native/icons/plus';
import Swords from 'lucide-react-native/icons/swords';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {findGameInProgress, setOpponentList} from 'core/games';
import {formatCount} from 'core/text';
import {ActionSheet, Button, ScreenFooter, showToast} from 'app/components';
import {useRecordActions, useSummaries} from 'app/hooks';

/**
 * Where an import can go.
 *
 * @typedef {object} ImportDestination
 * @property {string} [gameId] The import is this game's opponent list.
 * @property {boolean} [isForNewGame] The import is the opponent list of the game being set up.
 * @property {(listId: string) => void} onListSaved
 * @property {(gameId: string) => void} onGameUpdated
 * @property {(list: import('core/ports/apiSchema').ArmyList) => void} onUseInNewGame
 */

/**
 * Saves the imported list, or makes it an opponent's.
 *
 * @param {ImportDestination & {preview: import('./useImportPreview').ImportPreview}} props
 */
export function PreviewFooter({preview, gameId, isForNewGame, onListSaved, onGameUpdated, onUseInNewGame}) {
    const {list, factionRules, resolvedList} = preview;
    const {createRecord, editRecord} = useRecordActions();
    const gameInProgress = findGameInProgress(useSummaries('game'));
    const [isChoosingGame, setIsChoosingGame] = useState(false);
    const startNewGame = () => onUseInNewGame(list);

    function updateGame(id) {
        editRecord(id, (game) => setOpponentList(game, list, factionRules));
        showToast('Their list is in the game');
        onGameUpdated(id);
    }

    if (gameId || isForNewGame) {
        return (
            <ScreenFooter>
                <Button
                    label="Use as opponent’s list"
                    icon={Swords}
                    flex={1}
                    onPress={gameId ? () => updateGame(gameId) : startNewGame}
                />
            </ScreenFooter>
        );
    }
    return (
        <ScreenFooter style={styles.footer}>
            <Button
                label="Use as opponent’s list"
                icon={Swords}
                variant="text"
                onPress={gameInProgress ? () => setIsChoosingGame(true) : startNewGame}
            />
            <Button
                label={`Save list with ${formatCount(resolvedList.fieldedUnits.length, 'unit')}`}
                onPress={() => onListSaved(createRecord('list', list))}
            />
            {isChoosingGame && gameInProgress && (
                <ActionSheet
                    title="Which game?"
                    actions={[
                        {
                            label: `Current game against ${gameInProgress.opponentName || gameInProgress.opponentFaction}`,
                            detail: 'Replaces their faction and any list they have. The score stays.',
                            icon: Swords,
                            onPress: () => updateGame(gameInProgress.id),
                        },
                        {label: 'A new game', icon: Plus, onPress: startNewGame},
                    ]}
                    onClose={() => setIsChoosingGame(false)}
                />
            )}
        </ScreenFooter>
    );
}

const styles = StyleSheet.create({
    footer: {flexDirection: 'column', gap: 0, paddingTop: 0},
});
