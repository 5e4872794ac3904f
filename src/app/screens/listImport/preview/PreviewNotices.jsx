import Layers from 'lucide-react-native/icons/layers';
import Scale from 'lucide-react-native/icons/scale';
import {formatCount} from 'core/text';
import {Notice} from 'app/components';

const ARRANGEMENT_FAILURES = {
    impossible: 'These units make no legal set of regiments',
    tooLarge: 'There are too many units to arrange',
};

function ArrangementNotice({preview: {arrangementStatus, resolvedList}, onArrange}) {
    const {unassignedUnits, regiments, dropCount} = resolvedList;
    if (ARRANGEMENT_FAILURES[arrangementStatus]) {
        return (
            <Notice
                tone="warning"
                title={ARRANGEMENT_FAILURES[arrangementStatus]}
                detail="They import as they are, and you can place them later."
            />
        );
    }
    if (arrangementStatus) {
        return (
            <Notice
                tone="success"
                title={`Arranged into ${formatCount(regiments.length, 'regiment')}, ${formatCount(dropCount, 'drop')}`}
                actionLabel="Undo"
                onAction={() => onArrange(false)}
            />
        );
    }
    return (
        unassignedUnits.length > 0 && (
            <Notice
                icon={Layers}
                title={`${formatCount(unassignedUnits.length, 'unit')} in no regiment`}
                actionLabel="Arrange regiments"
                onAction={() => onArrange(true)}
            />
        )
    );
}

function PointsNotice({preview: {printedPoints, unlistedPoints, unmatchedLines, resolvedList}}) {
    if (unlistedPoints > 0) {
        return (
            <Notice
                tone="warning"
                title="Part of this list may be missing"
                detail={`It says ${printedPoints} points, but its lines add up to ${printedPoints - unlistedPoints}. Check that all of it was copied.`}
            />
        );
    }
    const difference = resolvedList.totalPoints - printedPoints;
    if (printedPoints === null || difference === 0) {
        return null;
    }
    const comparison = `${formatCount(Math.abs(difference), 'point')} ${difference > 0 ? 'more' : 'less'}`;
    return (
        <Notice
            icon={Scale}
            title={`Printed as ${printedPoints} points`}
            detail={`${unmatchedLines.length > 0 ? 'The matched units cost' : 'With the loaded rules it costs'} ${comparison}.`}
        />
    );
}

/**
 * What the player should know about the list as a whole.
 *
 * @param {object} props
 * @param {import('./useImportPreview').ImportPreview} props.preview
 * @param {(isArranged: boolean) => void} props.onArrange
 * @param {() => void} props.onChangeFaction
 */
export function PreviewNotices({preview, onArrange, onChangeFaction}) {
    const {unmatchedLines, resolvedList} = preview;
    const namedLineCount = unmatchedLines.filter(({name}) => name !== null).length;

    return (
        <>
            {namedLineCount > resolvedList.units.length && (
                <Notice
                    tone="warning"
                    title={`Most of these aren’t ${resolvedList.factionName} units`}
                    actionLabel="Change faction"
                    onAction={onChangeFaction}
                />
            )}
            <PointsNotice preview={preview} />
            <ArrangementNotice preview={preview} onArrange={onArrange} />
        </>
    );
}
