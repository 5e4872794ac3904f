import {StyleSheet, View} from 'react-native';
import {OutlinedEmblem, Row, Screen, ScreenContent, ScreenHeader, Text} from 'app/components';
import {SPACING} from 'app/theme';

/**
 * The frame of an account form. It starts at the top, so the inputs stay above the keyboard.
 *
 * @param {object} props
 * @param {import('app/components/Icon').IconSource} props.icon
 * @param {string} props.title
 * @param {string} props.message
 * @param {() => void} props.onBack
 * @param {React.ReactNode} props.children
 */
export function FormScreen({icon, title, message, onBack, children}) {
    return (
        <Screen>
            <ScreenHeader onBack={onBack} />
            <ScreenContent hasBottomInset>
                <Row gap={SPACING.card} style={styles.heading}>
                    <OutlinedEmblem icon={icon} width={60} />
                    <View style={styles.texts}>
                        <Text variant="title" role="heading">
                            {title}
                        </Text>
                        <Text color="textSecondary">{message}</Text>
                    </View>
                </Row>
                {children}
            </ScreenContent>
        </Screen>
    );
}

/**
 * Sets a form's buttons and failure notice apart from its inputs.
 *
 * @param {{children: React.ReactNode}} props
 */
export function FormActions({children}) {
    return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
    heading: {paddingBottom: SPACING.card},
    texts: {flex: 1},
    actions: {gap: SPACING.gap, paddingTop: SPACING.gap},
});
