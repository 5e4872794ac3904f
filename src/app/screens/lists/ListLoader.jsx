import {useMemo} from 'react';
import {resolveList} from 'core/armyLists';
import {PendingScreen, RecordLoader} from 'app/components';
import {useFactionRules} from 'app/hooks';

function RulesLoader({record, onBack, children}) {
    const query = useFactionRules(record.body.factionId);
    const {data: factionRules, isSuccess} = query;
    const resolvedList = useMemo(
        () => isSuccess && resolveList(record.body, factionRules),
        [isSuccess, record.body, factionRules],
    );
    return resolvedList ? children(record, resolvedList) : <PendingScreen query={query} onBack={onBack} />;
}

/**
 * Renders a screen once a list and its faction's rules are loaded.
 *
 * @param {object} props
 * @param {string} props.listId
 * @param {() => void} props.onBack
 * @param {(
 *     record: import('core/sync/records').LocalRecord,
 *     resolvedList: import('core/armyLists/resolveList').ResolvedList,
 * ) => React.ReactNode} props.children
 */
export function ListLoader({listId, onBack, children}) {
    return (
        <RecordLoader recordId={listId} noun="list" onBack={onBack}>
            {(record) => (
                <RulesLoader record={record} onBack={onBack}>
                    {children}
                </RulesLoader>
            )}
        </RecordLoader>
    );
}
