import {useState} from 'react';
import {BottomSheet, Card, ChipRow, FilterChip, Stepper, TextInputField} from 'app/components';
import {useSummaries} from 'app/hooks';
import {
    findAttempt,
    getTacticRules,
    isTacticNameUsed,
    listRecentValues,
    MAX_GAME_NAME_LENGTH,
    suggestTacticNames,
} from 'core/games';
import {POSSESSIVES} from '../../sideWords';
import {OutcomeButtons} from './OutcomeButtons';

const MAX_SUGGESTION_COUNT = 8;

/**
 * The tactic picker of a game without cards: a suggested or typed name, its points, and the outcome.
 *
 * @param {import('./TrackerSheet').TrackerSheetProps & {slot: import('core/games/tactics').TacticSlot}} props
 */
export function NamedTacticSheet({tracker, slot, onClose}) {
    const {state} = tracker;
    const {pointsPerTactic, allowsCustomName} = getTacticRules(state.game);
    const attempt = findAttempt(state, slot);
    const [name, setName] = useState(attempt?.name ?? '');
    const [points, setPoints] = useState(attempt?.isAchieved ? attempt.points : pointsPerTactic);
    const similarGames = useSummaries('game').filter(({seasonId}) => seasonId === (state.game.season?.id ?? null));
    const suggestions = suggestTacticNames(state, slot, listRecentValues(similarGames, 'tacticNames'));
    const isNameUsed = isTacticNameUsed(state, slot, name);

    return (
        <BottomSheet
            title={`${POSSESSIVES[slot.side]} battle tactic`}
            subtitle={`Round ${slot.round} · One tactic per side each round`}
            footer={
                <OutcomeButtons
                    tracker={tracker}
                    attempt={{...slot, name, points}}
                    isDisabled={isNameUsed}
                    onRecorded={onClose}
                />
            }
            onClose={onClose}>
            {allowsCustomName && (
                <TextInputField
                    label="Tactic name · optional"
                    placeholder="Type a name"
                    value={name}
                    onChangeText={setName}
                    maxLength={MAX_GAME_NAME_LENGTH}
                    autoCapitalize="words"
                    returnKeyType="done"
                    error={isNameUsed ? 'That tactic was already attempted in this battle' : null}
                />
            )}
            {suggestions.length > 0 && (
                <ChipRow>
                    {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((suggestion) => (
                        <FilterChip
                            key={suggestion}
                            label={suggestion}
                            isSelected={suggestion === name}
                            onPress={() => setName(suggestion)}
                        />
                    ))}
                </ChipRow>
            )}
            <Card>
                <Stepper label="Victory points" value={points} max={99} onChange={(value) => setPoints(value)} />
            </Card>
        </BottomSheet>
    );
}
