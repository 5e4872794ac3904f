import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings2 from 'lucide-react-native/icons/settings-2';
import {BottomSheet, Card, CardItem, Notice, SegmentedControl} from 'app/components';
import {changeRound} from 'core/games';
import {joinDetails} from 'core/text';

/**
 * The round picker, which also leads to the log and the set-up.
 *
 * @param {import('./TrackerSheet').TrackerSheetProps & {onEditSetup: () => void}} props
 */
export function RoundSheet({tracker: {state, dispatch, openSheet}, onEditSetup, onClose}) {
    const {game} = state;

    function selectRound(round) {
        onClose();
        dispatch(changeRound, {round});
    }

    function editSetup() {
        onClose();
        onEditSetup();
    }

    return (
        <BottomSheet
            title="Go to round"
            subtitle={joinDetails([game.battleplan, game.season?.name ?? 'Open play'])}
            onClose={onClose}>
            <SegmentedControl
                accessibilityLabel="Round"
                options={state.rounds.map(({round}) => ({value: round, label: String(round)}))}
                value={game.currentRound}
                onChange={selectRound}
            />
            {game.battleplanRules?.note ? <Notice title={game.battleplan} detail={game.battleplanRules.note} /> : null}
            <Card>
                <CardItem
                    title="Game log"
                    detail="Check or correct an earlier turn"
                    icon={ScrollText}
                    hasChevron
                    onPress={() => openSheet('log')}
                />
                <CardItem
                    title="Edit set-up"
                    detail="Recorded points are kept"
                    icon={Settings2}
                    hasChevron
                    onPress={editSetup}
                />
            </Card>
        </BottomSheet>
    );
}
