import {Notice} from 'app/components';

/** Explains why a side that seized the initiative has no tactic to score. */
export function SeizedNotice() {
    return <Notice tone="warning" title="No tactics this turn" detail="That is the price of seizing the initiative." />;
}
