import memoize from 'lodash/memoize.js';

/** @typedef {import('./recordSummarizer').RecordSummary} RecordSummary */

function compareByRecency(first, second) {
    return Number(first.updatedAt < second.updatedAt) - Number(first.updatedAt > second.updatedAt);
}

function hasSameElements(first, second) {
    return first.length === second.length && first.every((element, index) => element === second[index]);
}

function createSelector(summariesById, predicate) {
    let cache = {source: null, matches: [], sortedMatches: []};

    return function selectSummaries() {
        const source = summariesById.getValue();
        if (source !== cache.source) {
            const matches = [...source.values()].filter(predicate);
            const isUnchanged = hasSameElements(matches, cache.matches);
            const sortedMatches = isUnchanged ? cache.sortedMatches : [...matches].sort(compareByRecency);
            cache = {source, matches, sortedMatches};
        }
        return cache.sortedMatches;
    };
}

/**
 * Creates a store's cached queries. Each returns the same array until a summary that it selects changes.
 *
 * @param {import('core/observable').Observable<Map<string, RecordSummary>>} summariesById
 */
export function createSummarySelectors(summariesById) {
    const getKindSelector = memoize((kind) =>
        createSelector(summariesById, (summary) => summary.kind === kind && !summary.deleted && !summary.isUnreadable),
    );

    return {
        /**
         * Returns the readable, undeleted summaries of one kind, most recently edited first.
         *
         * @type {(kind: import('core/sync/records').RecordKind) => RecordSummary[]}
         */
        getSummaries: (kind) => getKindSelector(kind)(),
        /** @type {() => RecordSummary[]} */
        getUnreadableSummaries: createSelector(summariesById, (summary) => summary.isUnreadable),
    };
}
