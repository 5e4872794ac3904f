import Feather from 'lucide-react-native/icons/feather';
import {useState} from 'react';
import {Card, CardItem, OptionSheet, Section, TextInputField} from 'app/components';
import {MAX_GAME_NOTES_LENGTH} from 'core/games';
import {ResultControl} from '../ResultControl';
import {BASIS_LABELS, getEndReasonLabels} from './endingLabels';

/**
 * What the player decides before saving a game: the result, how it ended, and a note.
 *
 * @param {object} props
 * @param {import('core/ports/apiSchema').Game} props.game
 * @param {import('core/games/result').Outcome} props.outcome
 * @param {import('core/games/result').Ending} props.ending
 * @param {(ending: import('core/games/result').Ending) => void} props.onChangeEnding
 * @param {(notes: string) => void} props.onChangeNotes
 */
export function ResultForm({game, outcome, ending, onChangeEnding, onChangeNotes}) {
    const [isChoosingReason, setIsChoosingReason] = useState(false);
    const endReasonLabels = getEndReasonLabels(game);

    return (
        <Section title="Result" caption={BASIS_LABELS[outcome.basis]}>
            <ResultControl result={outcome.result} onChange={(result) => onChangeEnding({...ending, result})} />
            <Card>
                <CardItem
                    title="How it ended"
                    valueText={endReasonLabels[ending.endReason]}
                    hasChevron
                    onPress={() => setIsChoosingReason(true)}
                />
            </Card>
            <TextInputField
                accessibilityLabel="Notes"
                placeholder="Add a note for next time"
                icon={Feather}
                value={game.notes}
                onChangeText={onChangeNotes}
                maxLength={MAX_GAME_NOTES_LENGTH}
                multiline
            />
            {isChoosingReason && (
                <OptionSheet
                    title="How it ended"
                    options={Object.entries(endReasonLabels).map(([value, label]) => ({value, label}))}
                    value={ending.endReason}
                    onSelect={(endReason) => onChangeEnding({endReason, result: null})}
                    onClose={() => setIsChoosingReason(false)}
                />
            )}
        </Section>
    );
}
