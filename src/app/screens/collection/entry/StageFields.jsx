import {StyleSheet, View} from 'react-native';
import {STAGES} from 'core/collection';
import {formatCount} from 'core/text';
import {Card, Field, Icon, Stepper, Text, Tile, TileGrid} from 'app/components';
import {useHaptics} from 'app/hooks';
import {SPACING} from 'app/theme';
import {STAGE_APPEARANCES} from '../stageAppearances';

/** @typedef {import('core/ports/apiSchema').CollectionStage} CollectionStage */

/**
 * A choice of one of the six stages.
 *
 * @param {{stage: CollectionStage, onChange: (stage: CollectionStage) => void}} props
 */
export function StageField({stage: selectedStage, onChange}) {
    const triggerHaptic = useHaptics();

    function selectStage(stage) {
        triggerHaptic('light');
        onChange(stage);
    }

    return (
        <Field label="Stage">
            <View role="radiogroup" aria-label="Stage">
                <TileGrid columnCount={3}>
                    {STAGES.map((stage) => {
                        const {label, icon} = STAGE_APPEARANCES[stage];
                        const isSelected = stage === selectedStage;
                        return (
                            <Tile key={stage} label={label} isSelected={isSelected} onPress={() => selectStage(stage)}>
                                <Icon source={icon} size={24} color={isSelected ? 'accent' : 'textSecondary'} />
                            </Tile>
                        );
                    })}
                </TileGrid>
            </View>
        </Field>
    );
}

/**
 * Asks how many of an item's models take its new stage.
 *
 * @param {object} props
 * @param {import('core/ports/apiSchema').CollectionItem} props.draft
 * @param {CollectionStage} props.previousStage
 * @param {number} props.movedCount Infinity means all, whatever the quantity becomes.
 * @param {(movedCount: number) => void} props.onChange
 */
export function MovedCountField({draft: {stage, quantity}, previousStage, movedCount, onChange}) {
    const remainingCount = quantity - movedCount;
    const previousLabel = STAGE_APPEARANCES[previousStage].label;
    return (
        <Card>
            <Stepper
                label={`Move to ${STAGE_APPEARANCES[stage].label}`}
                accessibilityLabel="Miniatures to move"
                value={Math.min(movedCount, quantity)}
                valueColor="accent"
                min={1}
                max={quantity}
                formatValue={(count) => (count === quantity ? `All ${count}` : `${count} of ${quantity}`)}
                onChange={(count) => onChange(count === quantity ? Infinity : count)}
            />
            <Text variant="caption" color="textSecondary" align="center" style={styles.hint}>
                {remainingCount > 0
                    ? `${formatCount(remainingCount, 'miniature')} will stay at ${previousLabel}.`
                    : 'Move fewer to split this entry.'}
            </Text>
        </Card>
    );
}

const styles = StyleSheet.create({
    hint: {padding: SPACING.gap},
});
