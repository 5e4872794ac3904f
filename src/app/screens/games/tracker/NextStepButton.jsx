import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Trophy from 'lucide-react-native/icons/trophy';
import {Button} from 'app/components';
import {useHaptics} from 'app/hooks';
import {changeRound, getNextStep} from 'core/games';

/**
 * The tracker's primary button, which always moves the game forward.
 *
 * @param {{tracker: import('./useTracker').Tracker, onEndGame: () => void}} props
 */
export function NextStepButton({tracker: {state, dispatch, openSheet}, onEndGame}) {
    const triggerHaptic = useHaptics();
    const {round} = state.current;

    function advanceRound() {
        triggerHaptic('medium');
        dispatch((game, _, environment) => changeRound(game, {round: game.currentRound + 1}, environment));
    }

    const propsByStep = {
        setTurnOrder: {label: `Start round ${round}`, icon: Flag, onPress: () => openSheet('turnOrder', {round})},
        endTurn: {
            label: state.activeSide === 'me' ? 'End your turn' : 'End their turn',
            icon: Hourglass,
            onPress: () => openSheet('endTurn', {round, side: state.activeSide}),
        },
        nextRound: {label: 'Next round', icon: ArrowRight, onPress: advanceRound},
        endGame: {label: 'See result', icon: Trophy, onPress: onEndGame},
    };

    return <Button flex={1} {...propsByStep[getNextStep(state)]} />;
}
