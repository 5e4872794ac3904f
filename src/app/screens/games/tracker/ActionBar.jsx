import {StyleSheet} from 'react-native';
import {Divider, Row} from 'app/components';
import {SPACING} from 'app/theme';
import {LastActionLine, UndoButton, useUndo} from './UndoControls';

/**
 * The last action, then Undo beside the view's primary button, which is the child. Without one it takes a single line.
 *
 * @param {{tracker: import('./useTracker').Tracker, children?: React.ReactNode}} props
 */
export function ActionBar({tracker, children}) {
    const undo = useUndo(tracker);

    return (
        <>
            <Divider />
            <Row gap={0}>
                <LastActionLine undo={undo} hasLogLabel={Boolean(children)} onPress={() => tracker.openSheet('log')} />
                {!children && <UndoButton undo={undo} isInline />}
            </Row>
            {children ? (
                <Row style={styles.buttons}>
                    <UndoButton undo={undo} />
                    {children}
                </Row>
            ) : null}
        </>
    );
}

const styles = StyleSheet.create({
    buttons: {alignItems: 'stretch', paddingHorizontal: SPACING.card, paddingBottom: SPACING.gap},
});
