import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

/** Takes the UTC date, so that players in every time zone name a snapshot alike. */
function formatPublicationDate(publishedAt, pattern) {
    return format(parseISO(publishedAt.slice(0, 'yyyy-MM-dd'.length)), pattern);
}

/**
 * Returns the version of a snapshot as players see it, such as "2026.10".
 *
 * @param {string} publishedAt
 * @returns {string}
 */
export function formatRulesVersion(publishedAt) {
    return formatPublicationDate(publishedAt, 'yyyy.MM');
}

/**
 * Returns the date of a snapshot, such as "23 Oct 2026".
 *
 * @param {string} publishedAt
 * @returns {string}
 */
export function formatRulesDate(publishedAt) {
    return formatPublicationDate(publishedAt, 'd MMM yyyy');
}
