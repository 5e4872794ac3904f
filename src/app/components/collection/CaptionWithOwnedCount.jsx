import PackageCheck from 'lucide-react-native/icons/package-check';
import {StyleSheet} from 'react-native';
import {Icon, Row, Text} from 'app/components';

/**
 * A unit's caption, followed by the number of its models in the collection when there are any.
 *
 * @param {{ownedCount: number, children: React.ReactNode}} props
 */
export function CaptionWithOwnedCount({ownedCount, children}) {
    return (
        <Row style={styles.caption}>
            <Text variant="caption" color="textSecondary" style={styles.text}>
                {children}
            </Text>
            {ownedCount > 0 && (
                <Row gap={4}>
                    <Icon source={PackageCheck} size={14} color="success" />
                    <Text variant="caption" color="success">
                        Own {ownedCount}
                    </Text>
                </Row>
            )}
        </Row>
    );
}

const styles = StyleSheet.create({
    caption: {flexWrap: 'wrap', rowGap: 2},
    text: {flexShrink: 1},
});
