import {useCallback, useEffect, useState} from 'react';
import {createSetup, DEFAULT_SETUP} from 'core/damage';
import {usePreference} from 'app/hooks';
import {CalculatorScreen} from 'app/screens/calculator/CalculatorScreen';
import {GameMatchupsScreen} from 'app/screens/calculator/matchups/GameMatchupsScreen';
import {ListMatchupsScreen} from 'app/screens/calculator/matchups/ListMatchupsScreen';
import {HOME_TAB, openTab} from '../tabs';

/** A change of tab unmounts this route, so a preference holds its inputs. */
function CalculatorRoute({navigation}) {
    const [savedSetup, saveSetup] = usePreference('calculatorSetup', DEFAULT_SETUP);
    const [setup, setSetup] = useState(savedSetup);
    useEffect(() => saveSetup(setup), [setup, saveSetup]);
    const openMatchups = useCallback(() => navigation.navigate('Matchups'), [navigation]);

    return <CalculatorScreen setup={setup} onChange={setSetup} onOpenMatchups={openMatchups} />;
}

function DamageOddsRoute({route, navigation}) {
    const [setup, setSetup] = useState(() => createSetup(route.params));
    return <CalculatorScreen setup={setup} onChange={setSetup} onBack={navigation.goBack} />;
}

function MatchupsRoute({route, navigation}) {
    const openOdds = useCallback((request) => navigation.navigate('DamageOdds', request), [navigation]);
    if (route.params?.gameId) {
        return <GameMatchupsScreen gameId={route.params.gameId} onOpenOdds={openOdds} onBack={navigation.goBack} />;
    }
    return (
        <ListMatchupsScreen
            listId={route.params?.listId}
            onOpenOdds={openOdds}
            onOpenLists={() => openTab(navigation, HOME_TAB)}
            onBack={navigation.goBack}
        />
    );
}

export const CALCULATOR_ROUTES = {Calculator: CalculatorRoute, DamageOdds: DamageOddsRoute, Matchups: MatchupsRoute};
