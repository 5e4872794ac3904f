import Check from 'lucide-react-native/icons/check';
import {Button, RecordLoader, Screen, ScreenContent, ScreenFooter, ScreenHeader} from 'app/components';
import {useRecordActions} from 'app/hooks';
import {countPlayedRounds, editGameSetup} from 'core/games';
import {GameSetupForm} from './GameSetupForm';

/**
 * Changes the set-up of a game in progress, saving each change.
 *
 * @param {{gameId: string, onImportList: () => void, onBack: () => void}} props
 */
export function EditSetupScreen({gameId, onImportList, onBack}) {
    const {editRecord} = useRecordActions();

    return (
        <RecordLoader recordId={gameId} noun="game" onBack={onBack}>
            {({body: game}) => (
                <Screen>
                    <ScreenHeader title="Edit set-up" onBack={onBack} />
                    <ScreenContent>
                        <GameSetupForm
                            setup={game}
                            minRoundCount={countPlayedRounds(game)}
                            onChange={(updateSetup) =>
                                editRecord(gameId, (latestGame) => editGameSetup(latestGame, updateSetup))
                            }
                            onImportList={onImportList}
                        />
                    </ScreenContent>
                    <ScreenFooter>
                        <Button label="Back to the game" icon={Check} flex={1} onPress={onBack} />
                    </ScreenFooter>
                </Screen>
            )}
        </RecordLoader>
    );
}
