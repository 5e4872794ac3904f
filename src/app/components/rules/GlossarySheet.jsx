import {findGlossaryEntry} from 'core/rules';
import {useSharedRules} from 'app/hooks';
import {Card} from '../cards/Card';
import {LoadingState} from '../feedback/LoadingState';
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
    const glossary = useSharedRules().data?.glossary;

    return (
        <BottomSheet title={title} {...sheetProps}>
            {glossary ? (
                terms.map((term) => (
                    <GlossaryCard
                        key={term}
                        term={term === title ? undefined : term}
                        body={findGlossaryEntry(glossary, term)?.body ?? fallbackText}
                    />
                ))
            ) : (
                <LoadingState rowCount={terms.length} />
            )}
        </BottomSheet>
    );
}
