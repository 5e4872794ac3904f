import BookOpen from 'lucide-react-native/icons/book-open';
import {memo} from 'react';
import {highlightTerms, listMatchedTags} from 'core/rules';
import {joinDetails} from 'core/text';
import {useFaction} from 'app/hooks';
import {CardItem} from '../cards/CardItem';
import {FactionEmblem, OutlinedEmblem} from '../heraldry/Emblem';
import {Span, Text} from '../Text';

const EMBLEM_WIDTH = 30;

function renderHighlights(text, terms) {
    return highlightTerms(text, terms).map((run, index) =>
        run.isMatch ? (
            <Span key={index} color="accent">
                {run.text}
            </Span>
        ) : (
            run.text
        ),
    );
}

/**
 * A card row for one search result, with the matched words highlighted.
 *
 * @type {React.FC<{
 *     result: import('core/rules/search/searchRules').SearchResult,
 *     onPress: (entry: import('core/rules/search/entries').SearchEntry) => void,
 * }>}
 */
export const SearchResultRow = memo(function SearchResultRowContent({result, onPress}) {
    const {entry, terms} = result;
    const faction = useFaction(entry.factionId);
    const matchedTags = listMatchedTags(result);
    const hasPoints = entry.points !== undefined;

    return (
        <CardItem
            aria-label={[
                entry.title,
                entry.detail,
                ...matchedTags,
                ...(hasPoints ? [`${entry.points} points`] : []),
            ].join(', ')}
            title={renderHighlights(entry.title, terms)}
            detail={[
                entry.detail,
                ...renderHighlights(matchedTags.length > 0 ? ` · ${joinDetails(matchedTags)}` : '', terms),
            ]}
            leading={
                entry.group === 'reference' ? (
                    <OutlinedEmblem icon={BookOpen} width={EMBLEM_WIDTH} />
                ) : (
                    <FactionEmblem faction={faction} width={EMBLEM_WIDTH} />
                )
            }
            trailing={hasPoints && <Text variant="number">{entry.points}</Text>}
            hasChevron
            onPress={() => onPress(entry)}
        />
    );
});
