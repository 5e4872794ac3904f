import {min} from 'date-fns/min';
import {setHours} from 'date-fns/setHours';
import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import {
    Button,
    Field,
    Screen,
    ScreenContent,
    ScreenFooter,
    ScreenHeader,
    showToast,
    TextInputField,
} from 'app/components';
import {useHaptics, useRecordActions, useServices} from 'app/hooks';
import {compareScores, createPastGame, mapSides, SIDES} from 'core/games';
import {ResultControl} from '../ResultControl';
import {POSSESSIVES} from '../sideWords';
import {FieldRow, NameField, SeasonField, SideFactionField} from './CommonFields';
import {DateField} from './DateField';
import {MyListField} from './ListFields';
import {useRecentValues} from './useRecentValues';
import {useSetupDraft} from './useSetupDraft';

const SCORE_PATTERN = /^\s*\d+\s*$/;

/** A game dated at noon stays on the same day in most other time zones. */
const NOON_HOUR = 12;

/**
 * Adds a game that was not tracked, from its factions, final score and date.
 *
 * @param {{onSaved: () => void, onTypedTextChange: (hasTypedText: boolean) => void, onClose: () => void}} props
 */
export function PastGameScreen({onSaved, onTypedTextChange, onClose}) {
    const {environment} = useServices();
    const {createRecord} = useRecordActions();
    const triggerHaptic = useHaptics();
    const [now] = useState(() => new Date(environment.getTimestamp()));
    const [date, setDate] = useState(now);
    const [scoreTexts, setScoreTexts] = useState({me: '', opponent: ''});
    const [result, setResult] = useState(null);
    const {setup, changeSetup, submitSetup, showsErrors} = useSetupDraft(
        onTypedTextChange,
        Boolean(scoreTexts.me || scoreTexts.opponent),
    );
    const fieldProps = {setup, onChange: changeSetup, recentValues: useRecentValues()};
    const scores = mapSides((side) => Number(scoreTexts[side]));
    const areScoresValid = SIDES.every((side) => SCORE_PATTERN.test(scoreTexts[side]));

    function saveGame() {
        createRecord('game', createPastGame(setup, {scores, result, playedAt: date.toISOString()}, environment));
        triggerHaptic('success');
        showToast('Game added');
        onSaved();
    }

    return (
        <Screen>
            <ScreenHeader title="Add a past game" onClose={onClose} />
            <ScreenContent>
                {SIDES.map((side) => (
                    <SideFactionField key={side} {...fieldProps} side={side} showsError={showsErrors} />
                ))}
                <Field error={showsErrors && !areScoresValid ? 'Enter both scores as whole numbers' : null}>
                    <FieldRow>
                        {SIDES.map((side) => (
                            <TextInputField
                                key={side}
                                label={`${POSSESSIVES[side]} score`}
                                placeholder="Victory points"
                                value={scoreTexts[side]}
                                onChangeText={(text) => setScoreTexts((texts) => ({...texts, [side]: text}))}
                                inputMode="numeric"
                                returnKeyType="done"
                                maxLength={3}
                            />
                        ))}
                    </FieldRow>
                </Field>
                <Field label="Result">
                    <ResultControl
                        result={result ?? (areScoresValid ? compareScores(scores) : null)}
                        onChange={setResult}
                    />
                </Field>
                <FieldRow>
                    <DateField
                        label="Date played"
                        date={date}
                        maxDate={now}
                        onChange={(day) => setDate(min([setHours(day, NOON_HOUR), now]))}
                    />
                    <SeasonField setup={setup} onChange={changeSetup} offersOpenPlay />
                </FieldRow>
                <NameField {...fieldProps} field="opponentName" label="Opponent · optional" placeholder="Name" />
                <MyListField setup={setup} onChange={changeSetup} />
                <NameField {...fieldProps} field="battleplan" label="Battleplan · optional" placeholder="Name" />
                <NameField {...fieldProps} field="eventName" label="Event · optional" placeholder="League or event" />
            </ScreenContent>
            <ScreenFooter>
                <Button
                    label="Save game"
                    icon={Check}
                    flex={1}
                    onPress={() => submitSetup(saveGame, areScoresValid ? [] : ['both scores'])}
                />
            </ScreenFooter>
        </Screen>
    );
}
