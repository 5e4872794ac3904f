import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash from 'lucide-react-native/icons/trash';
import {StyleSheet} from 'react-native';
import {OPTION_KIND_LABELS, setRegimentOfRenownMemberCount} from 'core/armyLists';
import {formatCount, joinDetails} from 'core/text';
import {BottomSheet, Button, Card, CardItem, Notice, Stepper} from 'app/components';
import {AbilityCard} from 'app/components/rules/AbilityCard';
import {formatExtraPoints} from '../../pointsText';

function MemberRow({member, name, unitCount, onChangeCount, onOpenWarscroll}) {
    const isAdjustable = onChangeCount && member.max > member.min;
    return (
        <CardItem
            icon={ScrollText}
            title={name}
            detail={joinDetails([
                unitCount > 1 && `${unitCount} units`,
                formatCount(member.size, 'model'),
                formatExtraPoints(member.points),
            ])}
            hasChevron={!isAdjustable}
            onPress={onOpenWarscroll}
            action={
                isAdjustable && (
                    <Stepper
                        label={`of ${member.max}`}
                        accessibilityLabel={name}
                        value={unitCount}
                        min={member.min}
                        max={member.max}
                        onChange={onChangeCount}
                        style={styles.stepper}
                    />
                )
            }
        />
    );
}

/**
 * The members and rules of a Regiment of Renown.
 *
 * @param {import('../useListEditor').EditorProps & {
 *     choice: import('core/armyLists/resolveUnits').ResolvedRegimentOfRenown,
 *     footer: React.ReactNode,
 *     onClose: () => void,
 *     onChangeMemberCount?: (warscrollId: string, unitCount: number) => void,
 * }} props
 */
export function RegimentOfRenownSheet({resolvedList, editor, choice, footer, onClose, onChangeMemberCount}) {
    const {name, points, regiment, units} = choice;
    return (
        <BottomSheet
            title={name}
            subtitle={joinDetails([`${points} pts`, OPTION_KIND_LABELS.regimentOfRenown])}
            footer={footer}
            onClose={onClose}>
            {regiment ? (
                <Card>
                    {regiment.members.map((member) => (
                        <MemberRow
                            key={member.warscrollId}
                            member={member}
                            name={resolvedList.factionRules.warscrollsById.get(member.warscrollId).name}
                            unitCount={units.filter(({warscrollId}) => warscrollId === member.warscrollId).length}
                            onChangeCount={
                                onChangeMemberCount &&
                                ((unitCount) => onChangeMemberCount(member.warscrollId, unitCount))
                            }
                            onOpenWarscroll={() => editor.openWarscroll(member.warscrollId)}
                        />
                    ))}
                </Card>
            ) : (
                <Notice tone="warning" title="No longer in data" detail="It counts as its last known points." />
            )}
            {regiment?.rules.map((ability, index) => (
                <AbilityCard key={index} ability={ability} />
            ))}
        </BottomSheet>
    );
}

/**
 * The sheet of a Regiment of Renown that the list has.
 *
 * @param {import('../useListEditor').EditorProps & {regimentId: string}} props
 */
export function HiredRegimentSheet({resolvedList, editor, regimentId}) {
    const choice = resolvedList.regimentsOfRenown.find(({id}) => id === regimentId);
    if (!choice) {
        return null;
    }

    function removeRegiment() {
        editor.closeSheet();
        editor.runAction({kind: 'removeChoice', choice, removedName: choice.name});
    }

    return (
        <RegimentOfRenownSheet
            resolvedList={resolvedList}
            editor={editor}
            choice={choice}
            onClose={editor.closeSheet}
            onChangeMemberCount={(warscrollId, unitCount) =>
                editor.editList((list) => setRegimentOfRenownMemberCount(list, regimentId, warscrollId, unitCount))
            }
            footer={
                <>
                    <Button label="Remove" icon={Trash} variant="dangerText" flex={4} onPress={removeRegiment} />
                    <Button label="Done" flex={7} onPress={editor.closeSheet} />
                </>
            }
        />
    );
}

const styles = StyleSheet.create({
    stepper: {width: 144},
});
