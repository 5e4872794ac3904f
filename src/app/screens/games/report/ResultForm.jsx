import Feather from 'lucide-react-native/icons/feather';
import {useState} from 'react';
import {Card, CardItem, OptionSheet, Section, TextInputField} from 'app/components';
import {MAX_GAME_NOTES_LENGTH} from 'core/games';
import {ResultControl} from '../ResultControl';
import {BASIS_LABELS, END_REASON_LABELS} from './endingLabels';

const END_REASON_OPTIONS = Object.entries(END_REASON_LABELS).map(([value, label]) => ({value, label}));

/**
 * What the player decides before saving a game: the result, how it ended, and a note.
 *
 * @param {object} props
 * @param {import('core/games/result').Outcome} props.outcome
 * @param {import('core/games/result').Ending} props.ending
 * @param {(ending: import('core/games/result').Ending) => void} props.onChangeEnding
 * @param {string} props.notes
 * @param {(notes: string) => void} props.onChangeNotes
 */
export function ResultForm({outcome, ending, onChangeEnding, notes, onChangeNotes}) {
    const [isChoosingReason, setIsChoosingReason] = useState(false);

    return (
        <Section title="Result" caption={BASIS_LABELS[outcome.basis]}>
            <ResultControl result={outcome.result} onChange={(result) => onChangeEnding({...ending, result})} />
            <Card>
                <CardItem
                    title="How it ended"
                    valueText={END_REASON_LABELS[ending.endReason]}
                    hasChevron
                    onPress={() => setIsChoosingReason(true)}
                />
            </Card>
            <TextInputField
                accessibilityLabel="Notes"
                placeholder="Add a note for next time"
                icon={Feather}
                value={notes}
                onChangeText={onChangeNotes}
                maxLength={MAX_GAME_NOTES_LENGTH}
                multiline
            />
            {isChoosingReason && (
                <OptionSheet
                    title="How it ended"
                    options={END_REASON_OPTIONS}
                    value={ending.endReason}
                    onSelect={(endReason) => onChangeEnding({endReason, result: null})}
                    onClose={() => setIsChoosingReason(false)}
                />
            )}
        </Section>
    );
}
