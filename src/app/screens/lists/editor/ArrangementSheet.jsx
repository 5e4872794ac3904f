import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import Flag from 'lucide-react-native/icons/flag';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import {useMemo} from 'react';
import {applyArrangement, arrangeRegiments, MAX_ARRANGED_HERO_COUNT, MAX_ARRANGED_UNIT_COUNT} from 'core/armyLists';
import {formatCount, joinNames} from 'core/text';
import {BottomSheet, Button, Card, CardItem, Notice} from 'app/components';
import {useServices} from 'app/hooks';
import {Comparison} from '../Comparison';

const TITLE = 'Arrange regiments';

const NOTICES_BY_STATUS = {
    alreadyOptimal: {
        tone: 'success',
        title: 'Already at the fewest drops',
        detail: 'No legal arrangement of these units does better.',
    },
    impossible: {
        tone: 'warning',
        title: 'These units have no legal arrangement',
        detail: 'Add a hero who can be the general, and any leader or companion that a unit must be fielded with.',
    },
    tooLarge: {
        tone: 'warning',
        title: 'This list is too large to arrange',
        detail: `It works with up to ${MAX_ARRANGED_UNIT_COUNT} units and ${MAX_ARRANGED_HERO_COUNT} different heroes. Tap a unit to move it yourself.`,
    },
};

function formatNames(units) {
    return joinNames(units.map(({name}) => name));
}

function describeOutcome({regimentCount, auxiliaries, totalPoints}, resolvedList) {
    const auxiliariesText =
        auxiliaries.length > 0 ? formatCount(auxiliaries.length, 'auxiliary', 'auxiliaries') : 'no auxiliaries';
    const groupsText = `${formatCount(regimentCount, 'regiment')} and ${auxiliariesText}.`;
    const difference = totalPoints - resolvedList.totalPoints;
    return difference === 0
        ? groupsText
        : `${groupsText}\n${difference > 0 ? 'Adds' : 'Saves'} ${Math.abs(difference)} points of auxiliary surcharge.`;
}

function ArrangementPreview({preview: {regiments, regimentsOfRenown, auxiliaries, unassignedUnits}}) {
    return (
        <Card>
            {regiments.map(({id, leader, members}) => (
                <CardItem
                    key={id}
                    icon={leader.isGeneral ? Crown : Star}
                    iconColor="accent"
                    title={leader.name}
                    titleVariant="heading"
                    detail={members.length > 0 ? formatNames(members) : 'No other units'}
                />
            ))}
            {regimentsOfRenown.map(({id, name}) => (
                <CardItem key={id} icon={Flag} title={name} titleVariant="heading" detail="Regiment of Renown" />
            ))}
            {auxiliaries.length > 0 && (
                <CardItem icon={Users} title="Auxiliaries" titleVariant="heading" detail={formatNames(auxiliaries)} />
            )}
            {unassignedUnits.length > 0 && (
                <CardItem
                    icon={TriangleAlert}
                    iconColor="warning"
                    title="Not in this army’s rules"
                    detail={formatNames(unassignedUnits)}
                />
            )}
        </Card>
    );
}

/**
 * Previews the arrangement with the fewest drops, and applies it on request.
 *
 * @param {import('./useListEditor').EditorProps} props
 */
export function ArrangementSheet({resolvedList, editor}) {
    const {environment} = useServices();
    const {status, arrangement, preview} = useMemo(
        () => arrangeRegiments(resolvedList, environment),
        [resolvedList, environment],
    );

    function saveArrangement() {
        editor.closeSheet();
        editor.editList((list) => applyArrangement(list, arrangement), {undoMessage: 'Regiments arranged'});
    }

    if (status !== 'improved') {
        return (
            <BottomSheet
                title={TITLE}
                onClose={editor.closeSheet}
                footer={<Button label="Done" flex={1} onPress={editor.closeSheet} />}>
                <Notice {...NOTICES_BY_STATUS[status]} />
            </BottomSheet>
        );
    }
    return (
        <BottomSheet
            title={TITLE}
            subtitle="The legal arrangement with the fewest drops"
            onClose={editor.closeSheet}
            footer={
                <>
                    <Button label="Cancel" variant="secondary" flex={4} onPress={editor.closeSheet} />
                    <Button label="Apply" icon={Check} flex={7} onPress={saveArrangement} />
                </>
            }>
            <Card>
                <Comparison
                    before={{
                        label: 'Drops now',
                        value: resolvedList.unassignedUnits.length > 0 ? '–' : resolvedList.dropCount,
                    }}
                    after={{label: 'Drops after', value: preview.dropCount}}>
                    {describeOutcome(preview, resolvedList)}
                </Comparison>
            </Card>
            {preview.general.id !== resolvedList.general?.id && (
                <Notice tone="accent" icon={Crown} title={`${preview.general.name} becomes the general`} />
            )}
            <ArrangementPreview preview={preview} />
        </BottomSheet>
    );
}
