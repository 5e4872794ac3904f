import isEqual from 'lodash/isEqual.js';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {memo, useState} from 'react';
import {View} from 'react-native';
import {Card, CardItem, ChipRow, FilterChip, Icon, IconButton, Row, Text, Touchable} from 'app/components';
import {AbilityCard} from 'app/components/rules/AbilityCard';
import {AbilitySheet} from 'app/components/rules/AbilitySheet';
import {useHaptics} from 'app/hooks';
import {useTextFit} from 'app/hooks/useTextFit';
import {createThemedStyles, SPACING, TARGET_SIZE} from 'app/theme';
import {getUsePeriod} from 'core/games';
import {CollapseTransition} from './CollapseTransition';

/** @typedef {import('core/games/checklist').ChecklistItem} ChecklistItem */

/**
 * @typedef {object} ReminderCardProps
 * @property {boolean} lacksCommandPoints
 * @property {(change: {reminder: object, unit: object | null, isUsed: boolean}) => void} onSetUsed
 * @property {(title: string) => void} onToggleHidden
 */

function Tick({title, isChecked, onPress}) {
    const styles = useStyles();

    return (
        <Touchable role="checkbox" aria-label={title} aria-checked={isChecked} onPress={onPress} style={styles.target}>
            <View style={[styles.tick, isChecked && styles.checkedTick]}>
                {isChecked && <Icon source={Check} size={16} color="background" />}
            </View>
        </Touchable>
    );
}

/** A tap on the line opens the text again, because an effect often outlasts its use. */
function UsedReminder({reminder, sourceLabel, tick}) {
    const styles = useStyles();
    const [isReading, setIsReading] = useState(false);
    const {isNarrow} = useTextFit();
    const {ability} = reminder;
    const usedText = `Used this ${getUsePeriod(reminder)}`;

    return (
        <Card isPadded style={styles.usedCard}>
            <Touchable accessibilityHint="Shows the ability" onPress={() => setIsReading(true)} style={styles.usedLine}>
                <Text variant="heading" color="textTertiary" numberOfLines={1} style={styles.usedTitle}>
                    {ability.title}
                </Text>
                <Text variant="caption" color="textTertiary">
                    {isNarrow ? 'Used' : usedText}
                </Text>
            </Touchable>
            {tick}
            {isReading && (
                <AbilitySheet
                    title={usedText}
                    subtitle={sourceLabel}
                    abilities={[ability]}
                    onClose={() => setIsReading(false)}
                />
            )}
        </Card>
    );
}

function HiddenReminder({title, sourceLabel, onShow}) {
    return (
        <Card>
            <CardItem
                title={title}
                detail={sourceLabel}
                action={
                    <IconButton icon={Eye} color="accent" accessibilityLabel={`Unhide ${title}`} onPress={onShow} />
                }
            />
        </Card>
    );
}

function ReminderBody(props) {
    const {reminder, sectionName, sourceLabel, uses, isUsed, lacksCommandPoints, onSetUsed, onToggleHidden} = props;
    const styles = useStyles();
    const triggerHaptic = useHaptics();
    const {title} = reminder.ability;
    const toggleUse = (use) => onSetUsed({reminder, unit: use.unit, isUsed: !use.isUsed});

    function handleTick() {
        triggerHaptic(lacksCommandPoints && !isUsed ? 'warning' : 'light');
        toggleUse(uses.find((use) => !use.isUsed) ?? uses.at(-1));
    }

    if (sectionName === 'hidden') {
        return <HiddenReminder title={title} sourceLabel={sourceLabel} onShow={() => onToggleHidden(title)} />;
    }
    const tick = uses.length > 0 && <Tick title={title} isChecked={isUsed} onPress={handleTick} />;
    if (isUsed) {
        return <UsedReminder reminder={reminder} sourceLabel={sourceLabel} tick={tick} />;
    }
    return (
        <AbilityCard
            ability={reminder.ability}
            sourceLabel={sourceLabel}
            trailing={
                <Row gap={0} style={styles.controls}>
                    <Touchable aria-label={`Hide ${title}`} onPress={() => onToggleHidden(title)} style={styles.target}>
                        <Icon source={EyeOff} size={18} color="textTertiary" />
                    </Touchable>
                    {tick}
                </Row>
            }>
            {lacksCommandPoints && (
                <Text variant="caption" color="warning">
                    Not enough command points. You can still tick it.
                </Text>
            )}
            {uses.length > 1 && (
                <ChipRow>
                    {uses.map((use) => (
                        <FilterChip
                            key={use.unit.id}
                            label={use.unit.name}
                            isSelected={use.isUsed}
                            onPress={() => toggleUse(use)}
                        />
                    ))}
                </ChipRow>
            )}
        </AbilityCard>
    );
}

function ReminderCardContent(props) {
    return (
        <CollapseTransition isCollapsed={props.isUsed}>
            <ReminderBody {...props} />
        </CollapseTransition>
    );
}

/**
 * An ability with its tick. It collapses to one line once it is used. The props are compared by value, because every
 * event creates new `uses`.
 *
 * @type {React.FC<ChecklistItem & ReminderCardProps>}
 */
export const ReminderCard = memo(ReminderCardContent, isEqual);

const useStyles = createThemedStyles((colors) => ({
    controls: {margin: -10, marginLeft: -SPACING.gap},
    target: {width: TARGET_SIZE, height: TARGET_SIZE, alignItems: 'center', justifyContent: 'center'},
    tick: {
        width: 26,
        height: 26,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderColor: colors.borderStrong,
        borderRadius: 13,
    },
    checkedTick: {borderColor: colors.success, backgroundColor: colors.success},
    usedCard: {flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 0, paddingVertical: 2, paddingRight: 2},
    usedLine: {flex: 1, minHeight: TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.gap},
    usedTitle: {flexShrink: 1},
}));
