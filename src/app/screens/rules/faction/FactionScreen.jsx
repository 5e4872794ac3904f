import {useMemo, useState} from 'react';
import {PendingScreen, Screen} from 'app/components';
import {useFactionRules} from 'app/hooks';
import {MissingPageScreen} from '../shared/MissingPageScreen';
import {useLinkOpener} from '../shared/useLinkOpener';
import {ArmyBrowser} from './ArmyBrowser';
import {ArmySearch} from './ArmySearch';

/**
 * The warscrolls, rules and lores of a faction's main army, or of one of its Armies of Renown.
 *
 * @param {object} props
 * @param {string} props.factionId
 * @param {string} [props.armyId]
 * @param {(link: import('core/rules/bookmarks').PageLink) => void} props.onOpenPage
 * @param {() => void} props.onBack
 */
export function FactionScreen({factionId, armyId = factionId, onOpenPage, onBack}) {
    const rulesQuery = useFactionRules(factionId);
    const {openLink, linkSheet} = useLinkOpener(onOpenPage);
    const [view, setView] = useState('warscrolls');
    const [isSearching, setIsSearching] = useState(false);
    const rules = rulesQuery.data;
    const army = rules?.armiesById.get(armyId);
    const context = useMemo(() => ({rules, army, openLink}), [rules, army, openLink]);

    if (!rulesQuery.isSuccess) {
        return <PendingScreen query={rulesQuery} onBack={onBack} />;
    }
    if (!army) {
        return <MissingPageScreen link={{type: 'faction', factionId, armyId}} onBack={onBack} />;
    }
    return (
        <Screen>
            {isSearching ? (
                <ArmySearch context={context} view={view} onClose={() => setIsSearching(false)} onBack={onBack} />
            ) : (
                <ArmyBrowser
                    context={context}
                    view={view}
                    onChangeView={setView}
                    onSearch={() => setIsSearching(true)}
                    onBack={onBack}
                />
            )}
            {linkSheet}
        </Screen>
    );
}
