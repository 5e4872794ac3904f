import {LoadingState, Notice} from 'app/components';

/**
 * Stands in for an army whose rules are loading or could not be read.
 *
 * @param {{query: {isError: boolean, refetch: () => void}}} props
 */
export function ArmyLoadState({query}) {
    if (!query.isError) {
        return <LoadingState />;
    }
    return (
        <Notice
            tone="danger"
            title="The army’s rules couldn’t be read"
            detail="Your game is safe."
            actionLabel="Retry"
            onAction={() => query.refetch()}
        />
    );
}
