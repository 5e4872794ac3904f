import {findGlossaryEntry} from 'core/rules';
import {useSharedRules} from 'app/hooks';
import {Card} from '../cards/Card';
import {LoadingState} from '../feedback/LoadingState';
import {Notice} from '../feedback/Notice';
import {BottomSheet} from '../sheets/BottomSheet';
import {Text} from '../Text';
import {RuleMarkup} from './RuleMarkup';

/**
 * A game term above its explanation.
 *
 * @param {{term?: string, body: string}} props
 */
export function GlossaryCard({term, body}) {
    return (
        <Card isPadded>
            {term ? (
                <Text variant="heading" role="heading">
                    {term}
                </Text>
            ) : null}
            <RuleMarkup text={body} />
        </Card>
    );
}

/**
 * Explains keywords or weapon abilities.
 *
 * @param {object} props Also accepts the props of `BottomSheet`.
 * @param {string} props.title
 * @param {string[]} props.terms
 * @param {string} props.fallbackText Shown for a term that the glossary lacks.
 */
export function GlossarySheet({title, terms, fallbackText, ...sheetProps}) {
    const {data: sharedRules, isError, refetch} = useSharedRules();

    function renderContent() {
        if (isError) {
            return (
                <Notice tone="danger" title="The glossary couldn’t be read" actionLabel="Retry" onAction={refetch} />
            );
        }
        if (!sharedRules) {
            return <LoadingState rowCount={terms.length} />;
        }
        return terms.map((term) => (
            <GlossaryCard
                key={term}
                term={term === title ? undefined : term}
                body={findGlossaryEntry(sharedRules.glossary, term)?.body ?? fallbackText}
            />
        ));
    }

    return (
        <BottomSheet title={title} {...sheetProps}>
            {renderContent()}
        </BottomSheet>
    );
}
