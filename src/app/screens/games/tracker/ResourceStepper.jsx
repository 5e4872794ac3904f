import {memo} from 'react';
import {Stepper} from 'app/components';
import {changeResource, RESOURCE_LABELS} from 'core/games';
import {POSSESSIVES} from '../sideWords';

/**
 * What a side has left of one resource.
 *
 * @type {React.FC<{
 *     dispatch: import('./useTracker').Tracker['dispatch'],
 *     side: import('core/games/sides').Side,
 *     resource: import('core/games/resources').Resource,
 *     value: number,
 * } & Partial<React.ComponentProps<typeof Stepper>>>}
 */
export const ResourceStepper = memo(function ResourceStepperContent({dispatch, side, resource, ...stepperProps}) {
    return (
        <Stepper
            label={RESOURCE_LABELS[resource]}
            accessibilityLabel={`${POSSESSIVES[side]} ${RESOURCE_LABELS[resource].toLowerCase()}`}
            onChange={(_, delta) => dispatch(changeResource, {side, resource, delta})}
            {...stepperProps}
        />
    );
});
