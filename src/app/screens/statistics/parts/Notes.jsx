import {StyleSheet} from 'react-native';
import {Card, OutlinedEmblem, Row, Text} from 'app/components';
import {SPACING} from 'app/theme';

/**
 * Takes the position of a card that has no games yet, and says what will fill it.
 *
 * @param {{icon: import('app/components/Icon').IconSource, text: string}} props
 */
export function HintCard({icon, text}) {
    return (
        <Card isPadded>
            <Row gap={SPACING.card}>
                <OutlinedEmblem icon={icon} tone="neutral" width={34} />
                <Text variant="caption" color="textSecondary" style={styles.hint}>
                    {text}
                </Text>
            </Row>
        </Card>
    );
}

/**
 * Explains the figures of the card beside it.
 *
 * @param {{children: React.ReactNode}} props
 */
export function Footnote({children}) {
    return (
        <Text variant="caption" color="textTertiary" style={styles.footnote}>
            {children}
        </Text>
    );
}

const styles = StyleSheet.create({
    hint: {flex: 1},
    footnote: {paddingHorizontal: 4, paddingBottom: 4},
});
