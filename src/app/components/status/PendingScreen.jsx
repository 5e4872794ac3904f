import Trash from 'lucide-react-native/icons/trash-2';
import {useRecord} from 'app/hooks';
import {Button} from '../controls/Button';
import {EmptyState} from '../feedback/EmptyState';
import {FailureScreen} from '../feedback/ErrorBoundary';
import {LoadingState} from '../feedback/LoadingState';
import {Screen, ScreenContent} from '../layout/Screen';
import {ScreenHeader} from '../layout/ScreenHeader';

/**
 * Stands in for a screen whose query is loading or has failed.
 *
 * @param {{query: import('@tanstack/react-query').UseQueryResult, onBack: () => void}} props
 */
export function PendingScreen({query, onBack}) {
    if (query.isError) {
        return (
            <FailureScreen
                message="This couldn’t be read from your phone’s storage. Nothing was deleted."
                onRetry={query.refetch}
                onBack={onBack}
            />
        );
    }
    return (
        <Screen>
            <ScreenHeader onBack={onBack} />
            <ScreenContent>
                <LoadingState />
            </ScreenContent>
        </Screen>
    );
}

/**
 * Renders a screen once its record is loaded, and covers the loading, failed and deleted states.
 *
 * @param {object} props
 * @param {string} props.recordId
 * @param {string} props.noun What the player calls the record: "list" or "game".
 * @param {() => void} props.onBack
 * @param {(record: import('core/sync/records').LocalRecord) => React.ReactNode} props.children
 */
export function RecordLoader({recordId, noun, onBack, children}) {
    const query = useRecord(recordId);

    if (!query.isSuccess) {
        return <PendingScreen query={query} onBack={onBack} />;
    }
    if (query.data?.body) {
        return children(query.data);
    }
    return (
        <Screen>
            <ScreenHeader onBack={onBack} />
            <ScreenContent hasBottomInset>
                <EmptyState
                    icon={Trash}
                    title={`This ${noun} was deleted`}
                    message="It was removed on this phone or on another of your devices.">
                    <Button label="Go back" variant="secondary" onPress={onBack} />
                </EmptyState>
            </ScreenContent>
        </Screen>
    );
}
