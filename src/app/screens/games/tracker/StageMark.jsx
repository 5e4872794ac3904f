import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {Diamond, Icon, Text} from 'app/components';

export const STAGE_MARK_SIZE = 30;

/**
 * The diamond that shows a tactic's status.
 *
 * @param {{status: import('core/games/tactics').CardStage['status'], points: number}} props `points` is what an
 *     available tactic would score.
 */
export function StageMark({status, points}) {
    switch (status) {
        case 'achieved':
            return (
                <Diamond size={STAGE_MARK_SIZE} color="success">
                    <Icon source={Check} size={14} color="background" strokeWidth={3} />
                </Diamond>
            );
        case 'failed':
            return (
                <Diamond size={STAGE_MARK_SIZE} color="danger" isOutlined>
                    <Icon source={X} size={13} color="danger" strokeWidth={2.5} />
                </Diamond>
            );
        case 'available':
            return (
                <Diamond size={STAGE_MARK_SIZE} isOutlined>
                    <Text variant="micro" color="accent" maxFontSizeMultiplier={1}>
                        +{points}
                    </Text>
                </Diamond>
            );
        default:
            return (
                <View style={styles.frame}>
                    <Diamond size={16} color="borderStrong" isOutlined />
                </View>
            );
    }
}

const styles = StyleSheet.create({
    frame: {width: STAGE_MARK_SIZE, height: STAGE_MARK_SIZE, alignItems: 'center', justifyContent: 'center'},
});
