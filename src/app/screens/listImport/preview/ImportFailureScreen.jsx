import FileX from 'lucide-react-native/icons/file-x';
import {describeImportError, ListImportError} from 'core/listFormats';
import {EmptyState, Screen, ScreenContent, ScreenHeader} from 'app/components';

/**
 * Takes the preview's position for a list that cannot be imported. Any other error goes to the error boundary.
 *
 * @param {{error: Error, onBack: () => void, children: React.ReactNode}} props
 */
export function ImportFailureScreen({error, onBack, children}) {
    if (!(error instanceof ListImportError)) {
        throw error;
    }
    const {title, detail} = describeImportError(error);

    return (
        <Screen>
            <ScreenHeader title="Import preview" onBack={onBack} />
            <ScreenContent hasBottomInset>
                <EmptyState icon={FileX} tone="warning" title={title} message={detail}>
                    {children}
                </EmptyState>
            </ScreenContent>
        </Screen>
    );
}
