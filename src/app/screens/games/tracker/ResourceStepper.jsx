import {Stepper} from 'app/components';
import {changeResource, getResources, RESOURCE_LABELS} from 'core/games';
import {POSSESSIVES} from '../sideWords';

/**
 * What a side has left of one resource.
 *
 * @param {object} props Also accepts the props of `Stepper`.
 * @param {import('./useTracker').Tracker} props.tracker
 * @param {import('core/games/sides').Side} props.side
 * @param {import('core/games/resources').Resource} props.resource
 */
export function ResourceStepper({tracker: {state, dispatch}, side, resource, ...stepperProps}) {
    return (
        <Stepper
            label={RESOURCE_LABELS[resource]}
            accessibilityLabel={`${POSSESSIVES[side]} ${RESOURCE_LABELS[resource].toLowerCase()}`}
            value={getResources(state, side)[resource]}
            onChange={(_, delta) => dispatch(changeResource, {side, resource, delta})}
            {...stepperProps}
        />
    );
}
