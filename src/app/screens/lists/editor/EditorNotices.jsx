import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useState} from 'react';
import {getPointsReview, listHints} from 'core/armyLists';
import {formatCount} from 'core/text';
import {Button, Notice} from 'app/components';
import {HintNotice, ViolationNotice} from '../RuleNotices';

const COLLAPSED_VIOLATION_COUNT = 3;

/**
 * The pending points review and the violations. A valid list shows its first hint instead.
 *
 * @param {import('./useListEditor').EditorProps & {onReview: () => void}} props
 */
export function EditorNotices({resolvedList, violations, editor, onReview}) {
    const [isExpanded, setIsExpanded] = useState(false);
    // The roster of an empty list already asks for a hero.
    const relevantViolations = violations.filter(
        ({code}) => code !== 'missingGeneral' || resolvedList.units.length > 0,
    );
    const shownViolations = isExpanded ? relevantViolations : relevantViolations.slice(0, COLLAPSED_VIOLATION_COUNT);
    const hiddenCount = relevantViolations.length - shownViolations.length;
    const [hint] = violations.length === 0 ? listHints(resolvedList) : [];

    return (
        <>
            {getPointsReview(resolvedList, violations) && (
                <Notice
                    tone="accent"
                    icon={RefreshCw}
                    title="New rules data changed this list"
                    actionLabel="Review"
                    onAction={onReview}
                />
            )}
            {shownViolations.map((violation) => (
                <ViolationNotice key={violation.key} violation={violation} onFix={editor.runAction} />
            ))}
            {hiddenCount > 0 && (
                <Button
                    label={`Show ${formatCount(hiddenCount, 'more problem')}`}
                    variant="dangerText"
                    onPress={() => setIsExpanded(true)}
                />
            )}
            {hint && <HintNotice hint={hint} onFix={editor.runAction} />}
        </>
    );
}
