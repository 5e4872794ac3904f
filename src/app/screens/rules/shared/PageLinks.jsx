import {Card, CardItem} from 'app/components';

/**
 * A card of rows that each open a faction or a warscroll.
 *
 * @param {{pages: import('core/rules/links').RelatedPage[], onOpenPage: (link: import('core/rules/bookmarks').PageLink) => void}} props
 */
export function PageLinks({pages, onOpenPage}) {
    return (
        pages.length > 0 && (
            <Card>
                {pages.map(({title, detail, link}, index) => (
                    <CardItem key={index} title={title} detail={detail} hasChevron onPress={() => onOpenPage(link)} />
                ))}
            </Card>
        )
    );
}
