import {useCallback, useMemo} from 'react';
import {FactionScreen} from 'app/screens/rules/faction/FactionScreen';
import {GlossaryScreen} from 'app/screens/rules/reference/GlossaryScreen';
import {QuickReferenceScreen} from 'app/screens/rules/reference/QuickReferenceScreen';
import {SeasonScreen} from 'app/screens/rules/reference/SeasonScreen';
import {RulesScreen} from 'app/screens/rules/tab/RulesScreen';
import {WarscrollScreen} from 'app/screens/rules/warscroll/WarscrollScreen';
import {openTab} from '../tabs';

const ROUTE_NAMES_BY_LINK_TYPE = {faction: 'Faction', warscroll: 'Warscroll'};
const ROUTE_NAMES_BY_REFERENCE = {quickReference: 'QuickReference', season: 'SeasonRules', glossary: 'Glossary'};

/** It pushes, because `navigate` would replace the params of a current route of the same name. */
function usePageOpener(navigation) {
    return useCallback(({type, ...params}) => navigation.push(ROUTE_NAMES_BY_LINK_TYPE[type], params), [navigation]);
}

function RulesRoute({navigation}) {
    const openReference = useCallback((name) => navigation.navigate(ROUTE_NAMES_BY_REFERENCE[name]), [navigation]);

    return <RulesScreen onOpenPage={usePageOpener(navigation)} onOpenReference={openReference} />;
}

function FactionRoute({route, navigation}) {
    return <FactionScreen {...route.params} onOpenPage={usePageOpener(navigation)} onBack={navigation.goBack} />;
}

function WarscrollRoute({route, navigation}) {
    const link = useMemo(() => ({type: 'warscroll', ...route.params}), [route.params]);

    return (
        <WarscrollScreen
            link={link}
            onOpenPage={usePageOpener(navigation)}
            onOpenCalculator={(sides) => navigation.navigate('DamageOdds', sides)}
            onOpenList={(listId) => openTab(navigation, 'Lists', {name: 'ListEditor', params: {listId}})}
            onBack={navigation.goBack}
        />
    );
}

function QuickReferenceRoute({navigation}) {
    return <QuickReferenceScreen onBack={navigation.goBack} />;
}

function SeasonRulesRoute({navigation}) {
    return <SeasonScreen onBack={navigation.goBack} />;
}

function GlossaryRoute({navigation}) {
    return <GlossaryScreen onBack={navigation.goBack} />;
}

export const RULES_ROUTES = {
    Rules: RulesRoute,
    Faction: FactionRoute,
    Warscroll: WarscrollRoute,
    QuickReference: QuickReferenceRoute,
    SeasonRules: SeasonRulesRoute,
    Glossary: GlossaryRoute,
};
