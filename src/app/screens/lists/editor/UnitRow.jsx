import isEqual from 'lodash/isEqual.js';
import Award from 'lucide-react-native/icons/award';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Crown from 'lucide-react-native/icons/crown';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Gem from 'lucide-react-native/icons/gem';
import Star from 'lucide-react-native/icons/star';
import Sword from 'lucide-react-native/icons/sword';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {listWeaponChoices} from 'core/armyLists';
import {formatCount} from 'core/text';
import {BadgeRow, CardItem, Diamond, Icon, Row, Span, StatusBadge, Text} from 'app/components';

const MARK_SIZE = 32;

function listBadges(unit) {
    const isForeign = !unit.armyUnit && !unit.isRemoved && unit.role !== 'regimentOfRenown';
    return [
        unit.isRemoved && {label: 'No longer in data', tone: 'warning'},
        isForeign && {label: 'Not in this army', tone: 'warning'},
        unit.isGeneral && {label: 'General', tone: 'accent'},
        unit.isUnique && {label: 'Unique'},
        unit.armyUnit?.isLegends && {label: 'Legends'},
        unit.isReinforced && {label: 'Reinforced', icon: ChevronsUp},
        ...unit.enhancements.map(({name, option}) => ({
            label: name,
            tone: 'accent',
            icon: option?.enhancementKind.startsWith('Artefact') ? Gem : Award,
        })),
        ...listWeaponChoices(unit).map(({name, count}) => count > 0 && {label: `${count} × ${name}`, icon: Sword}),
    ].filter(Boolean);
}

function UnitMark({unit: {isGeneral, role, size}}) {
    if (isGeneral || role === 'leader') {
        return (
            <Diamond size={MARK_SIZE} color={isGeneral ? 'actionFill' : 'accent'} isOutlined={!isGeneral}>
                <Icon source={isGeneral ? Crown : Star} size={14} color={isGeneral ? 'onActionFill' : 'accent'} />
            </Diamond>
        );
    }
    return (
        <View style={styles.mark}>
            <Text variant="label" color="textSecondary">
                ×{size}
            </Text>
        </View>
    );
}

/**
 * A unit with its choices and points. A tap opens its options, or the warscroll of a Regiment of Renown's member.
 *
 * @type {React.FC<{
 *     unit: import('core/armyLists/resolveUnits').ResolvedUnit,
 *     hasViolation?: boolean,
 *     editor: import('./useListEditor').ListEditor,
 * }>}
 */
export const UnitRow = memo(function UnitRowContent({unit, hasViolation = false, editor}) {
    const badges = listBadges(unit);
    const isEditable = unit.role !== 'regimentOfRenown';
    const labelParts = [
        unit.name,
        formatCount(unit.size, 'model'),
        isEditable && `${unit.points} points`,
        ...badges.map(({label}) => label),
        hasViolation && 'Breaks a rule',
    ];

    return (
        <CardItem
            aria-label={labelParts.filter(Boolean).join(', ')}
            title={<Span style={unit.isRemoved && styles.struck}>{unit.name}</Span>}
            titleVariant={unit.role === 'leader' ? 'heading' : 'strong'}
            titleColor={unit.isRemoved ? 'textTertiary' : 'textPrimary'}
            leading={<UnitMark unit={unit} />}
            hasChevron={!isEditable}
            trailing={
                isEditable && (
                    <Row>
                        {hasViolation && <Icon source={CircleAlert} size={18} color="danger" />}
                        <Text variant="number" color={unit.armyUnit ? 'textPrimary' : 'textTertiary'}>
                            {unit.points}
                        </Text>
                        <Icon source={EllipsisVertical} size={18} color="textTertiary" />
                    </Row>
                )
            }
            onPress={() =>
                isEditable
                    ? editor.runAction({kind: 'editUnit', unitId: unit.id})
                    : editor.openWarscroll(unit.warscrollId)
            }
            style={styles.row}>
            {badges.length > 0 && (
                <BadgeRow>
                    {badges.map((badge, index) => (
                        <StatusBadge key={index} {...badge} />
                    ))}
                </BadgeRow>
            )}
            {unit.notes ? (
                <Text variant="caption" color="textSecondary" numberOfLines={2}>
                    {unit.notes}
                </Text>
            ) : null}
        </CardItem>
    );
}, isEqual);

/**
 * The last row of a card of units, which adds to it.
 *
 * @param {{icon: import('app/components/Icon').IconSource}} props Also accepts the props of `CardItem`.
 */
export function ActionRow({icon, ...itemProps}) {
    return (
        <CardItem
            titleColor="accent"
            leading={
                <View style={styles.mark}>
                    <Icon source={icon} color="accent" />
                </View>
            }
            style={[styles.row, styles.actionRow]}
            {...itemProps}
        />
    );
}

const styles = StyleSheet.create({
    row: {gap: 9, paddingHorizontal: 9},
    actionRow: {paddingRight: 12},
    mark: {minWidth: MARK_SIZE, alignItems: 'center'},
    struck: {textDecorationLine: 'line-through'},
});
