import {Card, CardItem, Section} from 'app/components';
import {OPTION_KIND_LABELS} from 'core/armyLists';
import {formatExtraPoints} from '../../pointsText';

/**
 * The formation, lores, terrain and cards of a list whose army is no longer in the rules, read-only.
 *
 * @param {Pick<import('../useListEditor').EditorProps, 'resolvedList'>} props
 */
export function SavedOptionsSection({resolvedList: {options, battleTacticCards}}) {
    const choices = [...options, ...battleTacticCards];
    if (choices.length === 0) {
        return null;
    }

    return (
        <Section title="Army options">
            <Card>
                {choices.map(({id, kind, name, points}) => (
                    <CardItem
                        key={id}
                        title={name}
                        detail={OPTION_KIND_LABELS[kind]}
                        valueText={formatExtraPoints(points)}
                    />
                ))}
            </Card>
        </Section>
    );
}
