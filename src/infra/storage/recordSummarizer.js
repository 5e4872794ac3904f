import {LIST_SUMMARY_FORMAT, summarizeList} from 'core/armyLists';
import {summarizeItem} from 'core/collection';
import {GAME_SUMMARY_FORMAT, summarizeGame} from 'core/games';

/**
 * What screens and the sync queue read in place of a record. It also has the fields of the body's own summary:
 * a `ListSummary`, a `GameSummary` or the whole `CollectionItem`.
 *
 * @typedef {Pick<import('core/sync/records').LocalRecord, 'id' | 'kind' | 'updatedAt' | 'deleted' | 'conflictOf' | 'rejection'>
 *     & {isPending: boolean, isUnreadable?: true, stamp?: string}} RecordSummary
 */

/**
 * Creates the functions that derive summaries from records.
 *
 * @param {ReturnType<typeof import('./rulesRepository').createRulesRepository>} rules
 */
export function createRecordSummarizer(rules) {
    /** A stored summary is rebuilt when its stamp differs from this one. */
    function getStamp(kind) {
        switch (kind) {
            case 'list':
                return `list/${LIST_SUMMARY_FORMAT}/${rules.manifest.getValue().version}`;
            case 'game':
                return `game/${GAME_SUMMARY_FORMAT}`;
            default:
                return 'body';
        }
    }

    async function summarizeBody({kind, body}) {
        switch (kind) {
            case 'list':
                return summarizeList(body, await rules.loadFactionRules(body.factionId));
            case 'game':
                return summarizeGame(body);
            case 'collectionItem':
                return summarizeItem(body);
            default:
                return {};
        }
    }

    return {
        isCurrent: (summary) => summary.stamp === getStamp(summary.kind),

        /** Never rejects: a body that cannot be summarised must still be saved and synced. */
        async summarizeRecord(record) {
            const {id, kind, updatedAt, deleted, conflictOf, rejection} = record;
            const metadata = {id, kind, updatedAt, deleted, conflictOf, rejection, isPending: record.changeId !== null};
            const stamp = getStamp(kind);
            try {
                return {...(deleted ? {} : await summarizeBody(record)), ...metadata, stamp};
            } catch {
                return {...metadata, isUnreadable: true};
            }
        },
    };
}
