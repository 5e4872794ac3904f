import {Component} from 'react';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Button} from '../controls/Button';
import {Screen, ScreenContent} from '../layout/Screen';
import {ScreenHeader} from '../layout/ScreenHeader';
import {EmptyState} from './EmptyState';

/**
 * A whole screen that reports a failure and offers another attempt.
 *
 * @param {{message: string, onRetry: () => void, onBack?: () => void, children?: React.ReactNode}} props
 */
export function FailureScreen({message, onRetry, onBack, children}) {
    return (
        <Screen>
            <ScreenHeader onBack={onBack} />
            <ScreenContent hasBottomInset>
                <EmptyState icon={TriangleAlert} tone="danger" title="Something went wrong" message={message}>
                    <Button label="Try again" icon={RotateCcw} onPress={onRetry} />
                    {children}
                </EmptyState>
            </ScreenContent>
        </Screen>
    );
}

/**
 * Replaces children that fail to render with a recovery screen. Stored data is not touched.
 *
 * @extends {Component<{onGoHome?: () => void, children: React.ReactNode}>}
 */
export class ErrorBoundary extends Component {
    state = {hasFailed: false};

    static getDerivedStateFromError() {
        return {hasFailed: true};
    }

    render() {
        const {onGoHome, children} = this.props;
        if (!this.state.hasFailed) {
            return children;
        }
        return (
            <FailureScreen
                message="This screen couldn’t be shown. Your lists, games and collection are safe."
                onRetry={() => this.setState({hasFailed: false})}>
                {onGoHome && <Button label="Go to your lists" variant="secondary" onPress={onGoHome} />}
            </FailureScreen>
        );
    }
}
